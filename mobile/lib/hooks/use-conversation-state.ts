import type { ConversationState } from '@/lib/conversation/types'
import { useStore } from 'zustand'
import { useConversation } from './use-services'

/** One field at a time, since the loudness changes many times a second. */
export function useConversationState<K extends keyof ConversationState>(
  key: K
): ConversationState[K] {
  return useStore(useConversation().state, (state) => state[key])
}
