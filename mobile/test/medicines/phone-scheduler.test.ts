import { reminderAdapters } from '@/adapters/phone/reminders'
import type { PlannedNotification, Trigger } from '@/lib/rules/notifications/types'
import { expect, test, vi } from 'vitest'

const native = vi.hoisted(() => ({
  requests: [] as object[],
  channels: [] as string[],
  lastResponse: null as object | null,
}))

vi.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }))
vi.mock('expo-constants', () => ({ default: {} }))
vi.mock('expo-intent-launcher', () => ({}))
vi.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  cancelScheduledNotificationAsync: async () => (native.requests = []),
  setNotificationChannelAsync: async (id: string) => native.channels.push(id),
  scheduleNotificationAsync: async (request: object) => (native.requests = [request]),
  getAllScheduledNotificationsAsync: async () => native.requests,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => native.lastResponse,
  clearLastNotificationResponse: () => (native.lastResponse = null),
}))

const { scheduler } = reminderAdapters
const dose = (trigger: Trigger): PlannedNotification => ({
  id: 'd',
  kind: 'dose',
  title: 'Time',
  body: 'Tap',
  trigger,
})

test.each<[Trigger, object]>([
  [
    { type: 'date', at: 1_800_000_000_000 },
    { type: 'date', date: 1_800_000_000_000 },
  ],
  [
    { type: 'repeating', time: '08:05', weekday: null, zone: 'UTC' },
    { type: 'daily', hour: 8, minute: 5 },
  ],
  [
    { type: 'repeating', time: '00:00', weekday: 0, zone: 'UTC' },
    { type: 'weekly', weekday: 1, hour: 0, minute: 0 },
  ],
])(
  '%j is scheduled as %j on an existing channel, and read back whole',
  async (trigger, expected) => {
    await scheduler.schedule(dose(trigger))
    expect(native.channels).toEqual(['dose-1'])
    expect(native.requests[0]).toMatchObject({
      identifier: 'd',
      content: { sound: 'chime.wav', interruptionLevel: 'timeSensitive' },
      trigger: { ...expected, channelId: 'dose-1' },
    })
    expect(await scheduler.pending()).toEqual([dose(trigger)])
  }
)

test('the tap that launched the app is reported once', async () => {
  await scheduler.schedule(dose({ type: 'date', at: 0 }))
  native.lastResponse = { notification: { request: native.requests[0] } }
  const listener = vi.fn()
  scheduler.onTap(listener)()
  scheduler.onTap(listener)()
  expect(listener.mock.calls).toEqual([['dose']])
})
