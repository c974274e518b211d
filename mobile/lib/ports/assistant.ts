import type {
  AssistantOptions,
  ChatEvent,
  ChatRequest,
  FactsRequest,
  ProposedFact,
} from '@clementine/contract/assistant'

/** Every failure to reach the server is a BackendError. */
export interface AssistantApi {
  options(): Promise<AssistantOptions>
  chat(request: ChatRequest, signal: AbortSignal): AsyncIterable<ChatEvent>
  proposeFacts(request: FactsRequest, signal: AbortSignal): Promise<ProposedFact[]>
}
