import type { AlertDetails, AlertKind, AlertStatus, HeldAlert } from '@clementine/contract/alerts'
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, moment } from './columns'

export const coordinators = sqliteTable('coordinators', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** E.164. */
  phone: text().notNull(),
  email: text(),
  alertFalls: flag().notNull(),
  alertCheckins: flag().notNull(),
  alertMissedDoses: flag().notNull(),
  alertSilence: flag().notNull(),
  linkedAccountId: text(),
  /** Kept here as well as on the server, so that a new phone does not revive an ended link. */
  linkEnded: flag().notNull(),
})

/** What one coordinator was sent. A record only: nothing is ever sent from this table. */
export const alerts = sqliteTable('alerts', {
  id: text().primaryKey(),
  /** Null until the server has the alert. */
  clientId: text(),
  coordinatorId: text().notNull(),
  kind: text({ enum: ['fall', 'help', 'checkin', 'missed_doses', 'silence', 'test'] }).notNull(),
  message: text().notNull(),
  createdAt: moment().notNull(),
  status: text({ enum: ['queued', 'sent', 'failed', 'acknowledged'] }).notNull(),
  incidentId: text().notNull(),
  sms: text({ enum: ['queued', 'retrying', 'sent', 'failed'] }).notNull(),
  /** Null if this coordinator has not turned push on. */
  push: text({ enum: ['queued', 'retrying', 'sent', 'failed'] }),
})

/** Has the id of its incident. */
export const fallEvents = sqliteTable('fall_events', {
  id: text().primaryKey(),
  detectedAt: moment().notNull(),
  confidence: real().notNull(),
  /** Null during the countdown and while the alert is on its way. */
  outcome: text({ enum: ['cancelled', 'alerted', 'alert_failed'] }),
  alertIds: text({ mode: 'json' }).$type<string[]>().notNull(),
})

/** The outbox: one row for each thing that happened. It belongs to this device and is not exported. */
export const incidents = sqliteTable('incidents', {
  id: text().primaryKey(),
  kind: text().$type<AlertKind>().notNull(),
  details: text({ mode: 'json' }).$type<AlertDetails>().notNull(),
  /** `accepted` by the server, or `dropped` without this device sending it. */
  stage: text({ enum: ['countdown', 'queued', 'accepted', 'dropped'] }).notNull(),
  happenedAt: moment().notNull(),
  /** When its countdown ends, or else when it was queued. The ten minutes run from here. */
  dueAt: moment().notNull(),
  /** A try to post it has failed. */
  troubled: flag().notNull(),
  /** As the server last reported it. */
  status: text().$type<AlertStatus>(),
  acceptedAt: moment(),
  fromHold: flag().notNull(),
  seenBy: text(),
  /** Nobody had been told after ten minutes, or there was nobody to tell. */
  failed: flag().notNull(),
  /** Set once all is well, and `owed` until the server has heard so. */
  allClear: text({ enum: ['owed', 'given'] }),
  alarmStopped: flag().notNull(),
  dismissed: flag().notNull(),
  /** The last state of it that was said aloud. */
  told: text(),
})

/** One row: where this device stands with the server. Not exported. */
export const alertState = sqliteTable('alert_state', {
  id: integer().primaryKey(),
  /** The coordinators as the server has them: null if never sent, and empty while in doubt. */
  shared: text(),
  sharedAs: text(),
  revision: integer().notNull(),
  /** The holds that the server last confirmed. */
  filed: text({ mode: 'json' }).$type<Hold[]>().notNull(),
  /** The last try to bring the server up to date failed. */
  behind: flag().notNull(),
  /** Doses missed before this belong to another phone, or to time away. */
  dosesCountFrom: moment().notNull(),
  dosesCheckedTo: moment().notNull(),
  /** Written once a day. */
  lastSeenAt: moment().notNull(),
})

export type Coordinator = typeof coordinators.$inferSelect
export type Alert = typeof alerts.$inferSelect
export type FallEvent = typeof fallEvents.$inferSelect
export type Incident = typeof incidents.$inferSelect
export type AlertState = typeof alertState.$inferSelect
/** An alert that will be raised at `dueMs` unless something changes. */
export type Hold = Omit<HeldAlert, 'delayMs'> & { dueMs: number }
