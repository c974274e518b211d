import type { Care } from '@/lib/care/context'
import { askForHelp } from '@/lib/care/alerts/help'
import type { Intent } from '@/lib/intents/types'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'
import { replyByStarting } from './countdown'

/** "Ring my daughter" is how many people would ask for help. Null for any other words. */
export function replyToCallRequest(care: Care, intent: Intent, text: string): Reply | null {
  if (intent.route !== 'chat' || !ASKS_FOR_A_CALL.test(text)) return null
  return askYesNo(
    "I can't make phone calls, but I can send an alert. Shall I get help for you?",
    () => replyByStarting(care, askForHelp),
    () => ({ say: "All right. I haven't contacted anyone." })
  )
}

const ASKS_FOR_A_CALL =
  /^\W*(please,? |(can|could|will|would) you |I (want|need) you to )*(call|phone|ring|text|telephone) (?!(me|it|that|a|of|calls?)\b)/i
