import type { ExpectedAnswer, Sound, Speech } from '@/lib/ports/voice'
import type { Models } from './models'
import { FRAME_MS, type Input } from './protocol'
import { NOTHING, recognise, type Recognised } from './recognise'
import { createVoiceDetector } from './silero'
import { bestCut, keepFrame, loudness, withoutSilenceAfter, type Frame } from './voiced-audio'

/** All that has arrived. With `wait`, at least one input. Null when the recording has ended. */
export type Source = (wait: boolean) => Promise<Input[] | null>

/** Follows one recording to its end. It decodes at the first hint of a pause, and during speech. */
export async function followRecording(
  models: Models,
  source: Source,
  onSound: (sound: Sound) => void
): Promise<void> {
  const detect = createVoiceDetector(models.vad)
  let frames: Frame[] = []
  let held: Held | null = null
  let answers: ExpectedAnswer[] = []
  let now = 0
  let level = 0
  let recording = true
  let gaveUpLast = false

  function report(): void {
    onSound({ at: now, level, speech: held && speechOf(held) })
  }

  async function hear(samples: Float32Array): Promise<void> {
    const frame = await detect(samples)
    now = frame.at
    level = levelOf(samples)
    keepFrame(frames, frame)
    if (frame.voiced) (held ??= heldFrom(now - FRAME_MS)).endedAt = now
    if (now % REPORT_MS === 0 || (held && !frame.voiced)) report()
  }

  function forget(upTo: number): void {
    frames = frames.filter(({ at }) => at - FRAME_MS >= upTo)
    const voiced = frames.filter((frame) => frame.voiced)
    held =
      voiced.length > 0
        ? { ...heldFrom(voiced[0].at - FRAME_MS), endedAt: voiced[voiced.length - 1].at }
        : null
  }

  async function catchUp(wait: boolean): Promise<void> {
    const inputs = await source(wait)
    recording = inputs !== null
    for (const input of inputs ?? []) {
      if ('frame' in input) await hear(input.frame)
      else if ('forget' in input) forget(input.forget)
      else answers = input.favour
    }
  }

  function putBehind(speech: Held, upTo: number, text: string): void {
    frames = frames.filter(({ at }) => at > upTo)
    Object.assign(speech, { before: `${speech.before} ${text}`, latest: NOTHING })
  }

  async function decode(speech: Held): Promise<void> {
    const { endedAt } = speech
    const tooLong = frames.length > MOST_FRAMES
    const paused = !tooLong && now - endedAt >= PAUSE_MS
    const part = tooLong
      ? frames.slice(0, bestCut(frames.slice(0, MOST_FRAMES)))
      : withoutSilenceAfter(frames)

    async function breathe(): Promise<void> {
      await catchUp(false)
      const overtaken = speech.endedAt > endedAt && now - speech.endedAt >= PAUSE_MS
      // Never twice running, or a slow device would finish nothing while people talk.
      if (!recording || held !== speech || (overtaken && !tooLong && !gaveUpLast)) throw OUT_OF_DATE
    }

    try {
      const expected = paused && !speech.before ? answers : []
      if (part.length > FEWEST_FRAMES)
        speech.latest = await recognise(models, {
          frames: part,
          earlier: speech.latest,
          answers: expected,
          breathe,
        })
    } catch (error) {
      if (error !== OUT_OF_DATE) throw error
      gaveUpLast = true
      return
    }
    gaveUpLast = false
    if (tooLong) putBehind(speech, part[part.length - 1].at, speech.latest.text.replace(/\.$/, ''))
    if (paused) speech.settledTo = endedAt
    // Resting for as long as it worked leaves a slow device time for the screen.
    speech.nextLookAt = now + Math.max(LOOK_MS, now - endedAt)
    report()
  }

  async function work(): Promise<void> {
    if (!held) return catchUp(true)
    const quiet = now - held.endedAt
    if (held.settledTo < held.endedAt)
      return quiet >= PAUSE_MS || (quiet === 0 && now >= held.nextLookAt)
        ? decode(held)
        : catchUp(true)
    if (frames.length > MOST_FRAMES / 2 && quiet >= SENTENCE_PAUSE_MS)
      putBehind(held, held.endedAt, held.latest.text)
    return catchUp(true)
  }

  while (recording) await work()
}

/** The speech that has not been forgotten. The audio of `before` has been let go. */
type Held = {
  startedAt: number
  endedAt: number
  settledTo: number
  nextLookAt: number
  before: string
  latest: Recognised
}

const REPORT_MS = 3 * FRAME_MS
const PAUSE_MS = 4 * FRAME_MS
const SENTENCE_PAUSE_MS = 500
const FIRST_LOOK_MS = 1300
const LOOK_MS = 800
const FEWEST_FRAMES = 4
const MOST_FRAMES = 320
const OUT_OF_DATE = new Error('Newer speech has come')

function heldFrom(startedAt: number): Held {
  const nextLookAt = startedAt + FIRST_LOOK_MS
  return { startedAt, endedAt: startedAt, settledTo: 0, nextLookAt, before: '', latest: NOTHING }
}

function speechOf({ startedAt, endedAt, settledTo, before, latest }: Held): Speech {
  const settled = settledTo >= endedAt
  const text = `${before} ${latest.text}`.trim()
  return {
    startedAt,
    endedAt,
    text,
    settled,
    ...(settled && { shaky: latest.shaky, resembles: latest.resembles }),
  }
}

// From -55 to -15 decibels.
function levelOf(samples: Float32Array): number {
  return Math.min(1, Math.max(0, (20 * Math.log10(loudness(samples)) + 55) / 40))
}
