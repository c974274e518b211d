import type {
  Cue,
  ExpectedAnswer,
  Manner,
  RecogniserEvents,
  RecogniserTrouble,
  Speech,
} from '@/lib/ports/voice'

export function fakeSpeaker() {
  const speaker = {
    spoken: [] as string[],
    cues: [] as Cue[],
    manner: null as Manner | null,
    /** A `held` sentence lasts until `release`. */
    mode: 'instant' as 'instant' | 'held' | 'broken',
    release: () => {},
    async say(sentence: string, manner: Manner) {
      if (speaker.mode === 'broken') throw new Error('No voice')
      speaker.spoken.push(sentence)
      speaker.manner = manner
      if (speaker.mode === 'held') await new Promise<void>((resolve) => (speaker.release = resolve))
    },
    play: async (cue: Cue) => void speaker.cues.push(cue),
    voices: async () => [],
    watch: () => () => {},
  }
  return speaker
}

export function fakeRecogniser(now: () => number) {
  let events: RecogniserEvents | null = null
  let speech: Speech | null = null
  const recogniser = {
    trouble: null as RecogniserTrouble | null,
    favoured: [] as ExpectedAnswer[],
    downloadModel: null,
    prepare: async () => recogniser.trouble,
    open(opened: RecogniserEvents) {
      events = opened
      return {
        now,
        favour: (answers: ExpectedAnswer[]) => void (recogniser.favoured = answers),
        forget: () => void (speech = null),
        close: () => void (events = speech = null),
      }
    },
    isOpen: () => events !== null,
    die: () => events?.onEnd('failed'),
    /** Someone starts to say this, after whatever has not been forgotten. */
    begin(words: string) {
      if (!events) return
      const text = `${speech?.text ?? ''} ${words}`.trim()
      speech = { startedAt: speech?.startedAt ?? now(), endedAt: now(), text, settled: false }
    },
    end(details: Partial<Speech> = {}) {
      speech &&= { ...speech, settled: true, ...details }
    },
    report() {
      if (speech && !speech.settled) speech = { ...speech, endedAt: now() }
      events?.onSound({ at: now(), level: speech?.settled === false ? 0.5 : 0, speech })
    },
  }
  return recogniser
}
