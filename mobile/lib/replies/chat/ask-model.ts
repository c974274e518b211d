import type { Care } from '@/lib/care/context'
import { buildChatRequest } from '@/lib/care/memory/chat-request'
import { untilForgetting } from '@/lib/care/memory/in-flight'
import { learnFrom } from '@/lib/care/memory/remember'
import { BackendError } from '@/lib/ports/transport'
import {
  QUESTION_LIMIT,
  type ChatFailure,
  type SearchTopic,
  type Source,
} from '@clementine/contract/assistant'
import { splitSentences } from '@clementine/contract/sentences'
import type { Reply, Turn } from '../types'

/** When no model answers, `fallback` may add what the device knows. */
export function askModel(
  care: Care,
  turn: Turn,
  search: SearchTopic | null,
  fallback?: () => Promise<string | null>
): Reply {
  if (turn.text.length > QUESTION_LIMIT) return { say: TOO_LONG }
  const details: { model?: string; sources?: Source[] } = {}
  const forgetting = untilForgetting(care)

  async function* converse(signal: AbortSignal): AsyncGenerator<string> {
    const request = await buildChatRequest(care, turn, search)
    if (signal.aborted) return
    let started = false
    let trouble = APOLOGY
    try {
      for await (const event of care.api.assistant.chat(request, signal)) {
        if (event.type === 'sources') details.sources = event.sources
        else if (event.type === 'failed') trouble = FAILURES[event.reason]
        else if (event.type === 'sentence') {
          started = true
          details.model = event.model ?? details.model
          yield event.text
        } else {
          const said = { text: turn.text, modelPref: request.modelPref }
          // Not awaited, so that the turn can end. A fact that cannot be stored is only not learned.
          if (details.model)
            void learnFrom(care, said, turn.messageId, forgetting).catch(() => undefined)
          return
        }
      }
    } catch (error) {
      if (!(error instanceof BackendError)) throw error
      trouble = explain(error)
    }
    if (signal.aborted) return
    const known = started ? null : await fallback?.()
    yield* splitSentences(`${started ? CUT_SHORT : trouble} ${known ?? ''}`)
  }

  return { say: untilAny([turn.signal, forgetting], converse), details: () => details }
}

const APOLOGY = "I'm sorry, I couldn't get an answer just now. Please try again in a little while."
const CUT_SHORT = "I'm sorry, I lost the rest of that answer."
const TOO_LONG = "That's more than I can take in at once. Could you make it shorter?"

const FAILURES: Record<ChatFailure, string> = {
  'models-failed': APOLOGY,
  'no-models': "I'm sorry, chatting hasn't been set up for me yet. Your reminders still work.",
  'no-search': "I'm sorry, web search hasn't been set up for me yet.",
  'search-failed': "I'm sorry, search isn't working just now. Please try again in a little while.",
  'no-results': "I looked, but I couldn't find anything about that.",
  'no-town':
    "I don't know your town yet. Ask again with the name of the town, or add it in Settings.",
}

function explain({ kind, status }: BackendError): string {
  if (kind === 'offline') return "I can't reach the internet right now."
  if (status !== 429) return APOLOGY
  return "I've reached my limit for questions for now. Your reminders and Help still work."
}

// Hermes has no AbortSignal.any.
async function* untilAny(
  signals: AbortSignal[],
  run: (signal: AbortSignal) => AsyncGenerator<string>
): AsyncGenerator<string> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  if (signals.some((signal) => signal.aborted)) return
  signals.forEach((signal) => signal.addEventListener('abort', abort))
  try {
    yield* run(controller.signal)
  } finally {
    signals.forEach((signal) => signal.removeEventListener('abort', abort))
  }
}
