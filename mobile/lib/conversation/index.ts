import type { Care } from '@/lib/care/context'
import { createStore } from 'zustand/vanilla'
import type { Conversation, ConversationState } from './types'

export function createConversation(_care: Care): Conversation {
  const state = createStore<ConversationState>(() => ({
    phase: 'idle',
    heard: '',
    said: '',
    level: 0,
    deafBecause: null,
  }))
  return {
    state,
    start() {},
    stop() {},
    refresh() {},
    tap() {},
    async submit() {},
    announce() {},
    withdraw() {},
  }
}
