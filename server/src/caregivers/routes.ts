import { alertsQuery } from '@clementine/contract/caregiver'
import { Router } from 'express'
import { z } from 'zod'
import { acknowledge } from '../alerts/resolve'
import { authenticateCaregiver } from '../auth/sessions'
import { setLinkEnded } from '../devices/coordinators'
import { readTrends } from '../devices/trends'
import { withClient } from '../devices/with-client'
import { HttpError } from '../http/errors'
import { parse } from '../http/request'
import type { Services } from '../services'
import { findAlert, linkedCoordinatorIds, listAlerts, listClients } from './queries'

export function caregiverRoutes(services: Services): Router {
  const { db } = services

  async function requireLinks(accountId: string, clientId: string): Promise<string[]> {
    const ids = await linkedCoordinatorIds(db, accountId, clientId)
    return ids.length > 0 ? ids : refuse()
  }

  return Router()
    .get('/clients', async (request, response) => {
      const { accountId } = await authenticateCaregiver(services, request)
      response.json({ clients: await listClients(db, accountId) })
    })
    .get('/alerts', async (request, response) => {
      const { accountId } = await authenticateCaregiver(services, request)
      const query = parse(alertsQuery, request.query)
      if (query.clientId) await requireLinks(accountId, query.clientId)
      response.json(await listAlerts(db, accountId, query))
    })
    .post('/alerts/:id/ack', async (request, response) => {
      const { accountId } = await authenticateCaregiver(services, request)
      const { id } = parse(idPath, request.params)
      const { row } = (await findAlert(db, accountId, id)) ?? refuse()
      await withClient(services, row.clientId, (change) => acknowledge(change, row))
      const { view } = (await findAlert(db, accountId, id)) ?? refuse()
      response.json(view)
    })
    .get('/clients/:id/checkin-trends', async (request, response) => {
      const { accountId } = await authenticateCaregiver(services, request)
      const { id } = parse(idPath, request.params)
      await requireLinks(accountId, id)
      response.json(await readTrends(services, id))
    })
    .delete('/clients/:id/link', async (request, response) => {
      const { accountId } = await authenticateCaregiver(services, request)
      const { id } = parse(idPath, request.params)
      const coordinatorIds = await requireLinks(accountId, id)
      await withClient(services, id, async (change) => {
        for (const coordinatorId of coordinatorIds) await setLinkEnded(change, coordinatorId, true)
      })
      response.status(204).end()
    })
}

const idPath = z.object({ id: z.guid() })

function refuse(): never {
  throw new HttpError(403, 'not_linked', 'You are not linked to this person.')
}
