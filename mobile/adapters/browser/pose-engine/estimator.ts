import { track, type Tracker } from '@/lib/rules/pose/tracker'
import type { Picture, PoseModel, Sighting } from '@/lib/rules/pose/types'
import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core'

export type Estimator = (tracker: Tracker, picture: Picture) => Promise<Sighting>

/** BlazePose on LiteRT, from the engine's folder. `open` gives a file's address or its bytes. */
export async function loadEstimator(
  folder: string,
  open: (path: string) => string | Uint8Array
): Promise<Estimator> {
  await loadLiteRt(folder)
  const compile = (model: PoseModel): Promise<CompiledModel> =>
    loadAndCompile(open(`${folder}/${model}.tflite`), { accelerator: 'wasm' })
  const models = { finder: await compile('finder'), landmarks: await compile('landmarks') }
  return async (tracker, picture) => {
    let step = track(tracker, picture)
    while (step.model) step = step.resume(await run(models[step.model], step.input))
    return step.sighting
  }
}

async function run(
  model: CompiledModel,
  values: Float32Array<ArrayBuffer>
): Promise<Float32Array[]> {
  const input = new Tensor(values, model.getInputDetails()[0].shape)
  const outputs = await model.run(input)
  const results = outputs.map((output) => output.toTypedArray() as Float32Array)
  // Tensors live in WebAssembly's memory, which nothing collects.
  for (const tensor of [input, ...outputs]) tensor.delete()
  return results
}
