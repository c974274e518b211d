import {
  CRIES,
  WAKE_PHRASE,
  type Recogniser,
  type RecogniserEvents,
  type RecogniserTrouble,
  type Recognition,
} from '@/lib/ports/voice'
import { ExpoSpeechRecognitionModule as system } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { device } from '../common/device'
import { createTranscript } from './transcript'

export const recogniser: Recogniser = {
  prepare,
  open,
  downloadModel:
    Platform.OS === 'android'
      ? async () => void (await system.androidTriggerOfflineModelDownload({ locale: language }))
      : null,
}

const ALWAYS_FAVOURED = [WAKE_PHRASE, ...CRIES]
const USUAL_LANGUAGE = 'en-US'
const FIRST_OFFLINE_ANDROID = 33
const REPORT_MS = 100
const SHORTEST_RUN_MS = 1000
const ENDING_MS = 1500
const SILENCE_ERRORS = ['no-speech', 'speech-timeout']
// The patched iOS module refuses a language that it could only recognise over the network.
const refused = new Set<string>()
let language = USUAL_LANGUAGE
let stopped: Promise<void> = Promise.resolve()

async function prepare(): Promise<RecogniserTrouble | null> {
  const android = Platform.OS === 'android'
  // Older Androids take "on the device" as a wish, and may still use the network.
  if (android && Number(Platform.Version) < FIRST_OFFLINE_ANDROID) return 'unsupported'
  if (android && !system.supportsOnDeviceRecognition()) return 'unsupported'
  const { locales, installedLocales } = await system.getSupportedLocales({})
  const wanted = [device.region().locale, USUAL_LANGUAGE].filter((tag) => !refused.has(tag))
  const offered = wanted.find((tag) => locales.includes(tag))
  const english = installedLocales.filter((tag) => tag.startsWith('en-'))
  const usable = android ? (wanted.find((tag) => english.includes(tag)) ?? english[0]) : offered
  language = usable ?? offered ?? USUAL_LANGUAGE
  if (usable) return null
  return offered ? 'no-model' : 'unsupported'
}

function open(events: RecogniserEvents): Recognition {
  const transcript = createTranscript()
  const openedAt = performance.now()
  const now = (): number => performance.now() - openedAt
  let phrases = ALWAYS_FAVOURED
  let runningSince: number | null = null
  let forgottenUpTo = 0
  let closed = false
  let fault: RecogniserTrouble | null = null
  let level = 0

  async function run(): Promise<void> {
    await stopped
    if (closed) return
    runningSince = now()
    fault = null
    startSystem(phrases)
  }

  function halt(): void {
    if (runningSince !== null) stopped = stopSystem()
    runningSince = null
    transcript.closeSegment()
  }

  const subscriptions = [
    system.addListener('result', ({ results: [best], isFinal }) => {
      if (best && runningSince !== null) transcript.add(best.transcript, isFinal, now())
    }),
    system.addListener('nomatch', transcript.closeSegment),
    system.addListener(
      'volumechange',
      ({ value }) => (level = Math.min(1, Math.max(0, value / 10)))
    ),
    system.addListener('error', ({ error }) => {
      if (error === 'language-not-supported' && Platform.OS === 'ios') refused.add(language)
      const dictationOff = error === 'service-not-allowed' && Platform.OS === 'ios'
      if (!SILENCE_ERRORS.includes(error)) fault = dictationOff ? 'dictation-off' : 'failed'
    }),
    // The system also ends a run after a long silence, which is no failure.
    system.addListener('end', () => {
      if (runningSince === null) return
      if (now() - runningSince < SHORTEST_RUN_MS) fault ??= 'failed'
      runningSince = null
      transcript.closeSegment()
      if (fault) events.onEnd(fault)
      else void run()
    }),
  ]
  const reporting = setInterval(() => {
    const heard = transcript.speech(now())
    const speech = heard && { ...heard, startedAt: Math.max(heard.startedAt, forgottenUpTo) }
    events.onSound({ at: now(), level, speech })
  }, REPORT_MS)
  void run()

  return {
    now,
    forget(upTo) {
      forgottenUpTo = upTo
      transcript.forget()
    },
    favour(answers) {
      // They can only be given at the start of a run. Losing old ones is not worth a gap.
      if (answers.every(({ phrase }) => phrases.includes(phrase))) return
      phrases = [...ALWAYS_FAVOURED, ...answers.map(({ phrase }) => phrase)]
      if (runningSince === null) return
      halt()
      void run()
    },
    close() {
      closed = true
      clearInterval(reporting)
      subscriptions.forEach((subscription) => subscription.remove())
      halt()
    },
  }
}

function startSystem(contextualStrings: string[]): void {
  system.start({
    lang: language,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings,
    volumeChangeEventOptions: { enabled: true, intervalMillis: REPORT_MS },
    // The library's own mode makes everything that the phone says quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  })
}

// Events do not say which run they belong to, so the next run waits for this one's end.
function stopSystem(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = system.addListener('end', done)
    const timer = setTimeout(done, ENDING_MS)
    function done(): void {
      subscription.remove()
      clearTimeout(timer)
      resolve()
    }
    system.abort()
  })
}
