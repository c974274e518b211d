import type { AlertKind, AlertStatus, DeliveryStatus, HeldAlert } from '@clementine/contract/alerts'
import type { PushAddress } from '@clementine/contract/auth'
import {
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import type { Destination, NoticeKind } from '../adapters/gateway/types'

const ZONED = { withTimezone: true }
const CASCADE = { onDelete: 'cascade' } as const

export const clients = pgTable('clients', {
  id: uuid().primaryKey(),
  tokenHash: text().notNull().unique('clients_token_hash'),
  /** Empty while there is no coordinator. */
  preferredName: text().notNull().default(''),
  timeZone: text().notNull().default('UTC'),
  sharesTrends: boolean().notNull().default(false),
  heldRevision: bigint({ mode: 'number' }).notNull().default(0),
})

/** Ids that a device makes are unique only to it, so each is keyed together with its client. */
export const coordinators = pgTable(
  'coordinators',
  {
    clientId: uuid()
      .notNull()
      .references(() => clients.id, CASCADE),
    id: text().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    email: text(),
    alertFalls: boolean().notNull(),
    alertCheckins: boolean().notNull(),
    alertMissedDoses: boolean().notNull(),
    alertSilence: boolean().notNull(),
    linkEnded: boolean().notNull().default(false),
    /** Someone at this number has answered one of this client's texts. */
    phoneConfirmed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'coordinators_pkey', columns: [table.clientId, table.id] }),
    index('coordinators_email').on(table.email),
  ]
)

export const heldAlerts = pgTable(
  'held_alerts',
  {
    clientId: uuid()
      .notNull()
      .references(() => clients.id, CASCADE),
    id: text().notNull(),
    kind: text().$type<HeldAlert['kind']>().notNull(),
    oneRound: boolean().notNull(),
    dueAt: timestamp(ZONED).notNull(),
  },
  (table) => [primaryKey({ name: 'held_alerts_pkey', columns: [table.clientId, table.id] })]
)

/** One thing that happened. Each coordinator who is told of it has a row in `alerts`. */
export const incidents = pgTable(
  'incidents',
  {
    clientId: uuid()
      .notNull()
      .references(() => clients.id, CASCADE),
    id: text().notNull(),
    kind: text().$type<AlertKind>().notNull(),
    message: text().notNull(),
    fromHold: boolean().notNull(),
    happenedAt: timestamp(ZONED).notNull(),
    createdAt: timestamp(ZONED).notNull(),
    repeats: integer().notNull().default(0),
    acknowledgedAt: timestamp(ZONED),
    /** A coordinator's id. It outlives the coordinator, whose name does not. */
    acknowledgedBy: text(),
    clearedAt: timestamp(ZONED),
  },
  (table) => [
    primaryKey({ name: 'incidents_pkey', columns: [table.clientId, table.id] }),
    index('incidents_created_at').on(table.createdAt),
  ]
)

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    coordinatorId: text().notNull(),
    incidentId: text().notNull(),
    kind: text().$type<AlertKind>().notNull(),
    message: text().notNull(),
    createdAt: timestamp(ZONED).notNull(),
    status: text().$type<AlertStatus>().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'alerts_incident_fk',
      columns: [table.clientId, table.incidentId],
      foreignColumns: [incidents.clientId, incidents.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'alerts_coordinator_fk',
      columns: [table.clientId, table.coordinatorId],
      foreignColumns: [coordinators.clientId, coordinators.id],
    }).onDelete('cascade'),
    index('alerts_incident').on(table.clientId, table.incidentId),
  ]
)

/** One text or push. Its id is the webhook's id on every try. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, CASCADE),
    /** The session to push to, or null for a text. The address is looked up for each try. */
    sessionId: uuid(),
    purpose: text({ enum: ['first', 'repeat', 'all_clear'] }).notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    text: text().notNull(),
    status: text().$type<DeliveryStatus>().notNull(),
    createdAt: timestamp(ZONED).notNull(),
  },
  (table) => [index('deliveries_alert').on(table.alertId)]
)

/** "Monitoring has ended", which outlives its client only until it has gone. */
export const farewells = pgTable('farewells', {
  id: uuid().primaryKey(),
  coordinatorId: text().notNull(),
  destination: json().$type<Destination>().notNull(),
  text: text().notNull(),
  createdAt: timestamp(ZONED).notNull(),
})

export const trendPoints = pgTable(
  'trend_points',
  {
    clientId: uuid()
      .notNull()
      .references(() => clients.id, CASCADE),
    date: date().notNull(),
    pain: integer().notNull(),
    mood: integer().notNull(),
  },
  (table) => [primaryKey({ name: 'trend_points_pkey', columns: [table.clientId, table.date] })]
)

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
})

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  hash: text().notNull(),
  guesses: integer().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    expiresAt: timestamp(ZONED).notNull(),
    pushAddress: json().$type<PushAddress>(),
  },
  (table) => [index('sessions_account').on(table.accountId)]
)

/** Used tokens stay, so that a replay can be told from a guess. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, CASCADE),
    used: boolean().notNull().default(false),
  },
  (table) => [index('refresh_tokens_session').on(table.sessionId)]
)

/** What may happen only once in Email: redeeming a sign-in ticket, and sending a reply. */
export const mailClaims = pgTable('mail_claims', {
  id: text().primaryKey(),
  done: boolean().notNull().default(false),
  expiresAt: timestamp(ZONED).notNull(),
})

/** rate-limiter-flexible's table, which it fills by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
})

export type Client = typeof clients.$inferSelect
export type Coordinator = typeof coordinators.$inferSelect
export type HeldAlertRow = typeof heldAlerts.$inferSelect
export type IncidentRow = typeof incidents.$inferSelect
export type AlertRow = typeof alerts.$inferSelect
export type DeliveryRow = typeof deliveries.$inferSelect
