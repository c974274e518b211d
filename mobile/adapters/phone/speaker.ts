import type { Cue, Speaker, Voice } from '@/lib/ports/voice'
import { createAudioPlayer, type AudioPlayer } from 'expo-audio'
import { getAvailableVoicesAsync, VoiceQuality } from 'expo-speech'
import { AccessibilityInfo, AppState, Platform } from 'react-native'
import { applyAudioMode } from '../common/audio-mode'
import { afterCue, cueSounds, englishVoices, speakWith } from '../common/speech'

export const speaker: Speaker = {
  voices,
  async say(sentence, manner, signal) {
    if (await AccessibilityInfo.isScreenReaderEnabled()) return handToScreenReader(sentence, signal)
    await audioMode()
    return speakWith(known.length > 0 ? known : await voices(), sentence, manner, signal)
  },
  play(cue) {
    startCue(cue).catch(() => undefined)
    return afterCue(cue)
  },
  watch(listener) {
    const tell = (): void =>
      void voices().then(
        (found) => listener(found.length > 0 ? null : 'no-voice'),
        () => listener('no-voice')
      )
    // Voices are installed and removed in the system's settings.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && tell()
    )
    tell()
    return () => subscription.remove()
  },
}

// Android names its online voices so, and iOS keeps its joke voices under this prefix.
const UNSUITABLE = /network|com\.apple\.speech\.synthesis\.voice/i
const READER_MS_PER_CHARACTER = 70
const players: Partial<Record<Cue, AudioPlayer>> = {}
let known: Voice[] = []
let modeApplied: Promise<void> | undefined

async function voices(): Promise<Voice[]> {
  const all = (await getAvailableVoicesAsync())
    .filter(({ identifier }) => !UNSUITABLE.test(identifier))
    .sort((a, b) => gradeOf(b) - gradeOf(a))
  const english = englishVoices(
    all.map(({ identifier, name, language }) => ({ id: identifier, name, language }))
  )
  const local = english.filter(({ id }) => id.endsWith('-local'))
  known = (local.length > 0 ? local : english).map((voice, at) =>
    voice.name === voice.id ? { ...voice, name: `Voice ${at + 1}` } : voice
  )
  return known
}

function gradeOf(voice: { identifier: string; quality: VoiceQuality }): number {
  if (voice.identifier.includes('eloquence')) return 0
  return voice.quality === VoiceQuality.Enhanced ? 2 : 1
}

// Once: setting it again would disturb the recogniser's audio session.
function audioMode(): Promise<void> {
  return (modeApplied ??= applyAudioMode().catch(() => (modeApplied = undefined)))
}

async function startCue(cue: Cue): Promise<void> {
  await audioMode()
  // Otherwise iOS closes the audio session when the sound ends, and the microphone with it.
  const player = (players[cue] ??= createAudioPlayer(cueSounds[cue], {
    keepAudioSessionActive: true,
  }))
  await player.seekTo(0)
  player.play()
}

// Only VoiceOver says when it has finished, so TalkBack's time is estimated.
function handToScreenReader(sentence: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve()
    const allowance = Platform.OS === 'ios' ? 2 : 1
    const timer = setTimeout(done, 1000 + sentence.length * READER_MS_PER_CHARACTER * allowance)
    const subscription = AccessibilityInfo.addEventListener(
      'announcementFinished',
      ({ announcement }) => announcement === sentence && done()
    )
    function done(): void {
      clearTimeout(timer)
      subscription.remove()
      resolve()
    }
    signal.addEventListener('abort', done)
    AccessibilityInfo.announceForAccessibilityWithOptions(sentence, { queue: true })
  })
}
