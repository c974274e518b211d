import { declareAllWell } from '@/lib/care/alerts/help'
import { findOpenEmergency } from '@/lib/care/alerts/standing'
import type { Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import type { Intent } from '@/lib/intents/types'
import { inWords } from '@/lib/rules/alerts/wording'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'

/**
 * While a fall or help alert is open, talk is about that. A model knows nothing of the alert, and
 * would say that nobody has been called.
 */
export async function replyInEmergency(
  care: Care,
  intent: Intent,
  text: string,
  mayAnswerSomethingElse: boolean
): Promise<Reply | null> {
  const open = await findOpenEmergency(care)
  if (!open) return null
  const news = { say: `${inWords(open)} If all is well, say "I'm OK".` }
  if (ASKS_AFTER_HELP.test(text)) return news
  const { id, dismissed } = open.incident
  if (dismissed)
    return readAnswer(text, 'fall') === 'ok' ? replyToAllWell(care, id, text, true) : null
  const isVague = intent.route === 'chat' || ('action' in intent && intent.action === 'unclear')
  return (await replyToAllWell(care, id, text, mayAnswerSomethingElse)) ?? (isVague ? news : null)
}

/** "I'm OK", or a "cancel" that came after the countdown. Null for any other words. */
export async function replyToAllWell(
  care: Care,
  id: string,
  text: string,
  askFirst: boolean = false
): Promise<Reply | null> {
  async function end(): Promise<Reply> {
    await declareAllWell(care, id)
    return { say: "I'm glad." }
  }
  const isOk = readAnswer(text, 'fall') === 'ok'
  if (isOk && !askFirst) return end()
  if (!isOk && readAnswer(text, 'cancel') !== 'cancel') return null
  return askYesNo("Your alert has been raised. Shall I say that you don't need help?", end, () => ({
    say: 'All right. Your alert stands.',
  }))
}

const ASKS_AFTER_HELP =
  /\b((any|some|no)(one|body)|help|they|ambulance) (is |are )?(coming|on (the|their|its) way)\b|\b(did|have) you (call|phone|ring|rung|text|alert|reach)|\bwho (did|have) you (tell|told)\b/i
