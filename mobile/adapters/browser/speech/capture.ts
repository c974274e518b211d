import { FRAME_SAMPLES } from './protocol'

declare const AudioWorkletProcessor: new () => { port: MessagePort }
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void

registerProcessor(
  'capture',
  class extends AudioWorkletProcessor {
    frame = new Float32Array(FRAME_SAMPLES)
    filled = 0

    process([[samples]]: (Float32Array | undefined)[][]): boolean {
      for (const sample of samples ?? []) {
        this.frame[this.filled] = sample
        this.filled = (this.filled + 1) % FRAME_SAMPLES
        if (this.filled === 0) this.port.postMessage(this.frame)
      }
      return true
    }
  }
)
