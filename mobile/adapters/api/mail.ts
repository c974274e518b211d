import type { MailGateway } from '@/lib/ports/mail'
import type { Transport } from '@/lib/ports/transport'
import {
  mailConnection,
  mailMessage,
  mailProviders,
  mailToken,
  sendStatus,
  signInPage,
  unreadPage,
} from '@clementine/contract/mail'
import { z, type ZodType } from 'zod'

export function createMailGateway(transport: Transport): MailGateway {
  function post<T>(
    path: string,
    body: object,
    response: ZodType<T>,
    timeoutMs = TIMEOUT_MS
  ): Promise<T> {
    return transport.json({
      sends: 'mail',
      method: 'POST',
      path,
      body,
      response,
      timeoutMs,
    })
  }

  return {
    listUnread: (query, token) => post('/mail/unread', { ...query, token }, unreadPage),
    read: (id, token) => post('/mail/read', { id, token }, mailMessage),
    markRead: (id, token) => post('/mail/mark-read', { id, token }, z.void()),
    send: async (draft, token) =>
      (await post('/mail/send', { ...draft, token }, sendStatus)).status,
    sendStatus: async (id) => (await post('/mail/send-status', { id }, sendStatus)).status,
    async listProviders() {
      const { providers } = await transport.json({
        sends: 'housekeeping',
        method: 'GET',
        path: '/mail/providers',
        response: mailProviders,
      })
      return providers
    },
    startSignIn: async (request) => (await post('/mail/sign-in', request, signInPage)).url,
    redeem: (request) => post('/mail/token', request, mailConnection),
    refresh: async (token) => (await post('/mail/refresh', { token }, mailToken)).token,
    revoke: (token) => post('/mail/revoke', { token }, z.void(), REVOKE_TIMEOUT_MS),
  }
}

// Longer than the server waits for a provider, so that its reason arrives.
const TIMEOUT_MS = 25_000
// Disconnecting and wiping wait for this, and go on without it.
const REVOKE_TIMEOUT_MS = 4000
