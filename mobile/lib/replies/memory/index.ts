import { findStatements, readOwnName } from '@/lib/rules/memory/statements'
import { askModel } from '../chat/ask-model'
import type { Handler } from '../types'
import { replyToForget } from './forget'
import { describeMemories, recall } from './recall'
import { askWhatToRemember, replyToCorrection, replyToStatement } from './remember'

export const replyToMemory: Handler<'memory'> = async (care, { action, content }, turn) => {
  if (action === 'about-me') return describeMemories(care)
  if (action === 'forget') return replyToForget(care, turn)

  const corrected = await replyToCorrection(care, turn)
  if (corrected) return corrected
  // The whole utterance is kept where it reads well, since its "no" or "actually" marks a correction.
  if (readOwnName(turn.text) || (action !== 'recall' && findStatements(turn.text).length > 0))
    return replyToStatement(care, turn.text, turn)
  if (action === 'remember')
    return content ? replyToStatement(care, content, turn) : askWhatToRemember(care)

  const answer = await recall(care, turn.text)
  if (answer) return { say: answer }
  if (PERSONAL.test(turn.text)) return { say: NOT_KNOWN }
  if (action === 'unclear' && /\b(?:remember|note)\b/i.test(turn.text))
    return askWhatToRemember(care)
  return askModel(care, turn, null)
}

// "Do you remember the Beatles?" is conversation, which a model can join in.
const PERSONAL = /\b(?:my|I|our|where)\b/i
const NOT_KNOWN = "I don't know that. If you tell me, I'll remember it."
