import { build } from 'esbuild'
import { copyFileSync, statSync } from 'node:fs'
import { basename, join } from 'node:path'
import { speechModels, speechRuntime } from './speech-files'

const SOURCE = 'mobile/adapters/browser/speech'
const OUTPUT = 'mobile/public/engines/speech'

await build({
  entryPoints: [`${SOURCE}/worker.ts`, `${SOURCE}/capture.ts`],
  outdir: OUTPUT,
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  logLevel: 'warning',
})
copyIfChanged(speechRuntime, basename(speechRuntime))
for (const [name, file] of Object.entries(speechModels)) copyIfChanged(file, `${name}.onnx`)

function copyIfChanged(file: string, name: string): void {
  const original = statSync(file)
  const copy = statSync(join(OUTPUT, name), { throwIfNoEntry: false })
  if (copy?.size !== original.size || copy.mtimeMs < original.mtimeMs)
    copyFileSync(file, join(OUTPUT, name))
}
