import type { ChatEvent, ChatFailure, ChatRequest } from '@clementine/contract/assistant'
import { splitSentences } from '@clementine/contract/sentences'
import type { Logger } from 'pino'
import { credit, lookUp } from './findings'
import { ASK_PHARMACIST, asksForDosing, objectionTo, withoutPromiseToRemember } from './guard'
import type { ModelPool } from './model-pool'
import { replyPrompt } from './prompts'
import { speakableSentences } from './speakable'
import type { Finding, WebSearch } from './types'

export type Assistant = { pool: ModelPool; search: WebSearch | null; log: Logger }

export async function* answer(
  assistant: Assistant,
  request: ChatRequest,
  signal: AbortSignal
): AsyncGenerator<ChatEvent> {
  if (asksForDosing(request.question)) return yield* [...ownWords(ASK_PHARMACIST), DONE]
  if (assistant.pool.names.length === 0) return yield failed('no-models')

  const findings = await research(assistant, request, signal)
  if (typeof findings === 'string') return yield failed(findings)

  const spoken: string[] = []
  const earlier = request.history.findLast(({ role }) => role === 'user')?.text ?? ''
  let objected = false

  const finished = yield* assistant.pool.ask<ChatEvent>(
    request.modelPref,
    signal,
    async function* (model, limit, name) {
      const heardAlready = [...spoken]
      const pieces = model.stream(replyPrompt(request, findings, heardAlready), limit)
      for await (const sentence of speakableSentences(pieces)) {
        const objection = objectionTo(sentence, [earlier, request.question, ...spoken].join(' '))
        objected = objection !== null
        if (objection) return yield* ownWords(objection)

        const text = withoutPromiseToRemember(sentence)
        if (heardAlready.includes(text) || text === spoken.at(-1)) continue
        // With the first sentence, so that they are kept if it is interrupted, and never put under an apology.
        if (spoken.length === 0 && findings.length > 0)
          yield { type: 'sources', sources: findings.map(({ title, url }) => ({ title, url })) }
        spoken.push(text)
        yield { type: 'sentence', text, model: name }
        if (spoken.join(' ').length > LONGEST_REPLY) return
      }
    }
  )
  if (!finished) return yield failed('models-failed')

  if (!objected) yield* ownWords(credit(spoken.join(' '), findings) ?? '')
  yield DONE
}

// About a minute and a half of speech.
const LONGEST_REPLY = 1200
const DONE: ChatEvent = { type: 'done' }

async function research(
  { search: engine, log }: Assistant,
  { search: topic, question, town }: ChatRequest,
  signal: AbortSignal
): Promise<Finding[] | ChatFailure> {
  if (!topic) return []
  if (!engine) return 'no-search'
  try {
    return await lookUp(engine, topic, { question, town }, signal)
  } catch (err) {
    if (!signal.aborted) log.warn({ err }, 'search failed')
    return 'search-failed'
  }
}

function ownWords(text: string): ChatEvent[] {
  return splitSentences(text).map((sentence) => ({ type: 'sentence', text: sentence, model: null }))
}

function failed(reason: ChatFailure): ChatEvent {
  return { type: 'failed', reason }
}
