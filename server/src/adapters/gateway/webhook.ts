import http from 'node:http'
import https from 'node:https'
import { Webhook } from 'standardwebhooks'
import { SECOND } from '../../time'
import type { NotificationGateway } from './types'

/**
 * Posts each message to the operator's own gateway, signed as Standard Webhooks describes. Redirects
 * are not followed: one to a sign-in page would turn into a 200 with nothing sent.
 */
export function createWebhookGateway(
  { url, secret }: { url: string; secret: string },
  timeoutMs: number = 10 * SECOND
): NotificationGateway {
  const signer = new Webhook(secret)
  // fetch would take a tenth of the processor time that an alert costs.
  const { request } = new URL(url).protocol === 'https:' ? https : http
  return {
    send(coordinatorId, kind, text, { id, channel, address }) {
      const body = JSON.stringify({ channel, address, kind, text, coordinatorId })
      const now = new Date()
      const headers = {
        'content-type': 'application/json',
        'user-agent': 'Clementine',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / SECOND)),
        'webhook-signature': signer.sign(id, now, body),
      }
      const options = { method: 'POST', headers, signal: AbortSignal.timeout(timeoutMs) }
      return new Promise((resolve, reject) => {
        request(url, options, (response) => {
          const { statusCode = 0 } = response.resume()
          resolve(statusCode >= 200 && statusCode < 300 ? 'sent' : 'failed')
        })
          .on('error', reject)
          .end(body)
      })
    },
  }
}
