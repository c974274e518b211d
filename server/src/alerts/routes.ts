import { alertRequest, heldAlertsRequest } from '@clementine/contract/alerts'
import { Router } from 'express'
import { authenticateDevice } from '../devices/authenticate'
import { withDevice } from '../devices/with-client'
import { networkAddress, parse } from '../http/request'
import type { Services } from '../services'
import { allowanceFor } from './allowances'
import { replaceHeld } from './held'
import { raisePosted } from './raise'
import { findIncident } from './status'

export function alertRoutes(services: Services): Router {
  const { db, limiter } = services
  return Router()
    .post('/alerts', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      const body = parse(alertRequest, request.body)
      // A retry sends nothing, so it costs nothing and is never refused.
      const isNew = !(await findIncident(db, clientId, body.id))
      if (isNew) {
        await limiter.spend(allowanceFor('device', body.details.kind), clientId)
        await limiter.spend(allowanceFor('address', body.details.kind), networkAddress(request))
      }
      const incident = await withDevice(services, clientId, (change) => raisePosted(change, body))
      response.status(isNew ? 201 : 200).json(incident)
    })
    .put('/device/held-alerts', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      const body = parse(heldAlertsRequest, request.body)
      response.json(await withDevice(services, clientId, (change) => replaceHeld(change, body)))
    })
}
