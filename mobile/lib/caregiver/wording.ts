import { BackendError } from '@/lib/ports/transport'
import { capitalise, formatCount, formatMoment, type Region } from '@/lib/rules/format'
import { DAY, HOUR, MINUTE, toLocal } from '@/lib/rules/local-time'
import type { CaregiverAlert, LinkedClient } from '@clementine/contract/caregiver'

/** "5 minutes ago · today at 7:00 AM, Rose's time", the last part only where the clocks differ. */
export function describeWhen(instant: Date, now: Date, client: LinkedClient, own: Region): string {
  const moment = formatMoment(instant, now, { ...own, zone: client.timeZone })
  const same = toLocal(instant, own.zone).time === toLocal(instant, client.timeZone).time
  return `${capitalise(howLongAgo(instant, now))} · ${moment}${same ? '' : `, ${client.name}'s time`}`
}

function howLongAgo(instant: Date, now: Date): string {
  const ms = now.getTime() - instant.getTime()
  if (ms < MINUTE) return 'just now'
  if (ms < 2 * HOUR) return `${formatCount(Math.floor(ms / MINUTE), 'minute')} ago`
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} hours ago` : `${Math.floor(ms / DAY)} days ago`
}

export function describeOutcome({ acknowledged, clearedAt }: CaregiverAlert, now: Date): string {
  const ago = (at: string): string => howLongAgo(new Date(at), now)
  return [
    acknowledged &&
      `${acknowledged.byYou ? 'You' : acknowledged.by} acknowledged this ${ago(acknowledged.at)}.`,
    clearedAt && `An all-clear came ${ago(clearedAt)}.`,
  ]
    .filter(Boolean)
    .join(' ')
}

export function describeFailure(error: unknown): string {
  if (!(error instanceof BackendError)) return 'Something went wrong. Please try again.'
  if (error.code === 'wrong_code' || error.code === 'rate_limited') return error.message
  return error.kind === 'offline' || error.kind === 'timeout'
    ? "The server can't be reached. Please check your connection."
    : 'The server is having trouble. Please try again in a moment.'
}
