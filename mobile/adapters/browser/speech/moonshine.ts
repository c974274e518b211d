import tokenizer from 'llama-tokenizer-js'
import { Tensor } from 'onnxruntime-web/wasm'
import type { Models } from './models'
import { SAMPLE_RATE } from './protocol'

/** One piece of audio, encoded once, which the decoder can then be asked about many times. */
export type Reading = {
  seconds: number
  /** The log-probability of each token that could follow these. */
  after(tokens: number[]): Promise<Float32Array>
  /** Works out `after` for every start of these tokens in one pass, at a quarter of the cost. */
  prime(tokens: number[]): Promise<void>
}

export const END = 2

/** `breathe` runs before each use of a model, and may throw to give the reading up. */
export async function read(
  models: Models,
  samples: Float32Array,
  breathe: () => Promise<void>
): Promise<Reading> {
  const input_values = new Tensor('float32', samples, [1, samples.length])
  const [encoder_hidden_states] = Object.values(await models.encoder.run({ input_values }))
  const steps = new Map<string, { scores: Float32Array; cache: Cache }>()

  async function decode(ids: number[], past: Cache | null): Promise<[Float32Array[], Cache]> {
    await breathe()
    const result = await models.decoder.run({
      input_ids: new Tensor('int64', ids.map(BigInt), [1, ids.length]),
      encoder_hidden_states,
      use_cache_branch: new Tensor('bool', [past !== null]),
      ...(past ?? mapCache(() => new Tensor('float32', [], [0, HEADS, 1, HEAD_SIZE]))),
    })
    const logits = result.logits.data as Float32Array
    const size = logits.length / ids.length
    return [
      ids.map((_, at) => logSoftmax(logits.subarray(at * size, (at + 1) * size))),
      // Only the first pass gives the encoder's part.
      mapCache((name) =>
        past && name.includes('encoder')
          ? past[name]
          : result[name.replace('past_key_values', 'present')]
      ),
    ]
  }

  async function prime(tokens: number[]): Promise<void> {
    const [rows, cache] = await decode([START, ...tokens], null)
    rows.forEach((scores, at) => steps.set(tokens.slice(0, at).join(), { scores, cache }))
  }

  async function step(tokens: number[]): Promise<{ scores: Float32Array; cache: Cache }> {
    const known = steps.get(tokens.join())
    if (known) return known
    if (tokens.length === 0) await prime([])
    else {
      const before = await step(tokens.slice(0, -1))
      const [[scores], cache] = await decode(tokens.slice(-1), shorten(before.cache, tokens.length))
      steps.set(tokens.join(), { scores, cache })
    }
    return step(tokens)
  }

  return {
    seconds: samples.length / SAMPLE_RATE,
    prime,
    after: async (tokens) => (await step(tokens)).scores,
  }
}

/** The likeliest tokens to follow `start`, with the log-probability of those that it added. */
export async function transcribe(
  reading: Reading,
  start: number[] = []
): Promise<{ tokens: number[]; score: number }> {
  const tokens = [...start]
  let score = 0
  while (tokens.length < start.length + 4 + reading.seconds * MOST_TOKENS_A_SECOND) {
    const scores = await reading.after(tokens)
    // After a short word the model is apt to report that nothing was said.
    const best = likeliest(scores, tokens.length === 0 ? END + 1 : 0)
    const firstWord = !isWord(tokens.slice(start.length)) && isWord([best])
    const next =
      firstWord && reading.seconds > SHORTEST_REQUEST_SECONDS ? favourOpener(scores, best) : best
    score += scores[next]
    if (next === END) break
    tokens.push(next)
  }
  return { tokens, score }
}

export function toTokens(text: string): number[] {
  return tokenizer.encode(text, false, true)
}

export function toText(tokens: number[]): string {
  const words = tokens.filter((token) => token > END && token < tokenizer.vocabById.length)
  return tokenizer.decode(words, false, false).trim()
}

type Cache = Record<string, Tensor>

const START = 1
const HEADS = 8
const HEAD_SIZE = 36
const MOST_TOKENS_A_SECOND = 8
const SHORTEST_REQUEST_SECONDS = 1.2
const OPENER_BONUS = 2.5
const OPENERS = [
  'Add',
  'Book',
  'Move',
  'Read',
  'Open',
  'Show',
  'Start',
  'Tell',
  'What',
  'When',
  'Who',
]
  .flatMap((word) => [word, word.toLowerCase()])
  .flatMap(toTokens)
const CACHE_NAMES = [0, 1, 2, 3, 4, 5].flatMap((layer) =>
  ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value'].map(
    (part) => `past_key_values.${layer}.${part}`
  )
)

function mapCache(tensorFor: (name: string) => Tensor): Cache {
  return Object.fromEntries(CACHE_NAMES.map((name) => [name, tensorFor(name)]))
}

function shorten(cache: Cache, length: number): Cache {
  return mapCache((name) => {
    const { data, dims } = cache[name]
    if (name.includes('encoder') || dims[2] === length) return cache[name]
    const kept = new Float32Array(HEADS * length * HEAD_SIZE)
    for (let head = 0; head < HEADS; head++) {
      const from = head * dims[2] * HEAD_SIZE
      kept.set(
        (data as Float32Array).subarray(from, from + length * HEAD_SIZE),
        head * length * HEAD_SIZE
      )
    }
    return new Tensor('float32', kept, [1, HEADS, length, HEAD_SIZE])
  })
}

// A first word has no context to go by, so "Add a" is heard as "At a" and "When is" as "One is".
function favourOpener(scores: Float32Array, best: number): number {
  const opener = OPENERS.reduce((a, b) => (scores[b] > scores[a] ? b : a))
  return scores[opener] + OPENER_BONUS > scores[best] ? opener : best
}

function isWord(tokens: number[]): boolean {
  return /\w/.test(toText(tokens))
}

function likeliest(scores: Float32Array, from: number = 0): number {
  let best = from
  for (let token = from; token < scores.length; token++)
    if (scores[token] > scores[best]) best = token
  return best
}

function logSoftmax(logits: Float32Array): Float32Array {
  const most = logits[likeliest(logits)]
  let sum = 0
  for (let token = 0; token < logits.length; token++) sum += Math.exp(logits[token] - most)
  const total = most + Math.log(sum)
  for (let token = 0; token < logits.length; token++) logits[token] -= total
  return logits
}
