export interface Clock {
  now(): Date
}

export const systemClock: Clock = { now: () => new Date() }

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export function addMs(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms)
}

export function msBetween(from: Date, to: Date): number {
  return to.getTime() - from.getTime()
}
