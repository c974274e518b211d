import type { CaregiverAdapters } from '@/lib/ports/caregiver'
import { pushAddress } from '@clementine/contract/auth'

export const caregiverAdapters: CaregiverAdapters = {
  push: {
    isAvailable: (webPushKey) => webPushKey !== null && isSecureContext && 'PushManager' in window,
    async subscribe(webPushKey) {
      await navigator.serviceWorker.register('/push-worker.js')
      const { pushManager } = await navigator.serviceWorker.ready
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: webPushKey,
      })
      return pushAddress.parse({ ...subscription.toJSON(), service: 'webpush' })
    },
    async unsubscribe() {
      const registration = await navigator.serviceWorker.getRegistration()
      await (await registration?.pushManager.getSubscription())?.unsubscribe()
    },
  },
  exclusively: async (work) =>
    isSecureContext ? navigator.locks.request('caregiver-tokens', work) : work(),
}
