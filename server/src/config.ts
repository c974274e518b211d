import { z } from 'zod'
import { assistantSettings } from './assistant/settings'
import { mailSettings } from './mail/settings'

export type Environment = Record<string, string | undefined>

export type Config = z.output<typeof coreSettings> & {
  assistant: z.output<typeof assistantSettings>
  mail: z.output<typeof mailSettings>
}

export class ConfigError extends Error {}

/** Names every setting that is missing or wrong at once, and never repeats a value. */
export function loadConfig(environment: Environment): Config {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : []
    )
  )
  const core = coreSettings.safeParse(given)
  const assistant = assistantSettings.safeParse(given)
  const mail = mailSettings.safeParse(given)
  if (core.success && assistant.success && mail.success)
    return { ...core.data, assistant: assistant.data, mail: mail.data }

  const problems = [core, assistant, mail]
    .flatMap(({ error }) => error?.issues ?? [])
    .map(({ path, message }) => {
      if (path.length === 0) return message
      return String(path[0]) in given
        ? `${path.join('.')}: ${message}`
        : `${String(path[0])} is missing`
    })
  throw new ConfigError(['The server cannot start with these settings:', ...problems].join('\n  '))
}

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
const origin = webAddress
  .transform((address) => new URL(address))
  .refine(({ pathname }) => pathname === '/', 'must have no path')
  .transform((address) => address.origin)

const coreSettings = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    DATABASE_POOL_SIZE: wholeNumber(3, 200).default(10),
    PUBLIC_URL: origin,
    SERVER_SECRET: z.string().min(32, 'must be 32 characters or more'),
    GATEWAY_URL: webAddress.refine(
      (address) => !/^\w+:\/\/[^/]*@/.test(address),
      'must have no user name or password: requests are signed instead'
    ),
    GATEWAY_SECRET: z
      .string()
      .refine(
        (secret) => /^whsec_.{32,}$/.test(secret) && z.base64().safeParse(secret.slice(6)).success,
        'must be whsec_ followed by 24 or more bytes in base64'
      ),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
    SMTP_FROM: z.string().includes('@', 'must hold an email address'),
    WEB_PUSH_PUBLIC_KEY: z
      .string()
      .regex(/^[\w-]{87}$/, 'must be a VAPID public key in base64url')
      .optional(),
    HOST: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(4000),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    WEB_APP_DIR: z.string().optional(),
    WEB_ORIGINS: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(origin))
      .default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((env) => ({
    database: { url: env.DATABASE_URL, poolSize: env.DATABASE_POOL_SIZE },
    /** An origin, with no slash at the end. */
    publicUrl: env.PUBLIC_URL,
    secret: env.SERVER_SECRET,
    gateway: { url: env.GATEWAY_URL, secret: env.GATEWAY_SECRET },
    smtp: { url: env.SMTP_URL, from: env.SMTP_FROM },
    webPushKey: env.WEB_PUSH_PUBLIC_KEY ?? null,
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
    webAppDir: env.WEB_APP_DIR,
    /** Where else, besides `publicUrl`, the web app is served from. */
    webOrigins: env.WEB_ORIGINS,
    logLevel: env.LOG_LEVEL,
  }))

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`
  return z.coerce.number(error).int(error).min(least, error).max(most, error)
}
