import { timingSafeEqual } from 'node:crypto'
import type { Config } from '../config'
import { deriveKey, keyedHash } from '../secrets'

/**
 * The alert's id and a signature, so the database holds no link. The signature covers the phone
 * number: once a mistyped number is corrected, the stranger's link stops working.
 */
export function ackLink(config: Config, alertId: string, phone: string): string {
  return `${config.publicUrl}/a/${ackToken(config, alertId, phone)}`
}

/** The alert that a token names, which is not yet proof of anything. */
export function alertIdIn(token: string): string | null {
  if (!/^[\w-]{22}[A-Za-z0-9]{13}$/.test(token)) return null
  return Buffer.from(token.slice(0, 22), 'base64url').toString('hex')
}

export function isSignedFor(
  config: Config,
  token: string,
  alertId: string,
  phone: string
): boolean {
  return timingSafeEqual(Buffer.from(token), Buffer.from(ackToken(config, alertId, phone)))
}

function ackToken({ secret }: Config, alertId: string, phone: string): string {
  const id = Buffer.from(alertId.replaceAll('-', ''), 'hex').toString('base64url')
  const signature = keyedHash(deriveKey(secret, 'acknowledge links'), id + phone)
  // Messaging apps leave a closing "-" or "_" out of a link.
  return id + signature.replace(/[-_]/g, '').slice(0, 13)
}
