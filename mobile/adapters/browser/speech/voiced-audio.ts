import { FRAME_SAMPLES } from './protocol'

/** `at` is when the frame ends, and `chance` is how likely it is to hold a voice. */
export type Frame = { samples: Float32Array; at: number; chance: number; voiced: boolean }

/** Keeps the frames that hold a voice and a margin around them, so long pauses become short. */
export function keepFrame(frames: Frame[], frame: Frame): void {
  frames.push(frame)
  const lastVoiced = frames.findLastIndex(({ voiced }) => voiced)
  const spare = lastVoiced < 0 ? 0 : lastVoiced + 1 + TAIL_FRAMES
  frames.splice(spare, Math.max(0, frames.length - spare - LEAD_FRAMES))
}

/** Where speech begins again after each pause, margin included. */
export function resumptions(frames: Frame[]): number[] {
  const voiced = frames.flatMap((frame, index) => (frame.voiced ? [index] : []))
  return voiced.flatMap((index, at) =>
    at > 0 && index - voiced[at - 1] > TAIL_FRAMES
      ? [Math.max(index - LEAD_FRAMES, voiced[at - 1] + 1)]
      : []
  )
}

/** Where speech that has no pause is least harmed by a cut: in its last third, at its quietest. */
export function bestCut(frames: Frame[]): number {
  const cost = ({ chance, samples }: Frame): number => chance * loudness(samples)
  const late = frames.slice(Math.floor((frames.length * 2) / 3), -LEAD_FRAMES)
  return frames.indexOf(late.reduce((best, frame) => (cost(frame) < cost(best) ? frame : best)))
}

export function withoutSilenceAfter(frames: Frame[]): Frame[] {
  return frames.slice(0, frames.findLastIndex(({ voiced }) => voiced) + 1 + TAIL_FRAMES)
}

/** At a steady loudness, since the model mishears a faint voice. */
export function samplesOf(frames: Frame[]): Float32Array {
  const samples = new Float32Array(frames.length * FRAME_SAMPLES)
  frames.forEach((frame, at) => samples.set(frame.samples, at * FRAME_SAMPLES))
  const gain = Math.min(MOST_GAIN, STEADY_LOUDNESS / loudness(samples))
  return samples.map((sample) => sample * gain)
}

export function loudness(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)
}

const LEAD_FRAMES = 8
const TAIL_FRAMES = 4
const STEADY_LOUDNESS = 0.05
const MOST_GAIN = 50
