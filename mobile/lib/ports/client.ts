import type { DeviceCredential } from '@clementine/contract/devices'
import type { TrendPoint } from '@clementine/contract/trends'

/** What the server keeps of this client, apart from alerts. */
export interface ClientApi {
  isReachable(): Promise<boolean>
  putTrends(points: TrendPoint[]): Promise<void>
  withdrawTrends(): Promise<void>
  /** Resolves once the server has nothing left under this credential. */
  erase(credential: DeviceCredential): Promise<void>
}
