import type { DeviceCredential } from '@clementine/contract/devices'
import { Router } from 'express'
import { randomUUID } from 'node:crypto'
import { clients } from '../db/schema'
import { networkAddress } from '../http/request'
import { hashToken, newToken } from '../secrets'
import type { Services } from '../services'

export function deviceRoutes(services: Services): Router {
  const { db, limiter } = services
  return Router().post('/devices', async (request, response) => {
    await limiter.spend(REGISTRATIONS, networkAddress(request))
    const credential: DeviceCredential = { clientId: randomUUID(), token: newToken() }
    await db
      .insert(clients)
      .values({ id: credential.clientId, tokenHash: hashToken(credential.token) })
    response.status(201).json(credential)
  })
}

const REGISTRATIONS = { name: 'registrations', points: 100, seconds: 3600 }
