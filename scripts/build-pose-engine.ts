import { build } from 'esbuild'
import { copyFileSync, mkdirSync, statSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

const target = new URL('../mobile/public/engines/pose/', import.meta.url)
const models = new URL('./', import.meta.resolve('@mediapipe/pose'))
const runtime = new URL('../wasm/', import.meta.resolve('@litertjs/core'))

mkdirSync(target, { recursive: true })
copy(new URL('pose_solution_packed_assets.data', models), 'finder.tflite')
copy(new URL('pose_landmark_full.tflite', models), 'landmarks.tflite')
// LiteRT takes the second build where a browser has no relaxed SIMD.
for (const name of ['litert_wasm_internal', 'litert_wasm_compat_internal'])
  for (const file of [`${name}.js`, `${name}.wasm`]) copy(new URL(file, runtime), file)

await build({
  entryPoints: [
    fileURLToPath(new URL('../mobile/adapters/browser/pose-engine/worker.ts', import.meta.url)),
  ],
  outdir: fileURLToPath(target),
  bundle: true,
  minify: true,
  // LiteRT loads itself with importScripts, which a module worker lacks.
  format: 'iife',
  target: 'es2022',
  logLevel: 'warning',
})

function copy(source: URL, name: string): void {
  const destination = new URL(name, target)
  const from = statSync(source)
  const to = statSync(destination, { throwIfNoEntry: false })
  if (!to || to.size !== from.size || to.mtimeMs < from.mtimeMs) copyFileSync(source, destination)
}
