import {
  SCREEN_READER_VOICE,
  type Speaker,
  type SpeakingTrouble,
  type Voice,
} from '@/lib/ports/voice'
import { Asset } from 'expo-asset'
import { afterCue, cueSounds, englishVoices, speakWith } from '../common/speech'
import { tellScreenReader } from './screen-reader'

export const speaker: Speaker = {
  voices,
  async say(sentence, manner, signal) {
    if (manner.voice === SCREEN_READER_VOICE) return tellScreenReader(sentence, manner.rate, signal)
    return speakWith(await voices(), sentence, manner, signal)
  },
  play(cue) {
    // A page that has not been touched may make no sound.
    new Audio(Asset.fromModule(cueSounds[cue]).uri).play().catch(() => undefined)
    return afterCue(cue)
  },
  watch(listener) {
    const watching = new AbortController()
    const { signal } = watching
    const tell = (): void => void trouble().then((found) => signal.aborted || listener(found))
    speechSynthesis.addEventListener('voiceschanged', tell, { signal })
    for (const type of ['click', 'keyup']) addEventListener(type, tell, { signal, capture: true })
    tell()
    return () => watching.abort()
  },
}

const LISTING_MS = 2000
let listed: Promise<unknown> | undefined

async function voices(): Promise<Voice[]> {
  // The list arrives some time after it is first asked for, and never where there are no voices.
  if (speechSynthesis.getVoices().length === 0)
    await (listed ??= new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true })
      setTimeout(resolve, LISTING_MS)
    }))
  return englishVoices(
    speechSynthesis
      .getVoices()
      .filter((voice) => voice.localService)
      .sort((a, b) => Number(b.default) - Number(a.default))
      .map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, language: lang }))
  )
}

async function trouble(): Promise<SpeakingTrouble | null> {
  if ((await voices()).length === 0) return 'no-voice'
  return navigator.userActivation.hasBeenActive ? null : 'needs-touch'
}
