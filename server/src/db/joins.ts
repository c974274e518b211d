import { and, eq, type SQL } from 'drizzle-orm'
import { alerts, coordinators, incidents } from './schema'

export const alertToIncident = and(
  eq(alerts.clientId, incidents.clientId),
  eq(alerts.incidentId, incidents.id)
)

export const alertToCoordinator = and(
  eq(alerts.clientId, coordinators.clientId),
  eq(alerts.coordinatorId, coordinators.id)
)

export function isIncident(clientId: string, id: string): SQL | undefined {
  return and(eq(incidents.clientId, clientId), eq(incidents.id, id))
}

export function isAlertOf(clientId: string, incidentId: string): SQL | undefined {
  return and(eq(alerts.clientId, clientId), eq(alerts.incidentId, incidentId))
}

export function isCoordinator(clientId: string, id: string): SQL | undefined {
  return and(eq(coordinators.clientId, clientId), eq(coordinators.id, id))
}
