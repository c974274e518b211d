import type { SentKind } from '@/db/schema/core'
import type { ZodType } from 'zod'

/** The one place where requests leave the device. Every failure is a BackendError. */
export interface Transport {
  json<T>(request: BackendRequest<T>): Promise<T>
  /** Reads a response of one JSON value a line, as it arrives. */
  lines<T>(request: BackendRequest<T>): AsyncIterable<T>
  /** Registers the device on first use, and again if the server has forgotten it. */
  clientId(): Promise<string>
  url(path: string): string
  /** From now on it never registers, so a request that outlives a wipe leaves nothing behind. */
  retire(): void
}

export type BackendRequest<T> = {
  /** What the privacy log records. Null only for the caregiver view, which has no database. */
  sends: SentKind | null
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  path: string
  body?: unknown
  response: ZodType<T>
  /** The device's credential unless stated. */
  auth?: 'device' | 'none' | { bearer: string }
  /** For the whole exchange; 10 seconds unless stated. */
  timeoutMs?: number
  signal?: AbortSignal
}

/** Where the secure store keeps the device's credential, as JSON. */
export const CREDENTIAL_KEY = 'device-credential'

export class BackendError extends Error {
  constructor(
    readonly kind: 'offline' | 'timeout' | 'aborted' | 'refused' | 'malformed',
    readonly status?: number,
    readonly code?: string,
    message: string = kind
  ) {
    super(message)
  }
}
