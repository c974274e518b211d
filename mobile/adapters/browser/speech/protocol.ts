import type { ExpectedAnswer } from '@/lib/ports/voice'

export const SAMPLE_RATE = 16_000
export const FRAME_SAMPLES = 512
export const FRAME_MS = (1000 * FRAME_SAMPLES) / SAMPLE_RATE

/** What the transcriber is fed, in order. */
export type Input = { frame: Float32Array } | { favour: ExpectedAnswer[] } | { forget: number }

/** The worker gets a port for each recording. Null on that port ends the recording. */
export type ToRecording = Input | null
export type FromWorker = 'ready' | 'failed'

export type ModelName = 'vad' | 'encoder' | 'decoder'
