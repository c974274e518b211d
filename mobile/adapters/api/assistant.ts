import type { AssistantApi } from '@/lib/ports/assistant'
import type { Transport } from '@/lib/ports/transport'
import { assistantOptions, chatEvent, factsResponse } from '@clementine/contract/assistant'

export function createAssistantApi(transport: Transport): AssistantApi {
  return {
    options: () =>
      transport.json({
        sends: 'housekeeping',
        method: 'GET',
        path: '/assistant/options',
        response: assistantOptions,
      }),
    chat: (body, signal) =>
      transport.lines({
        sends: body.search ? 'search' : 'chat',
        method: 'POST',
        path: '/assistant/chat',
        body,
        response: chatEvent,
        timeoutMs: TIMEOUT_MS,
        signal,
      }),
    async proposeFacts(body, signal) {
      const { facts } = await transport.json({
        sends: 'chat',
        method: 'POST',
        path: '/assistant/facts',
        body,
        response: factsResponse,
        timeoutMs: TIMEOUT_MS,
        signal,
      })
      return facts
    },
  }
}

// The server may spend 10 seconds on a search and 15 on each of two models.
const TIMEOUT_MS = 45_000
