import type { Word } from '../normalise'
import * as said from '../phrasings/appointment'
import { firstMatch, type Request } from '../request'
import { findWhen } from '../spoken-time'
import { without } from '../template'
import { toTitle } from '../title'
import type { IntentOf, SpokenWhen } from '../types'

type AppointmentIntent = IntentOf<'appointment'>

export function readAppointment(request: Request): AppointmentIntent | undefined {
  const { text, words, when } = request
  const moment = Boolean(when.date && when.time)
  const isOwn = said.OWN_CALENDAR.isIn(words) || (moment && words[0].text === 'add')
  if (!isOwn && said.NOT_FOR_THE_CALENDAR.isIn(request.rest)) return undefined
  const booked = said.BOOKED.isIn(words)
  const moved = said.MOVE.match(words)?.rest
  if (moved) {
    const move = readMove(request, moved)
    return booked || isSaid(move.when) ? move : undefined
  }
  const holds = {
    booked,
    when: isSaid(when),
    moment,
    'title-alone': moment && !request.isQuestion && said.A_TITLE_ALONE.match(request.rest) !== null,
    'booked-when': booked && isSaid(when),
  }
  const possible = said.APPOINTMENTS.filter(
    ({ needs }) => needs?.some((need) => holds[need]) ?? true
  )
  const found =
    firstMatch(possible, request.rest) ??
    firstMatch(possible, without(request.rest, said.VAGUE_TIME))
  if (!found) return undefined
  const action =
    found.action === 'day' && said.VAGUE_TIME.isIn(request.rest) ? 'list' : found.action
  const repeats = said.REPEATING.isIn(words) || undefined
  return { route: 'appointment', action, title: toTitle(text, found.slots.title), when, repeats }
}

// The new time follows the first "to" that has nothing but a time after it, which leaves alone
// the one in "my trip to Leeds" and the one in "quarter to ten".
function readMove({ text, context }: Request, words: Word[]): AppointmentIntent {
  const split = said.TO_NEW_TIME.findAll(words)
    .map(({ before, after }) => ({ before, ...findWhen(after, context) }))
    .find(({ rest }) => !without(rest, said.VAGUE_TIME).length)
  const old = findWhen(split?.before ?? words, context)
  return {
    route: 'appointment',
    action: 'move',
    title: toTitle(text, old.rest),
    when: split?.when ?? {},
    from: isSaid(old.when) ? old.when : undefined,
  }
}

function isSaid({ date, time }: SpokenWhen): boolean {
  return Boolean(date ?? time)
}
