import {
  mailToken,
  messageRequest,
  sendRequest,
  sendStatusRequest,
  signInRequest,
  ticketRequest,
  unreadRequest,
} from '@clementine/contract/mail'
import { Router, type Request } from 'express'
import { z, type ZodType } from 'zod'
import { authenticateDevice } from '../devices/authenticate'
import { html, page } from '../http/html'
import { parse } from '../http/request'
import type { Services } from '../services'
import { explainFailures, mailError } from './errors'
import { listUnread, openMessage } from './inbox'
import { sendOnce, statusOfSend } from './send'
import { redeemTicket, returnFromProvider, startSignIn } from './sign-in'
import { openToken, sealToken, type Account } from './tokens'

export function mailRoutes(services: Services): Router {
  const { adapters, limiter, log } = services
  const router = Router()

  async function admit(request: Request): Promise<string> {
    const clientId = await authenticateDevice(services, request)
    await limiter.spend(REQUESTS, clientId)
    return clientId
  }

  async function accountOf(request: Request): ReturnType<typeof openToken> {
    await admit(request)
    return openToken(services, parse(mailToken, request.body).token)
  }

  async function signedIn<T>(request: Request, schema: ZodType<T>): Promise<[Account, T]> {
    const account = await accountOf(request)
    // Providers count failed sign-ins, and some report an old token as an outage.
    if (account.isStale) throw mailError('mail_token_stale')
    return [account, parse(schema, request.body)]
  }

  router.get('/mail/providers', async (request, response) => {
    await admit(request)
    response.json({ providers: adapters.mail.map(({ id, name }) => ({ id, name })) })
  })

  router.post('/mail/sign-in', async (request, response) => {
    const clientId = await admit(request)
    response.json({
      url: await startSignIn(services, clientId, parse(signInRequest, request.body)),
    })
  })

  router.get('/mail/callback', async (request, response) => {
    const next = await returnFromProvider(services, parse(callbackQuery, request.query))
    if (next) response.redirect(303, next)
    else response.status(400).send(page('Please try again', TOO_LATE))
  })

  router.post('/mail/token', async (request, response) => {
    const clientId = await admit(request)
    response.json(await redeemTicket(services, clientId, parse(ticketRequest, request.body)))
  })

  router.post('/mail/refresh', async (request, response) => {
    const { provider, grant } = await accountOf(request)
    const renewed = { provider, grant: await provider.signIn.refresh(grant) }
    response.json({ token: await sealToken(services, renewed) })
  })

  router.post('/mail/revoke', async (request, response) => {
    const { provider, grant } = await accountOf(request)
    await provider.signIn.revoke(grant)
    response.status(204).end()
  })

  router.post('/mail/unread', async (request, response) => {
    response.json(await listUnread(...(await signedIn(request, unreadRequest))))
  })

  router.post('/mail/read', async (request, response) => {
    const [account, { id }] = await signedIn(request, messageRequest)
    response.json(await openMessage(account, id))
  })

  router.post('/mail/mark-read', async (request, response) => {
    const [{ provider, grant }, { id }] = await signedIn(request, messageRequest)
    await provider.mailbox.markRead(grant, id)
    response.status(204).end()
  })

  router.post('/mail/send', async (request, response) => {
    const [account, reply] = await signedIn(request, sendRequest)
    await limiter.spend(REPLIES, account.grant.address)
    response.json({ status: await sendOnce(services, account, reply) })
  })

  router.post('/mail/send-status', async (request, response) => {
    await admit(request)
    const { id } = parse(sendStatusRequest, request.body)
    response.json({ status: await statusOfSend(services, id) })
  })

  return router
    .use('/mail/token', explainFailures(log, 'mail_sign_in_failed'))
    .use('/mail/refresh', explainFailures(log, 'mail_reconnect'))
    .use('/mail', explainFailures(log, 'mail_token_stale'))
}

const REQUESTS = { name: 'mail', points: 600, seconds: 300 }
const REPLIES = { name: 'replies', points: 60, seconds: 3600 }

const callbackQuery = z.object({ state: z.string(), code: z.string(), error: z.string() }).partial()

const TOO_LATE = html`<h1>Please try again</h1>
  <p>This sign-in has run out of time. Go back to Clementine, and connect your email again.</p>`
