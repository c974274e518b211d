import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import type { ZodType } from 'zod'
import { HttpError } from './errors'

/** Checks a body or a query, and refuses with 400 `invalid_request`, naming the field. */
export function parse<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [{ path, message }] = result.error.issues
  throw new HttpError(400, 'invalid_request', `${path.join('.') || 'JSON body'}: ${message}`)
}

export function bearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? ''
}

/** Whom to count a request against. One IPv6 subscriber has a whole /64 to choose from. */
export function networkAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
