import type {
  AlertList,
  AlertsQuery,
  CaregiverAlert,
  LinkedClient,
} from '@clementine/contract/caregiver'
import { and, eq, not, sql, type SQL } from 'drizzle-orm'
import {
  describeAlert,
  FORMER_COORDINATOR,
  incidentToResponder,
  responders,
} from '../alerts/status'
import type { Queries } from '../db/connection'
import { alertToCoordinator, alertToIncident } from '../db/joins'
import { accounts, alerts, clients, coordinators, incidents, type AlertRow } from '../db/schema'
import { isLinked } from './links'

// Every query here starts from the account and passes through its links.

export function listClients(db: Queries, accountId: string): Promise<LinkedClient[]> {
  return db
    .select({ id: clients.id, name: clients.preferredName, timeZone: clients.timeZone })
    .from(accounts)
    .innerJoin(coordinators, isLinked)
    .innerJoin(clients, eq(clients.id, coordinators.clientId))
    .leftJoin(alerts, alertToCoordinator)
    .leftJoin(incidents, and(alertToIncident, OPEN))
    .where(eq(accounts.id, accountId))
    .groupBy(clients.id)
    .orderBy(
      sql`max(${URGENCY}) desc nulls last`,
      sql`max(${incidents.createdAt}) desc`,
      clients.preferredName,
      clients.id
    )
}

/** The coordinators of this client that the account stands for. Two may share one mailbox. */
export async function linkedCoordinatorIds(
  db: Queries,
  accountId: string,
  clientId: string
): Promise<string[]> {
  const rows = await db
    .select({ id: coordinators.id })
    .from(accounts)
    .innerJoin(coordinators, isLinked)
    .where(and(eq(accounts.id, accountId), eq(coordinators.clientId, clientId)))
  return rows.map(({ id }) => id)
}

export async function listAlerts(
  db: Queries,
  accountId: string,
  { status, clientId, after }: AlertsQuery
): Promise<AlertList> {
  const order = [
    ...(status === 'open' ? [URGENCY] : []),
    sql`${incidents.createdAt}`,
    sql`${alerts.id}`,
  ]
  const position = sql.join(order, sql`, `)
  const found = await selectAlerts(
    db,
    accountId,
    and(
      status === 'open' ? OPEN : not(OPEN),
      clientId ? eq(alerts.clientId, clientId) : undefined,
      after
        ? sql`(${position}) < (select ${position} from ${alerts} join ${incidents} on ${alertToIncident} where ${alerts.id} = ${after})`
        : undefined
    ),
    order
  )
  const onceEach = new Map(
    found.map(({ row, view }) => [`${row.clientId}/${row.incidentId}`, view])
  )
  return { alerts: [...onceEach.values()], next: found[PAGE_SIZE - 1]?.row.id ?? null }
}

export async function findAlert(
  db: Queries,
  accountId: string,
  id: string
): Promise<Found | undefined> {
  const [found] = await selectAlerts(db, accountId, eq(alerts.id, id), [])
  return found
}

type Found = { row: AlertRow; view: CaregiverAlert }

const PAGE_SIZE = 50
const OPEN = sql`(${incidents.acknowledgedAt} is null and ${incidents.clearedAt} is null)`
const URGENCY = sql`case ${incidents.kind} when 'help' then 4 when 'fall' then 4 when 'silence' then 3
  when 'missed_doses' then 2 when 'checkin' then 1 when 'test' then 0 end`

async function selectAlerts(
  db: Queries,
  accountId: string,
  condition: SQL | undefined,
  descending: SQL[]
): Promise<Found[]> {
  const rows = await db
    .select({
      row: alerts,
      incident: incidents,
      email: accounts.email,
      seenBy: responders.name,
      seenByEmail: responders.email,
    })
    .from(accounts)
    .innerJoin(coordinators, isLinked)
    .innerJoin(alerts, alertToCoordinator)
    .innerJoin(incidents, alertToIncident)
    .leftJoin(responders, incidentToResponder)
    .where(and(eq(accounts.id, accountId), condition))
    .orderBy(...descending.map((term) => sql`${term} desc`))
    .limit(PAGE_SIZE)

  return rows.map(({ row, incident, email, seenBy, seenByEmail }) => ({
    row,
    view: {
      ...describeAlert(row),
      happenedAt: incident.happenedAt.toISOString(),
      clearedAt: incident.clearedAt?.toISOString() ?? null,
      acknowledged: incident.acknowledgedAt && {
        by: seenBy ?? FORMER_COORDINATOR,
        byYou: seenByEmail === email,
        at: incident.acknowledgedAt.toISOString(),
      },
    },
  }))
}
