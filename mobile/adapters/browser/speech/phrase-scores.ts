import { WAKE_PHRASE, type ExpectedAnswer, type Resemblance } from '@/lib/ports/voice'
import { END, toTokens, type Reading } from './moonshine'

// Scores are sums of token log-probabilities. The limits were chosen on synthetic voices, the Free
// Spoken Digit Dataset (CC BY-SA 4.0) and Picovoice's speech-to-intent-benchmark (Apache-2.0).

/** The wake phrase's tokens if the audio begins with it, however it would have been spelt. */
export async function findWakePhrase(reading: Reading): Promise<number[] | 'nearly' | null> {
  let best = { tokens: [] as number[], score: NEARLY_WAKE }
  for (const tokens of WAKE_SPELLINGS) {
    const score = await scoreOf(reading, tokens, best.score)
    if (score > best.score) best = { tokens, score }
  }
  if (best.tokens.length === 0) return null
  const [ending] = best.tokens.slice(-1)
  const nameEnds = (await reading.after(best.tokens.slice(0, -1)))[ending] > NAME_ENDING
  return best.score > WAKE && nameEnds ? best.tokens : 'nearly'
}

/** The expected answer that the whole of the audio is most like. `free` is the transcript's score. */
export async function findAnswer(
  reading: Reading,
  answers: ExpectedAnswer[],
  free: number
): Promise<Resemblance | undefined> {
  const first = await reading.after([])
  const candidates = answers
    .flatMap((answer) => spellingsOf(answer).map((tokens) => ({ ...answer, tokens })))
    .sort((a, b) => first[b.tokens[0]] - first[a.tokens[0]])

  const meanings = new Map<string, { phrase: string; most: number; chance: number }>()
  let floor = LIKELY - LEAD
  for (const { phrase, meaning, tokens } of candidates) {
    const score = await scoreOf(reading, tokens, floor - WORTH_ADDING)
    floor = Math.max(floor, score - LEAD)
    const known = meanings.get(meaning) ?? { phrase, most: score, chance: 0 }
    const chance = known.chance + Math.exp(score)
    meanings.set(
      meaning,
      score > known.most ? { phrase, most: score, chance } : { ...known, chance }
    )
  }

  const [best, rival] = [...meanings.values()].sort((a, b) => b.chance - a.chance)
  const score = Math.log(best.chance)
  if (score < LIKELY || score - free < LIKELY_BESIDE_FREE) return undefined
  if (rival && score - Math.log(rival.chance) < LEAD) return { phrase: best.phrase, match: 'tied' }
  const sure = score > SURE && score - free > SURE_BESIDE_FREE
  return { phrase: best.phrase, match: sure ? 'sure' : 'likely' }
}

const WAKE = -18
const NEARLY_WAKE = -23
const NAME_ENDING = -3
const WAKE_SPELLINGS = [WAKE_PHRASE.replace(' ', ', '), WAKE_PHRASE].map(toTokens)

const SURE = -5
const SURE_BESIDE_FREE = -2
const LIKELY = -8.5
const LIKELY_BESIDE_FREE = -6
const LEAD = 1.5
const WORTH_ADDING = 1.5

/** Minus infinity as soon as it is known to be under `floor`, which spares most of the work. */
async function scoreOf(reading: Reading, tokens: number[], floor: number): Promise<number> {
  let score = 0
  for (let at = 0; at < tokens.length; at++) {
    score += (await reading.after(tokens.slice(0, at)))[tokens[at]]
    if (score < floor) return -Infinity
  }
  return score
}

function spellingsOf({ phrase, meaning }: ExpectedAnswer): number[][] {
  const wordings = [phrase, phrase.replace('OK', 'okay'), /^\d+$/.test(meaning) ? meaning : phrase]
  const spellings = wordings
    .flatMap((words) => [words, words.charAt(0).toUpperCase() + words.slice(1)])
    .flatMap((words) => ['.', '', ',', '!'].map((mark) => words + mark))
  return [...new Set(spellings)].map((spelling) => [...toTokens(spelling), END])
}
