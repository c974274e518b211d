import type { PushAddress } from '@clementine/contract/auth'

export type CaregiverAdapters = {
  push: PushService
  /** Runs `work` while no other window of the app is running its own. */
  exclusively<T>(work: () => Promise<T>): Promise<T>
}

interface PushService {
  isAvailable(webPushKey: string | null): boolean
  /** Where this device takes pushes now, which can change. Needs the notifications permission. */
  subscribe(webPushKey: string | null): Promise<PushAddress>
  unsubscribe(): Promise<void>
}
