import type { DeviceCalendar } from '@/lib/ports/device'
import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar'
import { Platform } from 'react-native'

export const calendar: DeviceCalendar = {
  async requestAccess() {
    return (await requestCalendarPermissions()).granted && (await ownCalendar()) !== undefined
  },
  async put(details, eventId) {
    const event = eventId ? await findEvent(eventId) : null
    if (event) {
      await event.update(details)
      return event.id
    }
    const target = await ownCalendar()
    if (!target) throw new Error('No calendar can be written to')
    return (await target.createEvent(details)).id
  },
  async remove(eventId) {
    await (await findEvent(eventId))?.delete()
  },
}

async function ownCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync()
  const writable = (await getCalendars(EntityTypes.EVENT)).filter(
    (each) => each.allowsModifications
  )
  return writable.find((each) => each.isPrimary) ?? writable[0]
}

// For a deleted event Android gives null, which the package trips over, and iOS throws.
async function findEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  try {
    return await ExpoCalendarEvent.get(eventId)
  } catch (error) {
    if (error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND')
      return null
    throw error
  }
}
