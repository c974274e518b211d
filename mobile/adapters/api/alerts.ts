import type { AlertsApi } from '@/lib/ports/alerts'
import type { Transport } from '@/lib/ports/transport'

export function createAlertsApi(_transport: Transport): AlertsApi {
  return {}
}
