import type { ExpectedAnswer, Resemblance } from '@/lib/ports/voice'
import type { Models } from './models'
import { read, toText, transcribe, type Reading } from './moonshine'
import { findAnswer, findWakePhrase } from './phrase-scores'
import { resumptions, samplesOf, type Frame } from './voiced-audio'

/** What some speech was found to say. It is handed back when more of the same speech has come. */
export type Recognised = {
  text: string
  tokens: number[]
  /** The wake phrase's tokens, once it has been found. */
  wake: number[]
  /** What came before this time was talk ahead of the wake phrase, and is left out. */
  from: number
  /** The wake phrase does not follow any pause up to this time. */
  searchedTo: number
  shaky?: boolean
  resembles?: Resemblance
}

export const NOTHING: Recognised = { text: '', tokens: [], wake: [], from: 0, searchedTo: 0 }

type Job = {
  frames: Frame[]
  earlier: Recognised
  answers: ExpectedAnswer[]
  breathe(): Promise<void>
}

export async function recognise(models: Models, job: Job): Promise<Recognised> {
  const { earlier, answers, breathe } = job
  const frames = job.frames.filter(({ at }) => at >= earlier.from)
  const hear = (part: Frame[]): Promise<Reading> => read(models, samplesOf(part), breathe)
  const wakeAt = async (start: number): Promise<number[] | 'nearly' | null> =>
    findWakePhrase(await hear(frames.slice(start, start + WAKE_FRAMES)))

  const reading = await hear(frames)
  // The earlier words are mostly still right, and checking them is quicker than finding them.
  await reading.prime(earlier.tokens)
  let { wake, searchedTo } = earlier
  if (wake.length === 0 && frames.length >= SHORTEST_WAKE_FRAMES) {
    const found = await findWakePhrase(reading)
    const confirmed = found === 'nearly' ? await wakeAt(SECOND_LOOK_FROM) : found
    if (Array.isArray(confirmed)) wake = confirmed
  }
  for (const start of wake.length === 0 ? resumptions(frames) : []) {
    const { at } = frames[start]
    if (at <= searchedTo || frames.length - start < SHORTEST_WAKE_FRAMES) continue
    const found = await wakeAt(start)
    if (Array.isArray(found))
      return recognise(models, {
        ...job,
        earlier: { ...NOTHING, tokens: found, wake: found, from: at },
      })
    if (frames.length - start >= WAKE_FRAMES) searchedTo = at
  }

  const { tokens, score } = await transcribe(reading, wake)
  const short = wake.length === 0 && reading.seconds < LONGEST_ANSWER_SECONDS
  const resembles =
    short && answers.length > 0 ? await findAnswer(reading, answers, score) : undefined
  const mean = score / (tokens.length - wake.length + 1)
  const noise = short && !resembles && mean < NOISE_SCORE
  const text = noise ? '' : toText(tokens)
  // The model ends many finished sentences with a comma, so that is only a hint of more to come.
  const shaky = mean < SHAKY_SCORE || !/\w[.?!]$/.test(text)
  return { ...earlier, text: text.replace(/,$/, ''), tokens, wake, searchedTo, shaky, resembles }
}

const WAKE_FRAMES = 52
const SECOND_LOOK_FROM = 4
const SHORTEST_WAKE_FRAMES = 24
const LONGEST_ANSWER_SECONDS = 2.2
const SHAKY_SCORE = -0.3
const NOISE_SCORE = -2
