import type { Care } from '@/lib/care/context'
import type { Unsubscribe } from '@/lib/ports/device'
import { createStore } from 'zustand/vanilla'
import { afterWakePhrase } from './listening/wake-phrase'
import { createMachine } from './machine'
import type { Conversation, ConversationState, Later } from './types'

export function createConversation(care: Care, later: Later = onTimer): Conversation {
  const { device, speaker } = care.adapters
  const state = createStore<ConversationState>(() => ({
    phase: 'idle',
    heard: '',
    said: '',
    level: 0,
    hearing: 'starting',
    deafBecause: null,
    speakingTrouble: null,
  }))
  const { run, hear, forgetQueued, ...controls } = createMachine(care, later, state)
  let subscriptions: Unsubscribe[] = []
  let pause: Unsubscribe | null = null

  function rest(): void {
    pause?.()
    pause = null
  }

  return {
    ...controls,
    state,
    start(navigate) {
      function follow(foreground: boolean): void {
        if (!foreground) rest()
        else if (pause) controls.refresh()
        else pause = run(navigate)
      }
      subscriptions = [
        device.onForeground(follow),
        speaker.watch((speakingTrouble) => state.setState({ speakingTrouble })),
      ]
      follow(device.isForeground())
    },
    stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe())
      rest()
      forgetQueued()
    },
    async submit(typed) {
      const greeted = /^\W*\w+\W+clementine\b/i.test(typed) && afterWakePhrase(typed)
      const text = (greeted || typed).trim()
      if (text) await hear({ text, via: 'typed' })
    },
  }
}

function onTimer(ms: number, work: () => void): () => void {
  const timer = setTimeout(work, ms)
  return () => clearTimeout(timer)
}
