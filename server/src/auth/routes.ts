import {
  codeRequest,
  loginRequest,
  pushAddress,
  refreshRequest,
  type SessionInfo,
} from '@clementine/contract/auth'
import { Router } from 'express'
import { HttpError } from '../http/errors'
import { networkAddress, parse } from '../http/request'
import type { Services } from '../services'
import { redeemCode, requestCode } from './codes'
import {
  authenticateCaregiver,
  endSession,
  refreshSession,
  setPushAddress,
  startSession,
} from './sessions'

export function authRoutes(services: Services): Router {
  const { limiter, config } = services
  return Router()
    .post('/auth/code', async (request, response) => {
      const { email } = parse(codeRequest, request.body)
      await limiter.spend(SENDS_BY_ADDRESS, networkAddress(request))
      await limiter.spend(SENDS_BY_EMAIL, email)
      await requestCode(services, email)
      response.status(204).end()
    })
    .post('/auth/login', async (request, response) => {
      const login = parse(loginRequest, request.body)
      await limiter.spend(GUESSES_BY_ADDRESS, networkAddress(request))
      await limiter.spend(GUESSES_BY_EMAIL, login.email)
      if (!(await redeemCode(services, login)))
        throw new HttpError(
          401,
          'wrong_code',
          'That code is wrong or has run out. Check the latest email, or ask for a new code.'
        )
      response.json(await startSession(services, login.email))
    })
    .post('/auth/refresh', async (request, response) => {
      const { refreshToken } = parse(refreshRequest, request.body)
      await limiter.spend(REFRESHES_BY_ADDRESS, networkAddress(request))
      response.json(await refreshSession(services, refreshToken))
    })
    .post('/auth/logout', async (request, response) => {
      await endSession(services, parse(refreshRequest, request.body).refreshToken)
      response.status(204).end()
    })
    .get('/auth/session', async (request, response) => {
      const caregiver = await authenticateCaregiver(services, request)
      const info: SessionInfo = {
        email: caregiver.email,
        pushOn: caregiver.pushAddress !== null,
        webPushKey: config.webPushKey,
      }
      response.json(info)
    })
    .put('/auth/push', async (request, response) => {
      const { sessionId } = await authenticateCaregiver(services, request)
      await setPushAddress(services, sessionId, parse(pushAddress, request.body))
      response.status(204).end()
    })
    .delete('/auth/push', async (request, response) => {
      const { sessionId } = await authenticateCaregiver(services, request)
      await setPushAddress(services, sessionId, null)
      response.status(204).end()
    })
}

const SENDS_BY_ADDRESS = { name: 'codes by address', points: 100, seconds: 3600 }
const SENDS_BY_EMAIL = { name: 'codes by email', points: 5, seconds: 900 }
const GUESSES_BY_ADDRESS = { name: 'guesses by address', points: 200, seconds: 3600 }
// Asking for a new code does not reset this.
const GUESSES_BY_EMAIL = { name: 'guesses by email', points: 30, seconds: 86_400 }
const REFRESHES_BY_ADDRESS = { name: 'refreshes by address', points: 2000, seconds: 3600 }
