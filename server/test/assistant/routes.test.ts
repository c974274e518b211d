import { afterAll, beforeAll, expect, test } from 'vitest'
import { loadConfig } from '../../src/config'
import { hello } from '../helpers/assistant'
import { startTestServer, type TestServer } from '../helpers/server'

let server: TestServer
beforeAll(async () => {
  server = await startTestServer({
    env: { CHAT_DEVICE_DAILY_LIMIT: '2', CHAT_SERVER_DAILY_LIMIT: '3' },
  })
})
afterAll(() => server.close())

const calls = [
  ['/assistant/chat', { ...hello, question: 'I always feed the robins' }],
  ['/assistant/facts', { text: 'I always feed the robins', modelPref: 'auto' }],
] as const

test.each(calls)('%s needs a credential, is limited, and keeps nothing', async (path, body) => {
  const [first, second] = [await server.register(), await server.register()]
  const before = server.assistant.calls.length
  const statuses = []
  for (const { token } of [{ token: 'stranger' }, first, first, first, first, second, second])
    statuses.push((await server.request('POST', path, { token, body })).status)

  expect(statuses).toEqual([401, 200, 200, 429, 429, 200, 429])
  expect(server.assistant.calls).toHaveLength(before + 3)
  expect(JSON.stringify([server.logs, await server.dump()])).not.toContain('robins')
})

test('more context than the cap is refused', async () => {
  const { token } = await server.register()
  const body = { ...hello, memories: ['x'.repeat(8001)] }
  expect(await server.request('POST', '/assistant/chat', { token, body })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('8000 characters') },
  })
})

test('options name only the models that the server has', async () => {
  const { token } = await server.register()
  expect((await server.request('GET', '/assistant/options', { token })).body).toEqual({
    models: ['claude', 'llama'],
    search: true,
  })
})

test('drug lookup needs no credential and is not logged', async () => {
  const { body } = await server.request('POST', '/drugs/search', { body: { text: 'metfor' } })
  expect(body.drugs[0]).toEqual({ name: 'Metformin', rxcui: '6809', generic: null })
  expect(server.logs.join()).not.toContain('metfor')
  expect(
    (await server.request('POST', '/drugs/search', { body: { text: 'x'.repeat(81) } })).status
  ).toBe(400)
})

test('a half-configured model stops the server and names what is missing', () => {
  expect(() => loadConfig({ CLAUDE_URL: 'https://models.example/v1', QWEN_KEY: 'key' })).toThrow(
    /CLAUDE_MODEL is missing\s+CLAUDE_KEY is missing\s+QWEN_URL is missing\s+QWEN_MODEL is missing/
  )
})
