/** YYYY-MM-DD */
export type LocalDate = string
/** HH:mm */
export type LocalTime = string
export type LocalMoment = { date: LocalDate; time: LocalTime }

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

// The zone is always an argument, because Hermes keeps the one it started with.
export function toLocal(instant: Date, zone: string): LocalMoment {
  const wall = new Date(instant.getTime() + offsetAt(instant.getTime(), zone)).toISOString()
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) }
}

/** A time that a clock change skips gives the next valid minute; a repeated one gives the first. */
export function toInstant(date: LocalDate, time: LocalTime, zone: string): Date {
  for (let wall = Date.parse(`${date}T${time}:00Z`); ; wall += MINUTE) {
    for (const offset of [offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]) {
      if (offsetAt(wall - offset, zone) === offset) return new Date(wall - offset)
    }
  }
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10)
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay()
}

export function after(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms)
}

const QUARTER_HOUR = 15 * MINUTE
const CACHE_LIMIT = 20_000
const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>()

// Intl is slow, and offsets only change on a quarter hour.
function offsetAt(ms: number, zone: string): number {
  const { format, offsets } = zones.get(zone) ?? addZone(zone)
  const slot = Math.floor(ms / QUARTER_HOUR) * QUARTER_HOUR
  let offset = offsets.get(slot)
  if (offset === undefined) {
    const [month, day, year, hour, minute] = format.format(slot).split(/\D+/).map(Number)
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - slot
    if (offsets.size >= CACHE_LIMIT) offsets.clear()
    offsets.set(slot, offset)
  }
  return offset
}

function addZone(timeZone: string): { format: Intl.DateTimeFormat; offsets: Map<number, number> } {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  })
  const entry = { format, offsets: new Map<number, number>() }
  zones.set(timeZone, entry)
  return entry
}
