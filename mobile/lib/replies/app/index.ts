import type { Care } from '@/lib/care/context'
import { formatClock, formatDate } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import { replyToAway, replyToReturned, replyToStopAlarm } from '../help/commands'
import { replyToProtected } from '../protection'
import { replyToSentToday } from '../sent-today'
import type { Handler } from '../types'
import { replyToPhrases } from './examples'
import { offerHelp } from './offer-help'
import { replyToPace } from './pace'

export const replyToApp: Handler<'app'> = async (care, intent, turn) => {
  switch (intent.action) {
    case 'open':
      return { say: ARRIVALS[intent.screen], screen: intent.screen }
    case 'back':
      return { say: 'Going back.', screen: 'back' }
    case 'slower':
    case 'faster':
      return replyToPace(care, intent.action)
    case 'time':
      return { say: `It's ${formatClock(care.now(), care.region())} on ${today(care)}.` }
    case 'date':
      return { say: `Today is ${today(care, FULL_DATE)}.` }
    case 'phrases':
      return replyToPhrases()
    case 'away':
      return replyToAway(care, intent.until)
    case 'returned':
      return replyToReturned(care)
    case 'stop-alarm':
      return replyToStopAlarm(care)
    case 'protected':
      return replyToProtected(care)
    case 'sent-today':
      return replyToSentToday(care)
    case 'unwell':
      return offerHelp(care, turn)
    case 'repeat':
    case 'undo':
    case 'stop':
      throw new Error(`"${intent.action}" is about the conversation, which answers it itself`)
  }
}

const FULL_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
}

const ARRIVALS: Record<string, string> = {
  '/': 'Here is Home.',
  '/today': 'Here is your day.',
  '/settings': 'Here are your settings.',
  '/medicines': 'Here are your medicines.',
  '/appointments': 'Here are your appointments.',
  '/check-in': 'Here are your check-ins.',
  '/email': 'Here is your email.',
  '/memory': 'Here is what I remember.',
  '/fall-watch': 'Here is Fall watch.',
  '/coordinators': 'Here are your coordinators.',
  '/phrases': 'Here is what you can say.',
  '/protection': 'Here is your protection check.',
}

function today(care: Care, parts?: Intl.DateTimeFormatOptions): string {
  return formatDate(toLocal(care.now(), care.region().zone).date, care.region(), parts)
}
