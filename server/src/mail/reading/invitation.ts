import ICAL from 'ical.js'
import type { Attachment } from 'mailparser'
import { asSentence, speakableLine } from './speakable'

/** What a calendar part announces. Empty for any other part, and for one that cannot be read. */
export function describeInvitation({ contentType, content }: Attachment): string {
  if (!/^(?:text\/calendar|application\/ics)$/.test(contentType)) return ''
  try {
    return describeEvent(ICAL.Component.fromString(content.toString().trim()))
  } catch {
    return ''
  }
}

const LEADS: Record<string, string | undefined> = {
  REQUEST: 'It has a calendar invitation',
  CANCEL: 'This event is cancelled',
  REPLY: 'It answers an invitation',
}

function describeEvent(calendar: ICAL.Component): string {
  const component = calendar.getFirstSubcomponent('vevent')
  if (!component) return ''
  const { summary, location, startDate } = new ICAL.Event(component)
  const method = String(calendar.getFirstPropertyValue('method')).toUpperCase()
  const place = speakableLine(location ?? '')
  const zone = component.getFirstProperty('dtstart')?.getFirstParameter('tzid')
  const details = [
    speakableLine(summary ?? ''),
    startDate && `on ${describeStart(startDate, zone ?? startDate.zone.tzid)}`,
    place && (place === 'a link' ? 'online' : `at ${place}`),
  ]
  const lead = LEADS[method] ?? 'It has a calendar event'
  return asSentence(`${lead}: ${details.filter(Boolean).join(', ')}`)
}

// The listener's zone is not known here, so the time is told with the zone that it was given in.
function describeStart(
  { year, month, day, hour, minute, isDate }: ICAL.Time,
  zone: string
): string {
  const moment = new Date(Date.UTC(year, month - 1, day, hour, minute)).toLocaleString('en-US', {
    dateStyle: 'full',
    timeStyle: isDate ? undefined : 'short',
    timeZone: 'UTC',
  })
  const place = speakableLine(zone.replace(/^.*\//, '').replace(/ (?:standard )?time$/i, ''))
  return speakableLine(isDate || place === 'floating' ? moment : `${moment} ${place} time`)
}
