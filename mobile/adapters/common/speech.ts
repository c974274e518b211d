import chime from '@/assets/sounds/chime.wav'
import listen from '@/assets/sounds/listen.wav'
import stop from '@/assets/sounds/stop.wav'
import type { Cue, Manner, Voice } from '@/lib/ports/voice'
import * as Speech from 'expo-speech'
import { device } from './device'

export const cueSounds: Record<Cue, number> = { listen, stop, chime }

/** Speech may begin over the chime's fading tail. */
export function afterCue(cue: Cue): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, cue === 'chime' ? 800 : 0))
}

/** Always names one of `voices`, since the system's default may send the words to a server. */
export function speakWith(
  voices: Voice[],
  sentence: string,
  { rate, voice }: Manner,
  signal: AbortSignal
): Promise<void> {
  const chosen = voices.find(({ id }) => id === voice) ?? voices[0]
  if (!chosen) return Promise.reject(new Error('No voice works offline'))
  if (signal.aborted) return Promise.resolve()
  const halt = (): void => void Speech.stop()
  signal.addEventListener('abort', halt)
  return new Promise<void>((resolve, reject) =>
    Speech.speak(sentence, {
      rate,
      voice: chosen.id,
      language: chosen.language,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: (error) => (signal.aborted ? resolve() : reject(error)),
    })
  ).finally(() => signal.removeEventListener('abort', halt))
}

/** The English ones, with this region's accent first. */
export function englishVoices(voices: Voice[]): Voice[] {
  const { locale } = device.region()
  return voices
    .map((voice) => ({ ...voice, language: voice.language.replace('_', '-') }))
    .filter(({ language }) => /^en(-|$)/i.test(language))
    .sort((a, b) => Number(b.language === locale) - Number(a.language === locale))
}
