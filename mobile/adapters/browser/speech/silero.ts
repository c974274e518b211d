import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm'
import { FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE } from './protocol'
import type { Frame } from './voiced-audio'

/** Takes each frame of one recording in turn, and says whether it holds a voice. */
export function createVoiceDetector(
  vad: InferenceSession
): (samples: Float32Array) => Promise<Frame> {
  const sr = new Tensor('int64', [BigInt(SAMPLE_RATE)], [])
  const recent = new Float32Array(CONTEXT_SAMPLES + FRAME_SAMPLES)
  let state: Tensor = new Tensor('float32', new Float32Array(256), [2, 1, 128])
  let voiced = false
  let peak = 0
  let at = 0
  return async (samples) => {
    recent.copyWithin(0, FRAME_SAMPLES)
    // The model misses a faint voice, so it hears everything at about the same height.
    peak = Math.max(peak * PEAK_DECAY, FAINTEST_PEAK, ...samples.map(Math.abs))
    recent.set(
      samples.map((sample) => sample * Math.max(1, STEADY_PEAK / peak)),
      CONTEXT_SAMPLES
    )
    const result = await vad.run({
      input: new Tensor('float32', recent, [1, recent.length]),
      state,
      sr,
    })
    const chance = result.output.data[0] as number
    state = result.stateN
    voiced = chance > (voiced ? TO_GO_ON : TO_START)
    at += FRAME_MS
    return { samples, at, chance, voiced }
  }
}

const CONTEXT_SAMPLES = 64
const STEADY_PEAK = 0.25
const FAINTEST_PEAK = 0.02
const PEAK_DECAY = 0.98
const TO_START = 0.35
const TO_GO_ON = 0.25
