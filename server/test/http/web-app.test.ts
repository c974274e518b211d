import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { brotliCompressSync, gzipSync } from 'node:zlib'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../helpers/server'

const FONT = `/assets/node_modules/.store/fonts/geist.${'ab'.repeat(16)}.ttf`
const folder = mkdtempSync(join(tmpdir(), '.web-app-'))
for (const path of ['/index.html', '/engines/speech.js', '/engines/speech.wasm', FONT]) {
  mkdirSync(dirname(folder + path), { recursive: true })
  writeFileSync(folder + path, path)
  writeFileSync(`${folder}${path}.br`, brotliCompressSync(path))
  writeFileSync(`${folder}${path}.gz`, gzipSync(path))
}
const server = await startTestServer({
  env: { WEB_APP_DIR: folder, WEB_ORIGINS: 'https://app.invalid' },
})
afterAll(() => server.close().finally(() => rmSync(folder, { recursive: true })))

const get = (path: string, headers = {}) => server.request('GET', path, { headers })

test('a page gets the app, kept to its own origin; a missing file or route does not', async () => {
  const page = await get('/caregiver/123', { Accept: 'text/html' })
  expect(page.text).toContain('/index.html')
  expect(page.headers.get('Content-Security-Policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';"
  )
  expect((await get('/engines/gone.wasm', { Accept: '*/*' })).status).toBe(404)
  expect((await get('/device/unknown')).body.code).toBe('not_found')
})

test('hashed files are kept for good, engines are checked for changes, and answers are not kept', async () => {
  const [font, engine, answer] = await Promise.all([
    get(FONT),
    get('/engines/speech.js'),
    get('/health'),
  ])
  expect([font, engine, answer].map(({ headers }) => headers.get('Cache-Control'))).toEqual([
    'public, max-age=31536000, immutable',
    'no-cache',
    'no-store',
  ])
  expect(
    (
      await get('/engines/speech.js', {
        'If-None-Match': engine.headers.get('ETag'),
        'Cache-Control': 'max-age=0',
      })
    ).status
  ).toBe(304)
})

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a browser that accepts %s gets the smallest copy that it can read', async (accepts, sent) => {
  const { headers, text } = await get('/engines/speech.wasm', { 'Accept-Encoding': accepts })
  expect([headers.get('Content-Encoding'), headers.get('Content-Type'), text]).toEqual([
    sent,
    'application/wasm',
    '/engines/speech.wasm',
  ])
})

test('only a listed origin may call from another site', async () => {
  const allowed = async (Origin: string) =>
    (await get('/health', { Origin })).headers.get('Access-Control-Allow-Origin')
  expect([await allowed('https://app.invalid'), await allowed('https://other.invalid')]).toEqual([
    'https://app.invalid',
    null,
  ])
})
