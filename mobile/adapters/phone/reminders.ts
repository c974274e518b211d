import type { ReminderAdapters } from '@/lib/ports/reminders'
import type { PlannedNotification, Trigger } from '@/lib/rules/notifications/types'
import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { channels, createChannel } from './notification-channels'

export const reminderAdapters: ReminderAdapters = {
  scheduler: {
    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(plannedOf),
    async schedule(planned) {
      const channel = channels[planned.kind]
      await createChannel(channel)
      await Notifications.scheduleNotificationAsync({
        identifier: planned.id,
        content: {
          title: planned.title,
          body: planned.body,
          sound: channel.sound,
          interruptionLevel: channel.urgent ? 'timeSensitive' : 'active',
          // Each platform reports triggers in a shape of its own, and iOS loses the date.
          data: { planned: JSON.stringify(planned) },
        },
        trigger: toNative(planned.trigger, channel.id),
      })
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async dismiss(kind) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync())
        if (kindOf(request) === kind)
          await Notifications.dismissNotificationAsync(request.identifier)
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync()
      await Notifications.dismissAllNotificationsAsync()
    },
    onTap(listener) {
      function report(response: Notifications.NotificationResponse | null): void {
        const kind = response && kindOf(response.notification.request)
        if (!kind) return
        Notifications.clearLastNotificationResponse()
        listener(kind)
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report)
      report(Notifications.getLastNotificationResponse())
      return () => subscription.remove()
    },
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= 31 ? openExactAlarmSettings : null,
  },
}

// An open app shows and speaks its own reminders. The alarm rings too, as media may be muted.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const kind = kindOf(request)
    // One with no kind is a caregiver's push, which nothing else would show.
    const rings = kind === 'alarm' || kind === null
    return {
      shouldShowBanner: rings,
      shouldShowList: rings,
      shouldPlaySound: rings,
      shouldSetBadge: false,
    }
  },
})

function plannedOf({ content }: Notifications.NotificationRequest): PlannedNotification {
  return JSON.parse(String(content.data?.planned)) as PlannedNotification
}

// Android also lists what other libraries show, such as the audio player's controls.
function kindOf(request: Notifications.NotificationRequest): PlannedNotification['kind'] | null {
  return request.content.data?.planned ? plannedOf(request).kind : null
}

function toNative(trigger: Trigger, channelId: string): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes
  if (trigger.type === 'date') return { type: DATE, date: trigger.at, channelId }
  const [hour, minute] = trigger.time.split(':').map(Number)
  return trigger.weekday === null
    ? { type: DAILY, hour, minute, channelId }
    : { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute, channelId }
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  })
}
