import { findProfile } from '@/db/profiles'
import type { Care } from '@/lib/care/context'
import type { Manner, Speaker } from '@/lib/ports/voice'
import { quietly } from './quietly'
import type { Script } from './script'
import type { Later } from './types'

type Reading = {
  script: Script
  chime: boolean
  signal: AbortSignal
  /** Called before each sentence, also once the voice has failed, so that it is still shown. */
  onSentence(sentence: string): void
}

/** Always ends, whatever the speaker does. */
export async function readAloud(care: Care, later: Later, reading: Reading): Promise<void> {
  const { script, chime, signal, onSentence } = reading
  const { speaker } = care.adapters
  if ((await script.sentence(0)) === null) return
  if (chime) await speaker.play('chime')
  const profile = await quietly(() => findProfile(care.db))
  const manner = { rate: profile?.speechRate ?? 1, voice: care.settings.state.getState().voice }

  let working = true
  for (let index = 0; ; index++) {
    const sentence = await script.sentence(index)
    if (sentence === null || signal.aborted) return
    onSentence(sentence)
    for (const part of sentence.match(SPEAKABLE_PART) ?? [])
      working &&= !signal.aborted && (await sayInTime(speaker, later, part, manner, signal))
  }
}

// Android says nothing, and reports nothing, when handed a very long text.
const SPEAKABLE_PART = /\S.{0,399}(?=\s|$)|\S{400}/g
const START_MS = 5000
const MS_PER_CHARACTER = 150

function sayInTime(
  speaker: Speaker,
  later: Later,
  words: string,
  manner: Manner,
  signal: AbortSignal
): Promise<boolean> {
  const speech = new AbortController()
  return new Promise((resolve) => {
    function end(spoken: boolean): void {
      callOff()
      signal.removeEventListener('abort', giveUp)
      resolve(spoken)
    }
    function giveUp(): void {
      end(false)
      speech.abort()
    }
    const callOff = later(START_MS + (words.length * MS_PER_CHARACTER) / manner.rate, giveUp)
    signal.addEventListener('abort', giveUp)
    speaker.say(words, manner, speech.signal).then(
      () => end(true),
      () => end(false)
    )
  })
}
