import { env, InferenceSession } from 'onnxruntime-web/wasm'
import type { ModelName } from './protocol'

export type Models = Record<ModelName, InferenceSession>

export async function loadModels(read: (name: ModelName) => Promise<Uint8Array>): Promise<Models> {
  // More threads would need the page to be served with isolation headers.
  env.wasm.numThreads = 1
  const [vad, encoder, decoder] = await Promise.all([read('vad'), read('encoder'), read('decoder')])
  const options = { logSeverityLevel: 3 } as const
  return {
    decoder: await InferenceSession.create(decoder, options),
    encoder: await InferenceSession.create(encoder, options),
    vad: await InferenceSession.create(vad, options),
  }
}
