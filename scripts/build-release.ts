import { build } from 'esbuild'
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { generateSW } from 'workbox-build'

// Makes dist/: the server with its dependencies, its migrations and the exported web app.
rmSync('dist', { recursive: true, force: true })
cpSync('mobile/dist', 'dist/web', { recursive: true })
cpSync('server/migrations', 'dist/migrations', { recursive: true })

await build({
  entryPoints: ['server/src/index.ts'],
  // Two folders below the migrations, as the file that reads them is.
  outfile: 'dist/lib/server/index.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The job queue's config loader names it, and never needs it here.
  external: ['typescript'],
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  define: { __dirname: 'import.meta.dirname', __filename: 'import.meta.filename' },
})

const start = 'WEB_APP_DIR=web exec node lib/server/index.js'
writeFileSync(
  'dist/package.json',
  JSON.stringify({ private: true, type: 'module', scripts: { start } })
)

await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*'],
  // Replaces the default, which would leave out the fonts and SQLite under assets/node_modules.
  globIgnores: ['engines/**', '**/*.map'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: 'dist/web/offline-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  // The server's own pages: the acknowledge link, the mail sign-in and the health check.
  navigateFallbackDenylist: [/^\/(a|mail|health)\b/],
  // The models are large, so they are kept only once used.
  runtimeCaching: [
    {
      urlPattern: /\/engines\//,
      handler: 'NetworkFirst',
      options: { cacheName: 'engines', networkTimeoutSeconds: 3 },
    },
  ],
})

// Once here, so that the process that delivers alerts never spends its time on it. Last, so that the
// offline worker does not list the copies. Pictures and model weights barely shrink.
for (const name of readdirSync('dist/web', { recursive: true, encoding: 'utf8' })) {
  if (!/\.(html|css|m?js|json|wasm|ttf|wav)$/.test(name)) continue
  const file = `dist/web/${name}`
  const content = readFileSync(file)
  const params = { [constants.BROTLI_PARAM_QUALITY]: name.startsWith('_expo') ? 11 : 6 }
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params }))
  writeFileSync(`${file}.gz`, gzipSync(content))
}
