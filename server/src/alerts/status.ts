import type {
  Alert,
  AlertStatus,
  DeliveryStatus,
  DeviceStatus,
  Incident,
} from '@clementine/contract/alerts'
import { and, desc, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { isLinked } from '../caregivers/links'
import type { Queries } from '../db/connection'
import { prepared } from '../db/prepared'
import {
  accounts,
  alerts,
  coordinators,
  deliveries,
  incidents,
  type AlertRow,
  type DeliveryRow,
  type IncidentRow,
} from '../db/schema'
import { addMs, DAY, msBetween } from '../time'

export const responders = alias(coordinators, 'responders')
export const incidentToResponder = and(
  eq(responders.clientId, incidents.clientId),
  eq(responders.id, incidents.acknowledgedBy)
)
export const FORMER_COORDINATOR = 'A former coordinator'

export async function readDeviceStatus(
  db: Queries,
  clientId: string,
  now: Date
): Promise<DeviceStatus> {
  return {
    coordinators: await db
      .select({
        id: coordinators.id,
        linkedAccountId: accounts.id,
        linkEnded: coordinators.linkEnded,
      })
      .from(coordinators)
      .leftJoin(accounts, isLinked)
      .where(eq(coordinators.clientId, clientId)),
    incidents: await listIncidents(
      db,
      clientId,
      now,
      gt(incidents.createdAt, addMs(now, -7 * DAY))
    ),
  }
}

export async function findIncident(
  db: Queries,
  clientId: string,
  id: string
): Promise<IncidentRow | undefined> {
  const [incident] = await selectIncident(db).execute({ clientId, id })
  return incident
}

export async function listIncidents(
  db: Queries,
  clientId: string,
  now: Date,
  condition: SQL
): Promise<Incident[]> {
  const found = await db
    .select({ incident: incidents, seenBy: responders.name })
    .from(incidents)
    .leftJoin(responders, incidentToResponder)
    .where(and(eq(incidents.clientId, clientId), condition))
    .orderBy(desc(incidents.createdAt))
    .limit(50)
  if (found.length === 0) return []

  const ids = found.map(({ incident }) => incident.id)
  const told = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.clientId, clientId), inArray(alerts.incidentId, ids)))
    .orderBy(alerts.coordinatorId)
  const alertIds = told.map(({ id }) => id)
  const sends = await db
    .select()
    .from(deliveries)
    .where(and(inArray(deliveries.alertId, alertIds), ne(deliveries.purpose, 'all_clear')))
  return found.map((row) => describeIncident(row, told, sends, now))
}

export function describeIncident(
  { incident, seenBy }: { incident: IncidentRow; seenBy: string | null },
  told: AlertRow[],
  sends: DeliveryRow[],
  now: Date
): Incident {
  const own = told.filter(({ incidentId }) => incidentId === incident.id)
  return {
    id: incident.id,
    kind: incident.kind,
    status: incident.acknowledgedAt ? 'acknowledged' : (best(own) ?? 'failed'),
    fromHold: incident.fromHold,
    ageMs: msBetween(incident.createdAt, now),
    seenBy: incident.acknowledgedAt && (seenBy ?? FORMER_COORDINATOR),
    cleared: incident.clearedAt !== null,
    alerts: own.map((alert) => {
      const mine = sends.filter(({ alertId }) => alertId === alert.id)
      return {
        ...describeAlert(alert),
        sms: best(mine.filter(({ sessionId }) => !sessionId)) ?? 'failed',
        push: best(mine.filter(({ sessionId }) => sessionId)),
      }
    }),
  }
}

export function describeAlert({ incidentId: _, createdAt, ...alert }: AlertRow): Alert {
  return { ...alert, createdAt: createdAt.toISOString() }
}

const selectIncident = prepared('incident', (db) =>
  db
    .select()
    .from(incidents)
    .where(
      and(
        eq(incidents.clientId, sql.placeholder('clientId')),
        eq(incidents.id, sql.placeholder('id'))
      )
    )
)

const BEST_FIRST = ['acknowledged', 'sent', 'queued', 'retrying', 'failed']

function best<Status extends AlertStatus | DeliveryStatus>(
  rows: { status: Status }[]
): Status | null {
  const ranked = rows
    .map(({ status }) => status)
    .sort((a, b) => BEST_FIRST.indexOf(a) - BEST_FIRST.indexOf(b))
  return ranked[0] ?? null
}
