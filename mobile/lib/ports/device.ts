import type { SqlDriver } from '@/db/connection'
import type { Region } from '@/lib/rules/format'

export type DeviceAdapters = {
  device: Device
  database: DatabaseFile
  preferences: KeyValueStore
  secrets: KeyValueStore
  permissions: Permissions
  power: Power
  /** Null where the platform has none. */
  calendar: DeviceCalendar | null
  background: BackgroundTask | null
}

export type Unsubscribe = () => void

export interface Device {
  now(): Date
  newId(): string
  region(): Region
  isForeground(): boolean
  /** Fires when the app comes to the front or leaves it. */
  onForeground(listener: (foreground: boolean) => void): Unsubscribe
  /** Fires when a network connection returns. */
  onOnline(listener: () => void): Unsubscribe
}

export interface DatabaseFile {
  open(): Promise<SqlDriver>
  /** Closes the database and removes its file and key. */
  destroy(): Promise<void>
}

export class DatabaseUnavailableError extends Error {
  constructor(readonly reason: 'open-elsewhere' | 'key-missing') {
    super(reason)
  }
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
  keys(): Promise<string[]>
}

export type PermissionName = 'microphone' | 'speech' | 'notifications' | 'camera'

/** `blocked` can only be changed in the system's or the browser's own settings. */
export type PermissionState = 'granted' | 'unasked' | 'blocked' | 'unavailable'

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>
  request(name: PermissionName): Promise<PermissionState>
  /** Null where a page cannot open them. */
  openSettings: (() => Promise<void>) | null
}

export interface Power {
  /** Null where the platform does not say. The level is from 0 to 1. */
  battery(): Promise<{ level: number; charging: boolean } | null>
  /** Holds off the idle screen timeout until released. */
  keepAwake(tag: string): Unsubscribe
}

export interface DeviceCalendar {
  requestAccess(): Promise<boolean>
  /** Returns the event's id, which is new if the old event has gone. */
  put(event: CalendarEvent, eventId: string | null): Promise<string>
  remove(eventId: string): Promise<void>
}

export type CalendarEvent = { title: string; startDate: Date; endDate: Date; location: string }

export interface BackgroundTask {
  define(work: () => Promise<void>): void
}
