import { QueryClient } from '@tanstack/react-query'

export function createQueryClient(): QueryClient {
  // By default React Query pauses while offline, even for reads from the device.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  })
}
