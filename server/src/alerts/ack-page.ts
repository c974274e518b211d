import { isUrgent } from '@clementine/contract/alerts'
import { and, eq, gt } from 'drizzle-orm'
import { Router, type Response } from 'express'
import { alertToCoordinator, alertToIncident, isCoordinator } from '../db/joins'
import {
  alerts,
  clients,
  coordinators,
  incidents,
  type AlertRow,
  type IncidentRow,
} from '../db/schema'
import { withClient } from '../devices/with-client'
import { html, page, type Html } from '../http/html'
import type { Services } from '../services'
import { addMs, DAY } from '../time'
import { alertIdIn, isSignedFor } from './ack-link'
import { acknowledge } from './resolve'
import { FORMER_COORDINATOR, incidentToResponder, responders } from './status'
import { allClearMessage } from './wording'

/** The link in a text. Messaging apps open links to preview them, so only the button acknowledges. */
export function ackPageRoutes(services: Services): Router {
  return Router()
    .get('/a/:token', async (request, response) => {
      const linked = await findLinked(services, request.params.token)
      if (!linked) return sendDeadLink(response)
      response.send(page('Clementine alert', drawAlert(linked, services.clock.now())))
    })
    .post('/a/:token', async (request, response) => {
      const linked = await findLinked(services, request.params.token)
      if (!linked) return sendDeadLink(response)
      const { alert, phone } = linked
      await withClient(services, alert.clientId, async (change) => {
        await acknowledge(change, alert)
        await change.tx
          .update(coordinators)
          .set({ phoneConfirmed: true })
          .where(
            and(isCoordinator(alert.clientId, alert.coordinatorId), eq(coordinators.phone, phone))
          )
      })
      response.redirect(303, request.path)
    })
}

const LINK_DAYS = 7

type Linked = {
  alert: AlertRow
  incident: IncidentRow
  phone: string
  preferredName: string
  timeZone: string
  seenBy: string | null
}

async function findLinked({ db, config, clock }: Services, token: string): Promise<Linked | null> {
  const id = alertIdIn(token)
  if (!id) return null
  const [linked] = await db
    .select({
      alert: alerts,
      incident: incidents,
      phone: coordinators.phone,
      preferredName: clients.preferredName,
      timeZone: clients.timeZone,
      seenBy: responders.name,
    })
    .from(alerts)
    .innerJoin(incidents, alertToIncident)
    .innerJoin(coordinators, alertToCoordinator)
    .innerJoin(clients, eq(clients.id, alerts.clientId))
    .leftJoin(responders, incidentToResponder)
    .where(and(eq(alerts.id, id), gt(alerts.createdAt, addMs(clock.now(), -LINK_DAYS * DAY))))
  return linked && isSignedFor(config, token, linked.alert.id, linked.phone) ? linked : null
}

function drawAlert(linked: Linked, now: Date): Html {
  const { alert, incident, preferredName: name } = linked
  const message = html`<section><p>${alert.message}</p></section>`
  const advice =
    isUrgent(alert.kind) &&
    html`<p>
      Please call or visit ${name} now. If you cannot reach them, call the emergency services.
      Clementine has not called them.
    </p>`

  if (incident.clearedAt)
    return html`<h1>All clear</h1>
      <section><p>${allClearMessage(linked, incident, now)}</p></section>`
  if (incident.acknowledgedBy === alert.coordinatorId)
    return html`<h1>You have acknowledged this</h1>
      ${message}
      <p>${name} will be told that you have seen it, as soon as their phone is in touch.</p>
      ${advice}`
  if (incident.acknowledgedAt)
    return html`<h1>${linked.seenBy ?? FORMER_COORDINATOR} has acknowledged this</h1>
      ${message}`
  return html`<h1>An alert about ${name}</h1>
    ${message}
    <form method="post"><button>Acknowledge</button></form>
    <p>
      This tells ${name} that you have seen it${advice && ', and stops the reminders for everyone'}.
    </p>
    ${advice}`
}

function sendDeadLink(response: Response): void {
  const body = html`<h1>This link no longer works</h1>
    <p>
      It may be cut short, or more than ${LINK_DAYS} days old. If you are worried about someone,
      please call them.
    </p>`
  response.status(404).send(page('Clementine alert', body))
}
