import { findProfile } from '@/db/profiles'
import type { Care } from '@/lib/care/context'
import { completeness } from '@/lib/intents/completeness'
import type { Unsubscribe } from '@/lib/ports/device'
import type { Recognition } from '@/lib/ports/voice'
import type { Expectation } from '@/lib/replies/types'
import { quietly } from '../quietly'
import type { Hearing, Later } from '../types'
import { knownMedicines, wordsContext } from '../words-context'
import { expectedAnswers } from './expected-answers'
import { createListener, type Attention, type Listener, type ListenerEvents } from './listener'
import { createMicrophone } from './microphone'
import { createPace } from './pace'

export type Listening = Pick<Listener, 'ownVoice' | 'finish' | 'isHearing'> & {
  start(): Unsubscribe
  refresh(): void
  follow(focus: Focus): void
  /** Whether sound that has been recorded is still waiting to be heard. */
  isBehind(): boolean
}

type Focus = {
  attention: Attention
  expect: Expectation | null
  /** With the wake phrase off, the microphone is open only during an exchange. */
  inExchange: boolean
}

type ListeningEvents = ListenerEvents & {
  onLevel(level: number): void
  onHearing(hearing: Hearing): void
}

export function createListening(care: Care, later: Later, events: ListeningEvents): Listening {
  const pace = createPace(care.adapters.preferences)
  let focus: Focus = { attention: null, expect: null, inExchange: false }
  let open: { recognition: Recognition; listener: Listener; heardUpTo: number } | null = null
  let ownSentence: string | null = null
  let medicines: string[] = []
  let wakeEnabled = false

  const microphone = createMicrophone(care.adapters, later, {
    onHearing: events.onHearing,
    onOpen(recognition) {
      open = recognition && { recognition, listener: listenTo(recognition), heardUpTo: 0 }
      open?.listener.attend(focus.attention)
      open?.listener.ownVoice(ownSentence)
      passOnExpectation()
    },
    onSound(sound) {
      if (!open) return
      open.heardUpTo = sound.at
      if (focus.attention) events.onLevel(sound.level)
      open.listener.hear(sound)
    },
  })

  function listenTo(recognition: Recognition): Listener {
    // Its first use compiles the phrasings, which would otherwise delay the first reply.
    completeness('good to see the garden', null, wordsContext(care, medicines))
    return createListener(
      { recognition, pace, context: () => wordsContext(care, medicines) },
      events
    )
  }

  function passOnExpectation(): void {
    const { expect } = focus
    open?.listener.expect(expect?.kind ?? null)
    open?.recognition.favour(expectedAnswers(expect?.kind, expect?.phrases))
  }

  async function readRecords(): Promise<void> {
    medicines = await knownMedicines(care)
    wakeEnabled = (await quietly(() => findProfile(care.db)))?.wakeEnabled ?? wakeEnabled
    microphone.want(wakeEnabled || focus.inExchange)
  }

  return {
    start() {
      void readRecords()
      void microphone.check()
      const unsubscribe = care.db.onChange(
        (tables) => (tables.has('profiles') || tables.has('medicines')) && void readRecords()
      )
      return () => {
        unsubscribe()
        microphone.rest()
      }
    },
    refresh: () => void microphone.check(),
    follow(next) {
      const changed = next.expect !== focus.expect
      focus = next
      open?.listener.attend(focus.attention)
      if (changed) passOnExpectation()
      microphone.want(wakeEnabled || focus.inExchange)
    },
    ownVoice(sentence) {
      ownSentence = sentence
      open?.listener.ownVoice(sentence)
    },
    finish: () => open?.listener.finish() ?? false,
    isHearing: () => open?.listener.isHearing() ?? false,
    isBehind: () => open !== null && open.recognition.now() - open.heardUpTo > BEHIND_MS,
  }
}

const BEHIND_MS = 1000
