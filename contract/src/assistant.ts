import { z } from 'zod'

export const QUESTION_LIMIT = 2000
export const FACT_LIMIT = 300
/** Characters of memories and earlier messages together. */
export const CONTEXT_LIMIT = 8000
export const HISTORY_LIMIT = 20

export const modelName = z.enum(['claude', 'deepseek', 'qwen', 'llama'])
export type ModelName = z.infer<typeof modelName>

const modelPref = z.enum(['auto', ...modelName.options])
export type ModelPref = z.infer<typeof modelPref>

const searchTopic = z.enum(['weather', 'news', 'general'])
export type SearchTopic = z.infer<typeof searchTopic>

const question = z.string().trim().min(1).max(QUESTION_LIMIT)

/** Answers `GET /assistant/options`. */
export const assistantOptions = z.object({ models: z.array(modelName), search: z.boolean() })
export type AssistantOptions = z.infer<typeof assistantOptions>

/** `POST /assistant/chat`, answered by one `chatEvent` a line. */
export const chatRequest = z
  .object({
    question,
    /** Null unless the question needs the web. */
    search: searchTopic.nullable(),
    modelPref,
    /** Oldest first. */
    history: z
      .array(z.object({ role: z.enum(['user', 'assistant']), text: z.string().min(1) }))
      .max(HISTORY_LIMIT),
    memories: z.array(z.string().min(1)),
    name: z.string().max(80),
    town: z.string().max(80).nullable(),
    now: z.object({ date: z.iso.date(), time: z.iso.time({ precision: -1 }) }),
  })
  .refine(
    ({ history, memories }) =>
      [...memories, ...history.map(({ text }) => text)].join('').length <= CONTEXT_LIMIT,
    `Memories and history may hold ${CONTEXT_LIMIT} characters in all.`
  )
export type ChatRequest = z.infer<typeof chatRequest>

export const webAddress = z.url({ protocol: /^https?$/ })

const source = z.object({ title: z.string(), url: webAddress })
export type Source = z.infer<typeof source>

const chatFailure = z.enum([
  'no-models',
  'models-failed',
  'no-search',
  'search-failed',
  'no-results',
  'no-town',
])
export type ChatFailure = z.infer<typeof chatFailure>

/** A whole reply ends with `done` or `failed`. */
export const chatEvent = z.discriminatedUnion('type', [
  /** `model` is null when the server itself supplied the words. */
  z.object({ type: z.literal('sentence'), text: z.string(), model: modelName.nullable() }),
  z.object({ type: z.literal('sources'), sources: z.array(source) }),
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('failed'), reason: chatFailure }),
])
export type ChatEvent = z.infer<typeof chatEvent>

/** `POST /assistant/facts`. It carries the person's own words and nothing else. */
export const factsRequest = z.object({ text: question, modelPref })
export type FactsRequest = z.infer<typeof factsRequest>

export const proposedFact = z.object({
  kind: z.enum(['identity', 'preference', 'fact', 'person']),
  text: z.string().trim().min(1).max(FACT_LIMIT),
})
export type ProposedFact = z.infer<typeof proposedFact>

export const factsResponse = z.object({ facts: z.array(proposedFact) })
