import { randomUUID } from 'node:crypto'
import { Platform } from 'react-native'
import { permission, phone } from './phone'

export const ExpoSecureStore = {
  getValueWithKeyAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void phone.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
}

export const ExpoBattery = {
  getBatteryLevelAsync: async () => 0.8,
  getBatteryStateAsync: async () => 2,
}

export const ExpoKeepAwake = { activate: async () => undefined, deactivate: async () => undefined }

export const ExpoCamera = {
  getCameraPermissionsAsync: permission('camera').get,
  requestCameraPermissionsAsync: permission('camera').request,
}

export const ExpoBackgroundTask = {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name: string) => void phone.tasks.add(name),
}

export const ExpoSharing = { shareAsync: async (uri: string) => void (phone.shared = uri) }

export const ExpoDocumentPicker = {
  getDocumentAsync: async () => ({ assets: phone.picked ? [{ uri: phone.picked }] : null }),
}

export const ExpoNotificationPermissionsModule = {
  getPermissionsAsync: permission('notifications').get,
  requestPermissionsAsync: permission('notifications').request,
}

export const ExpoNotificationChannelManager = {
  setNotificationChannelAsync: async (id: string) => void phone.channels.add(id),
}

export const ExpoNotificationsEmitter = {
  getLastNotificationResponse: () => null,
  removeListeners() {},
}

export const ExpoNotificationPresenter = {
  getPresentedNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => undefined,
}

export const ExpoNotificationScheduler = {
  getAllScheduledNotificationsAsync: async () => [...phone.notifications.values()],
  async scheduleNotificationAsync(identifier: string, content: object, trigger: object) {
    phone.notifications.set(identifier, { identifier, content, trigger })
  },
  cancelScheduledNotificationAsync: async (id: string) => void phone.notifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.notifications.clear(),
}

class ExpoCalendarEvent {
  constructor(public id: string) {}
  async update(details: object) {
    phone.calendar.set(this.id, details)
  }
  async delete() {
    phone.calendar.delete(this.id)
  }
}

class ExpoCalendar {
  allowsModifications = true
  async createEvent(details: object) {
    const event = new ExpoCalendarEvent(randomUUID())
    await event.update(details)
    return event
  }
}

export const CalendarNext = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  requestCalendarPermissions: permission('calendar').request,
  getDefaultCalendarSync: () => new ExpoCalendar(),
  getCalendars: async () => [new ExpoCalendar()],
  async getEventById(id: string) {
    if (phone.calendar.has(id)) return new ExpoCalendarEvent(id)
    if (Platform.OS === 'android') return null
    throw Object.assign(new Error('Not found'), { code: 'ERR_EVENT_NOT_FOUND' })
  },
}
