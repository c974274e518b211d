import { Webhook } from 'standardwebhooks'
import { SECOND } from '../../time'
import type { NotificationGateway } from './types'

/** Posts each message to the operator's own gateway, signed as Standard Webhooks describes. */
export function createWebhookGateway(
  { url, secret }: { url: string; secret: string },
  timeoutMs: number = 10 * SECOND
): NotificationGateway {
  const signer = new Webhook(secret)
  return {
    async send(coordinatorId, kind, text, { id, channel, address }) {
      const body = JSON.stringify({ channel, address, kind, text, coordinatorId })
      const now = new Date()
      const response = await fetch(url, {
        method: 'POST',
        body,
        headers: {
          'content-type': 'application/json',
          'webhook-id': id,
          'webhook-timestamp': String(Math.floor(now.getTime() / SECOND)),
          'webhook-signature': signer.sign(id, now, body),
        },
        // Followed, a redirect to a sign-in page would turn into a 200 with nothing sent.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      })
      await response.body?.cancel()
      return response.ok ? 'sent' : 'failed'
    },
  }
}
