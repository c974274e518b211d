import { coordinatorsRequest, sharedCoordinator } from '@clementine/contract/coordinators'
import type { DeviceCredential } from '@clementine/contract/devices'
import { trendsRequest } from '@clementine/contract/trends'
import { Router, type RequestHandler } from 'express'
import { randomUUID } from 'node:crypto'
import { readDeviceStatus } from '../alerts/status'
import { clients } from '../db/schema'
import { HttpError } from '../http/errors'
import { networkAddress, parse } from '../http/request'
import { hashToken, newToken } from '../secrets'
import type { Services } from '../services'
import { authenticateDevice } from './authenticate'
import { replaceCoordinators, setLinkEnded } from './coordinators'
import { eraseClient } from './erase'
import { replaceTrends } from './trends'
import { withDevice } from './with-client'

export function deviceRoutes(services: Services): Router {
  const { db, limiter, clock } = services

  const changeLink =
    (ended: boolean): RequestHandler =>
    async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      const { id } = parse(coordinatorPath, request.params)
      await withDevice(services, clientId, (change) => setLinkEnded(change, id, ended))
      response.json(await readDeviceStatus(db, clientId, clock.now()))
    }

  return Router()
    .post('/devices', async (request, response) => {
      await limiter.spend(REGISTRATIONS, networkAddress(request))
      const credential: DeviceCredential = { clientId: randomUUID(), token: newToken() }
      await db
        .insert(clients)
        .values({ id: credential.clientId, tokenHash: hashToken(credential.token) })
      response.status(201).json(credential)
    })
    .get('/device/status', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      response.json(await readDeviceStatus(db, clientId, clock.now()))
    })
    .put('/device/coordinators', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      const body = parse(coordinatorsRequest, request.body)
      await withDevice(services, clientId, (change) => replaceCoordinators(change, body))
      response.json(await readDeviceStatus(db, clientId, clock.now()))
    })
    .put('/device/coordinators/:id/link', changeLink(false))
    .delete('/device/coordinators/:id/link', changeLink(true))
    .put('/device/checkin-trends', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      const { points } = parse(trendsRequest, request.body)
      await withDevice(services, clientId, (change) => replaceTrends(change, points))
      response.status(204).end()
    })
    .delete('/device/checkin-trends', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      await withDevice(services, clientId, (change) => replaceTrends(change, null))
      response.status(204).end()
    })
    .delete('/clients/:id/alerts', async (request, response) => {
      const clientId = await authenticateDevice(services, request)
      if (request.params.id !== clientId)
        throw new HttpError(403, 'not_yours', 'A device can delete only its own records.')
      await eraseClient(services, clientId)
      response.status(204).end()
    })
}

const REGISTRATIONS = { name: 'registrations', points: 100, seconds: 3600 }
const coordinatorPath = sharedCoordinator.pick({ id: true })
