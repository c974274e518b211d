import { remember } from '@/lib/care/memory/remember'
import { findStatements, readOwnName } from '@/lib/rules/memory/statements'
import { FACT_LIMIT, QUESTION_LIMIT } from '@clementine/contract/assistant'
import { recall } from '../memory/recall'
import { confirmation, replyToCorrection, replyToStatement, undoing } from '../memory/remember'
import type { Handler } from '../types'
import { askModel } from './ask-model'

export const replyToChat: Handler<'chat'> = async (care, _, turn) => {
  const corrected = await replyToCorrection(care, turn)
  if (corrected) return corrected
  if (readOwnName(turn.text)) return replyToStatement(care, turn.text, turn)

  const statements = turn.text.length > QUESTION_LIMIT ? [] : findStatements(turn.text)
  const remembered = await remember(
    care,
    statements.filter(({ text }) => text.length <= FACT_LIMIT),
    turn.messageId
  )
  const fromDevice = async (): Promise<string | null> => {
    if (remembered.length > 0) return confirmation(remembered)
    return /\b(?:who|what|where|when|which)/i.test(turn.text) ? recall(care, turn.text) : null
  }
  return { ...askModel(care, turn, null, fromDevice), undo: undoing(care, remembered) }
}
