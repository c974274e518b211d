import type {
  AlertRequest,
  DeviceStatus,
  HeldAlertsRequest,
  HeldAlertsResponse,
  Incident,
} from '@clementine/contract/alerts'
import type { CoordinatorsRequest } from '@clementine/contract/coordinators'

/** Every call may safely be made again. */
export interface AlertsApi {
  share(request: CoordinatorsRequest, signal?: AbortSignal): Promise<DeviceStatus>
  raise(request: AlertRequest): Promise<Incident>
  hold(request: HeldAlertsRequest, signal?: AbortSignal): Promise<HeldAlertsResponse>
  status(): Promise<DeviceStatus>
  setLink(coordinatorId: string, allowed: boolean, signal?: AbortSignal): Promise<DeviceStatus>
}
