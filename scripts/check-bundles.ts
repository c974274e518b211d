import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

// Fails if an exported bundle holds source that belongs to development, tests or another platform.
const folder = process.argv[2]
const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
  /\.(js|hbc)\.map$/.test(file)
)

for (const platform of ['ios', 'android', 'web']) {
  const own = maps
    .filter((file) => file.includes(`/js/${platform}/`))
    .flatMap(
      (file) =>
        (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources
    )
    .filter((source) => !source.includes('node_modules'))
  if (!own.some((source) => source.endsWith('start.tsx')))
    throw new Error(`There is no ${platform} bundle`)
  const foreign = platform === 'web' ? /adapters\/phone\// : /adapters\/browser\/|\.web\./
  const strays = own.filter(
    (source) => /(^|\/)(dev|test|e2e|bench)\//.test(source) || foreign.test(source)
  )
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`)
  console.log(`${platform}: ${own.length} source files, all of them shipped code`)
}
