import { daysBetween, toLocal, type LocalDate, type LocalTime } from './local-time'

export type Region = {
  /** IANA name. */
  zone: string
  /** English as the device's region writes it, such as en-GB. */
  locale: string
  /** ISO 3166-1 alpha-2. */
  country: string
}

/** "2:00 PM" or "14:00". */
export function formatTime(time: LocalTime, region: Region): string {
  return formatWall(`2000-01-01T${time}`, region, { hour: 'numeric', minute: '2-digit' })
}

/** "Friday, January 8", or another shape when `parts` is given. */
export function formatDate(
  date: LocalDate,
  region: Region,
  parts: Intl.DateTimeFormatOptions = LONG_DATE
): string {
  return formatWall(`${date}T12:00`, region, parts)
}

/** "today", "tomorrow", "yesterday", or the date, with its year when that differs. */
export function formatDay(date: LocalDate, now: Date, region: Region): string {
  const today = toLocal(now, region.zone).date
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric'
  return NEAR_DAYS[daysBetween(today, date) + 1] ?? formatDate(date, region, { ...LONG_DATE, year })
}

export function formatClock(instant: Date, region: Region): string {
  return formatTime(toLocal(instant, region.zone).time, region)
}

/** "tomorrow at 2:00 PM". */
export function formatMoment(instant: Date, now: Date, region: Region): string {
  const { date, time } = toLocal(instant, region.zone)
  return `${formatDay(date, now, region)} at ${formatTime(time, region)}`
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], joiner: string = 'and'): string {
  if (items.length < 2) return items.join('')
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items[items.length - 1]}`
}

/** "1 dose", "3 doses". */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow']
const LONG_DATE: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' }
const formats = new Map<string, Intl.DateTimeFormat>()

function formatWall(wall: string, { locale }: Region, parts: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(parts)
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' })
  formats.set(key, format)
  // Some ICU versions put a narrow space before "PM", which the bundled fonts lack.
  return format.format(new Date(`${wall}:00Z`)).replace(/\s/g, ' ')
}
