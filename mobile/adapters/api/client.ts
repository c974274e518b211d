import type { ClientApi } from '@/lib/ports/client'
import { BackendError, type Transport } from '@/lib/ports/transport'
import { health } from '@clementine/contract/devices'
import { z } from 'zod'

export function createClientApi({ json }: Transport): ClientApi {
  const path = '/device/checkin-trends'
  const response = z.undefined()
  return {
    // A Wi-Fi sign-in page answers 200 too, but not with JSON.
    isReachable: () =>
      json({
        sends: 'housekeeping',
        method: 'GET',
        path: '/health',
        auth: 'none',
        response: health,
      }).then(
        () => true,
        () => false
      ),
    putTrends: (points) =>
      json({ sends: 'trends', method: 'PUT', path, body: { points }, response }),
    withdrawTrends: () => json({ sends: 'housekeeping', method: 'DELETE', path, response }),
    async erase({ clientId, token }) {
      try {
        await json({
          sends: 'housekeeping',
          method: 'DELETE',
          path: `/clients/${clientId}/alerts`,
          auth: { bearer: token },
          response,
        })
      } catch (error) {
        if (!(error instanceof BackendError) || error.code !== 'unknown_device') throw error
      }
    },
  }
}
