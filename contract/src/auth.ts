import { z } from 'zod'

const NOT_AN_ADDRESS = 'Please type an email address, such as ana@example.com.'

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(NOT_AN_ADDRESS).max(254, NOT_AN_ADDRESS))

/** `POST /auth/code` → 204, whether or not the address is a coordinator's. */
export const codeRequest = z.object({ email: emailAddress })

/** `POST /auth/login` → `tokenPair`, or 401 `wrong_code` whatever was wrong. */
export const loginRequest = z.object({
  email: emailAddress,
  code: z
    .string()
    .transform((typed) => typed.replace(/[\s.-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Please type the six digits from the email.')),
})
export type LoginRequest = z.infer<typeof loginRequest>

/** Caregiver routes take the access token as a bearer, and answer a bad one with 401 `signed_out`. */
export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type TokenPair = z.infer<typeof tokenPair>

/**
 * `POST /auth/refresh` → `tokenPair`. A refresh token works once: using it again ends the session.
 * `POST /auth/logout` takes the same body → 204.
 */
export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(200) })

/** `GET /auth/session`. */
export const sessionInfo = z.object({
  email: z.string(),
  pushOn: z.boolean(),
  /** The gateway's VAPID public key. Null if it cannot push to browsers. */
  webPushKey: z.string().nullable(),
})
export type SessionInfo = z.infer<typeof sessionInfo>

/** `PUT /auth/push` → 204. It lasts as long as the session, or until `DELETE /auth/push`. */
export const pushAddress = z.discriminatedUnion('service', [
  z.object({ service: z.enum(['apns', 'fcm']), token: z.string().regex(/^[\w:.-]{1,1024}$/) }),
  z.object({
    service: z.literal('webpush'),
    endpoint: z.url({ protocol: /^https$/, hostname: z.regexes.domain }).max(2048),
    keys: z.object({ p256dh: z.string().min(1).max(200), auth: z.string().min(1).max(200) }),
  }),
])
export type PushAddress = z.infer<typeof pushAddress>
