import { z } from 'zod'
import { isLoopback } from '../adapters/loopback'

const secureUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname),
    'must be an https:// address, unless it is on this machine'
  )

const mailServer = z
  .strictObject({
    host: z.string().regex(/^[\w.:-]+$/, 'must be a host name'),
    port: z.int().min(1).max(65_535),
    security: z.enum(['tls', 'starttls', 'none']).optional(),
  })
  .refine(({ host, security }) => security !== 'none' || isLoopback(host), {
    path: ['security'],
    error: 'may be none only on this machine',
  })
  .transform(({ host, port, security }) => ({
    host,
    port,
    security: security ?? ([25, 143, 587].includes(port) ? 'starttls' : 'tls'),
  }))

const provider = z
  .strictObject({
    id: z.string().regex(/^[\w-]{1,40}$/, 'must be a short word'),
    name: z.string().min(1),
    clientId: z.string().min(1),
    clientSecret: z.string().min(1).optional(),
    authorizeUrl: secureUrl,
    tokenUrl: secureUrl,
    userInfoUrl: secureUrl.optional(),
    revokeUrl: secureUrl.optional(),
    scopes: z.array(z.string().min(1)).min(1),
    authorizeParams: z.record(z.string(), z.string()).default({}),
    imap: mailServer,
    smtp: mailServer,
    copyToSent: z.boolean().default(true),
  })
  .refine(({ scopes, userInfoUrl }) => userInfoUrl || scopes.includes('openid'), {
    path: ['scopes'],
    error: 'must include openid unless there is a userInfoUrl, to learn the email address',
  })

const providers = z
  .array(provider)
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'must not repeat an id')

/** Reads the environment, from which blank values have been removed. */
export const mailSettings = z
  .object({ MAIL_PROVIDERS: z.string().transform(fromJson).pipe(providers).default([]) })
  .transform((env) => ({ providers: env.MAIL_PROVIDERS }))

export type MailSettings = z.output<typeof mailSettings>
export type ProviderSettings = z.output<typeof provider>
export type ServerSettings = z.output<typeof mailServer>

function fromJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue('must be a JSON list of providers')
    return z.NEVER
  }
}
