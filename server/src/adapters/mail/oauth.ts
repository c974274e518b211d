import { mailAddress } from '@clementine/contract/mail'
import {
  CodeChallengeMethod,
  decodeIdToken,
  OAuth2Client,
  OAuth2RequestError,
  type OAuth2Tokens,
} from 'arctic'
import { z } from 'zod'
import { MailFailure, type Grant, type MailSignIn } from '../../mail/types'
import type { ProviderSettings } from '../../mail/settings'

export function createOAuthSignIn(settings: ProviderSettings, callbackUrl: string): MailSignIn {
  const client = new OAuth2Client(settings.clientId, settings.clientSecret ?? null, callbackUrl)

  return {
    pageUrl(state, verifier) {
      const url = client.createAuthorizationURLWithPKCE(
        settings.authorizeUrl,
        state,
        CodeChallengeMethod.S256,
        verifier,
        settings.scopes
      )
      for (const [name, value] of Object.entries(settings.authorizeParams))
        if (!url.searchParams.has(name)) url.searchParams.set(name, value)
      return url.href
    },
    redeem: (code, verifier) =>
      ask(async () => {
        const tokens = await client.validateAuthorizationCode(settings.tokenUrl, code, verifier)
        return {
          address: await addressOf(tokens, settings.userInfoUrl),
          ...tokensOf(tokens, null),
        }
      }),
    refresh: ({ address, refreshToken }) =>
      ask(async () => {
        if (!refreshToken) throw new MailFailure('refused', 'no_refresh_token')
        const tokens = await client.refreshAccessToken(settings.tokenUrl, refreshToken, [])
        return { address, ...tokensOf(tokens, refreshToken) }
      }),
    revoke: ({ accessToken, refreshToken }) =>
      ask(async () => {
        if (settings.revokeUrl)
          await client.revokeToken(settings.revokeUrl, refreshToken ?? accessToken)
      }),
  }
}

const TIMEOUT_MS = 10_000
const PASSING_ERRORS = ['temporarily_unavailable', 'server_error']

const claims = z.union([
  z.object({ email: mailAddress }).transform(({ email }) => email),
  z.object({ preferred_username: mailAddress }).transform((found) => found.preferred_username),
])

// arctic takes no abort signal.
function ask<T>(request: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS, new MailFailure('unreachable', 'timeout'))
    void request()
      .then(resolve, (error: Error) => reject(explain(error)))
      .finally(() => clearTimeout(timer))
  })
}

function explain(error: Error): MailFailure {
  if (error instanceof MailFailure) return error
  if (!(error instanceof OAuth2RequestError))
    return new MailFailure('unreachable', error.constructor.name)
  return new MailFailure(
    PASSING_ERRORS.includes(error.code) ? 'unreachable' : 'refused',
    error.code
  )
}

function tokensOf(
  tokens: OAuth2Tokens,
  earlierRefreshToken: string | null
): Omit<Grant, 'address'> {
  return {
    accessToken: tokens.accessToken(),
    refreshToken: tokens.hasRefreshToken() ? tokens.refreshToken() : earlierRefreshToken,
    lifetimeSeconds: 'expires_in' in tokens.data ? Number(tokens.data.expires_in) : undefined,
  }
}

async function addressOf(tokens: OAuth2Tokens, userInfoUrl?: string): Promise<string> {
  // The ID token came straight from the provider over TLS, which vouches for it.
  const found = userInfoUrl
    ? await fetch(userInfoUrl, {
        headers: { Authorization: `Bearer ${tokens.accessToken()}` },
        redirect: 'error',
      }).then((response) => response.json())
    : decodeIdToken(tokens.idToken())
  const { data: address } = claims.safeParse(found)
  if (!address) throw new MailFailure('refused', 'no_email_claim')
  return address
}
