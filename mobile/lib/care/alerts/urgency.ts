import { perCare, type Care } from '../context'

/** For a request that gives way when there is something more urgent to tell the server. */
export function untilOvertaken(care: Care): AbortSignal {
  return (current(care).request = new AbortController()).signal
}

export function overtake(care: Care): void {
  current(care).request?.abort()
}

const current = perCare((): { request?: AbortController } => ({}))
