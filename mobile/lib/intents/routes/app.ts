import { addDays, type LocalDate } from '@/lib/rules/local-time'
import { toLine } from '../normalise'
import { AWAY, COMMANDS, SCREEN_SHORTCUTS, SCREENS } from '../phrasings/app'
import { firstMatch, type Request } from '../request'
import { readWhen } from '../spoken-time'
import type { Slots } from '../template'
import type { IntentOf, WordsContext } from '../types'

export function readApp({ words, context, isQuestion }: Request): IntentOf<'app'> | undefined {
  const command = firstMatch(COMMANDS, words)
  if (command) return { route: 'app', action: command.action }
  const screen = firstMatch(SCREENS, words) ?? firstMatch(SCREEN_SHORTCUTS, words)
  if (screen) return { route: 'app', action: 'open', screen: screen.action }
  const away = !isQuestion && AWAY.match(words)
  return away ? { route: 'app', action: 'away', until: returnDate(away, context) } : undefined
}

function returnDate({ until, span }: Slots, { now, country }: WordsContext): LocalDate | undefined {
  const said = span ? `in ${toLine(span).replace(/^the next /, '')}` : `on ${toLine(until ?? [])}`
  const { date } = readWhen(said, now, country)
  // "Until Thursday", said on a Thursday, is a week away.
  return date === now.date && !/to(day|night)|this/.test(said) ? addDays(date, 7) : date
}
