import type { Care } from '@/lib/care/context'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { readAnswer } from '@/lib/intents/answers'
import type { Intent, IntentOf } from '@/lib/intents/types'
import { after, HOUR } from '@/lib/rules/local-time'
import { isAnswered, isDue } from '@/lib/rules/medicines/dose-status'

/**
 * With no question open, "I've had them" is still about a dose that is snoozed, put aside or just
 * missed. What this gives is read back before anything is recorded.
 */
export async function readLateDoseAnswer(
  care: Care,
  intent: Intent,
  text: string
): Promise<IntentOf<'medicine'> | null> {
  const isBare = intent.route === 'medicine' && intent.action === 'due' && !intent.medicine
  if (intent.route !== 'chat' && !isBare) return null
  const now = care.now()
  const recent = (await readRegimen(care)).doses.filter(
    ({ scheduledAt }) => scheduledAt <= now && scheduledAt > after(now, -RECENT_MS)
  )
  if (recent.length === 0) return null

  const route = 'medicine'
  const answer = readAnswer(text, 'dose')
  const waiting = recent.some((dose) => isDue(dose, now))
  if (answer === 'taken' && readAnswer(text, 'yes-no') === null) {
    const latest = recent.filter((dose) => +dose.scheduledAt === +recent.slice(-1)[0].scheduledAt)
    if (waiting || !latest.every(isAnswered)) return { route, action: 'took' }
  }
  if (waiting && answer === 'skip') return { route, action: 'skip' }
  if (waiting && answer === 'snooze') return { route, action: 'due' }
  if (ASKS_FOR_MORE.test(text)) return { route, action: 'advice' }
  if (SPEAKS_OF_TAKING.test(text)) return { route, action: 'did-take' }
  return waiting && !isBare && POINTS_AT_PILLS.test(text) ? { route, action: 'unclear' } : null
}

const RECENT_MS = 6 * HOUR
// A model would not know that this is about a medicine, and might say "of course".
const ASKS_FOR_MORE =
  /\b((can|could|may|should|shall|do|if) I|(safe|ok|okay|right) to) (have|take) (another( one)?|(one|two|some|any) more|a second one|the other one|it|them|two)( now| again| yet| today| tonight)*\W*$/i
const SPEAKS_OF_TAKING =
  /\bI( have| did)?(n?['’]\w+)?( not| already)? (took|taken?) (it|them)( yet| today| already)?\W*$|^\W*(not )?taken\W*$/i
const POINTS_AT_PILLS = /\b(the( \w+){1,2} ones?|(dropped|lost|find) (one|them)|pills?|tablets?)\b/i
