import type { AlertsApi } from '@/lib/ports/alerts'
import type { Transport } from '@/lib/ports/transport'
import { deviceStatus, heldAlertsResponse, incident } from '@clementine/contract/alerts'

export function createAlertsApi({ json }: Transport): AlertsApi {
  return {
    share: (body, signal) =>
      json({
        sends: 'coordinators',
        method: 'PUT',
        path: '/device/coordinators',
        body,
        signal,
        response: deviceStatus,
      }),
    raise: (body) =>
      json({ sends: 'alert', method: 'POST', path: '/alerts', body, response: incident }),
    hold: (body, signal) =>
      json({
        sends: body.held.length + body.allClear.length > 0 ? 'held-alert' : 'housekeeping',
        method: 'PUT',
        path: '/device/held-alerts',
        body,
        signal,
        response: heldAlertsResponse,
      }),
    status: () =>
      json({
        sends: 'housekeeping',
        method: 'GET',
        path: '/device/status',
        response: deviceStatus,
      }),
    setLink: (id, allowed, signal) =>
      json({
        sends: 'housekeeping',
        method: allowed ? 'PUT' : 'DELETE',
        path: `/device/coordinators/${encodeURIComponent(id)}/link`,
        signal,
        response: deviceStatus,
      }),
  }
}
