import type { ModelName, SearchTopic } from '@clementine/contract/assistant'

export type AssistantAdapters = {
  /** Only those that are set up. */
  models: Partial<Record<ModelName, ChatModel>>
  search: WebSearch | null
}

export type Prompt = {
  purpose: 'reply' | 'facts'
  system: string
  messages: { role: 'user' | 'assistant'; content: string }[]
}

export interface ChatModel {
  /** The reply as it arrives, without reasoning. Throws unless the provider says that it is whole. */
  stream(prompt: Prompt, signal: AbortSignal): AsyncIterable<string>
}

export type Finding = { title: string; url: string; text: string; published?: string }

export interface WebSearch {
  /** For `weather`, the query is only a place. Throws on an outage, which is not "nothing found". */
  search(query: string, topic: SearchTopic, signal: AbortSignal): Promise<Finding[]>
}

/** `code` is what the log shows, so it never quotes a provider. */
export class ProviderError extends Error {
  constructor(
    readonly code: string,
    cause?: unknown
  ) {
    super(code, { cause })
  }
}
