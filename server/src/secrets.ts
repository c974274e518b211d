import { createHash, createHmac, randomBytes } from 'node:crypto'

export function newToken(): string {
  return randomBytes(32).toString('base64url')
}

/** Enough for a random token, which cannot be guessed from its hash as a short code can. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

/** A 32-byte key from the server's secret, so that nothing made for one purpose passes for another. */
export function deriveKey(secret: string, purpose: string): Uint8Array {
  return createHmac('sha256', secret).update(purpose).digest()
}

export function keyedHash(key: Uint8Array, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url')
}
