import { remember } from '@/lib/care/memory/remember'
import { findStatements } from '@/lib/rules/memory/statements'
import { FACT_LIMIT, QUESTION_LIMIT } from '@clementine/contract/assistant'
import { isPersonalQuestion, recall } from '../memory/recall'
import { confirmation, replyToCorrection, undoing } from '../memory/remember'
import type { Handler } from '../types'
import { askModel } from './ask-model'

export const replyToChat: Handler<'chat'> = async (care, _, turn) => {
  const corrected = await replyToCorrection(care, turn)
  if (corrected) return corrected

  const statements = turn.text.length > QUESTION_LIMIT ? [] : findStatements(turn.text)
  const remembered = await remember(
    care,
    statements.filter(({ text }) => text.length <= FACT_LIMIT),
    turn.messageId
  )
  const fromDevice = async (): Promise<string | null> => {
    if (remembered.length > 0) return confirmation(remembered)
    return isPersonalQuestion(turn.text) ? recall(care, turn.text) : null
  }
  return { ...askModel(care, turn, null, fromDevice), undo: undoing(care, remembered) }
}
