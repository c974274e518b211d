import type { Adapters } from '@/lib/ports'

export function withSimulatedFalls(adapters: Adapters): Adapters {
  return adapters
}
