import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useProfile } from '@/lib/hooks/use-profile'
import { WAKE_PHRASE } from '@/lib/ports/voice'

/** The state as one word, and what the person can do now. */
export function useTalkWords(): { word: string; hint: string } {
  const phase = useConversationState('phase')
  const hearing = useConversationState('hearing')
  const { wakeEnabled } = useProfile()
  if (phase === 'thinking') return { word: 'Thinking', hint: 'I won’t be long.' }
  if (phase === 'speaking') return { word: 'Speaking', hint: 'Tap to interrupt me.' }
  if (hearing === 'starting') return { word: 'Starting', hint: 'I’m getting ready to listen.' }
  if (phase === 'listening') return { word: 'Listening', hint: 'Take your time.' }
  if (hearing !== 'ready') return { word: 'Ready', hint: 'I can’t hear you, but you can type.' }
  return { word: 'Ready', hint: wakeEnabled ? `Tap, or say “${WAKE_PHRASE}”.` : 'Tap to talk.' }
}
