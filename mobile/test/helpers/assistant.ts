import type { AssistantApi } from '@/lib/ports/assistant'
import { BackendError } from '@/lib/ports/transport'
import {
  chatRequest,
  type ChatEvent,
  type ChatRequest,
  type FactsRequest,
  type ProposedFact,
} from '@clementine/contract/assistant'

type Trouble = 'offline' | 'timeout' | 'refusal' | 'limit' | null

/** Canned replies. It ignores aborts, as an answer that is already on its way would. */
export function fakeAssistant() {
  const assistant = {
    chats: [] as ChatRequest[],
    factRequests: [] as FactsRequest[],
    trouble: null as Trouble,
    events: [sentence('How nice.'), { type: 'done' }] as (ChatEvent | Promise<ChatEvent>)[],
    facts: [] as ProposedFact[] | Promise<ProposedFact[]>,
    options: async () => ({ models: ['llama' as const], search: true }),
    async *chat(request: ChatRequest): AsyncIterable<ChatEvent> {
      const { trouble } = assistant
      assistant.chats.push(chatRequest.parse(request))
      if (trouble === 'refusal') return yield { type: 'failed', reason: 'models-failed' }
      if (trouble)
        throw trouble === 'limit' ? new BackendError('refused', 429) : new BackendError(trouble)
      yield* assistant.events
    },
    async proposeFacts(request: FactsRequest) {
      assistant.factRequests.push(request)
      return assistant.facts
    },
  }
  return assistant satisfies AssistantApi
}

export function sentence(text: string): ChatEvent {
  return { type: 'sentence', text, model: 'llama' }
}
