import {
  RETURN_PATH,
  type MailConnection,
  type SignInRequest,
  type TicketRequest,
} from '@clementine/contract/mail'
import { generateCodeVerifier } from 'arctic'
import { createHash } from 'node:crypto'
import { HttpError } from '../http/errors'
import { hashToken } from '../secrets'
import type { Services } from '../services'
import { HOUR, MINUTE } from '../time'
import { claim } from './claims'
import { mailError } from './errors'
import { createSeal, type Seal } from './seal'
import { findProvider, sealToken } from './tokens'

/** Returns the address of the provider's sign-in page. */
export async function startSignIn(
  services: Services,
  clientId: string,
  request: SignInRequest
): Promise<string> {
  const provider = findProvider(services, request.provider)
  if (!provider) throw mailError('mail_sign_in_failed')
  if (!returnUrls(services).includes(request.returnUrl))
    throw new HttpError(400, 'mail_sign_in_failed', 'The app is at an address that is not listed.')
  const codeVerifier = generateCodeVerifier()
  const state = await states(services).close({ ...request, clientId, codeVerifier })
  return provider.signIn.pageUrl(state, codeVerifier)
}

/** Where to send the browser after the provider. Null for a state that is not ours or is too old. */
export async function returnFromProvider(
  services: Services,
  { state = '', code, error }: { state?: string; code?: string; error?: string }
): Promise<string | null> {
  const attempt = await states(services).open(state)
  if (!attempt) return null
  if (!code) return `${attempt.returnUrl}?error=${error === 'access_denied' ? 'denied' : 'failed'}`
  // The code is exchanged only when the ticket is redeemed, so no address ever holds a token.
  return `${attempt.returnUrl}?ticket=${await tickets(services).close({ ...attempt, code })}`
}

export async function redeemTicket(
  services: Services,
  clientId: string,
  { ticket, verifier }: TicketRequest
): Promise<MailConnection> {
  const found = await tickets(services).open(ticket)
  const provider = found && findProvider(services, found.provider)
  const isGood =
    provider &&
    found.clientId === clientId &&
    found.challenge === createHash('sha256').update(verifier).digest('hex') &&
    (await claim(services, `ticket:${hashToken(found.codeVerifier)}`, HOUR))
  if (!isGood) throw mailError('mail_sign_in_failed')
  const grant = await provider.signIn.redeem(found.code, found.codeVerifier)
  const token = await sealToken(services, { provider, grant })
  return { token, provider: provider.id, address: grant.address }
}

const APP_SCHEMES = ['clementine', 'clementine-staging', 'clementine-dev']

type Attempt = SignInRequest & { clientId: string; codeVerifier: string }

function states(services: Services): Seal<Attempt> {
  return createSeal(services, 'state', 30 * MINUTE)
}

function tickets(services: Services): Seal<Attempt & { code: string }> {
  return createSeal(services, 'ticket', 2 * MINUTE)
}

function returnUrls({ config }: Services): string[] {
  return [
    ...APP_SCHEMES.map((scheme) => `${scheme}://${RETURN_PATH}`),
    ...[config.publicUrl, ...config.webOrigins].map((origin) => `${origin}/${RETURN_PATH}`),
  ]
}
