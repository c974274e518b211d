import { createTransport } from '@/adapters/api/transport'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { z } from 'zod'
import { memoryStore } from '../helpers/care'

const ask = {
  sends: 'chat',
  method: 'POST',
  path: '/ask',
  body: {},
  response: z.object({ word: z.string() }),
} as const

async function begin(answer: (response: ServerResponse) => unknown) {
  const tokens = new Set<string>()
  const sent: string[] = []
  const server = createServer((request, response) => {
    if (request.url === '/devices') {
      const token = randomUUID()
      tokens.add(`Bearer ${token}`)
      response.end(JSON.stringify({ clientId: randomUUID(), token }))
    } else if (tokens.has(request.headers.authorization!)) answer(response)
    else response.writeHead(401).end('{"code":"unknown_device","message":""}')
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`
  return {
    tokens,
    sent,
    server,
    transport: createTransport(url, memoryStore(), (kind) => sent.push(kind)),
  }
}

test('requests share one registration, also after the server has forgotten the device', async () => {
  const { tokens, sent, transport } = await begin((response) => response.end('{"word":"hi"}'))
  const three = () => Promise.all([1, 2, 3].map(() => transport.json(ask)))
  await three()
  expect(sent).toEqual(['housekeeping', 'chat', 'chat', 'chat'])
  tokens.clear()
  expect(await three()).toHaveLength(3)
  expect(tokens.size).toBe(1)
})

test('lines survive being cut anywhere, and a stream that stalls times out', async () => {
  const bytes = Buffer.from('{"word":"café"}\n{"word":"tea"}\n')
  const { transport } = await begin((response) => {
    response.write(bytes.subarray(0, 13))
    setTimeout(() => response.write(bytes.subarray(13)), 10)
  })
  const words: string[] = []
  const read = async () => {
    for await (const { word } of transport.lines({ ...ask, timeoutMs: 1500 })) words.push(word)
  }
  await expect(read()).rejects.toMatchObject({ kind: 'timeout' })
  expect(words).toEqual(['café', 'tea'])
})

test('a Wi-Fi sign-in page and a dead server are failures', async () => {
  const { transport, server } = await begin((response) => response.end('<h1>Welcome</h1>'))
  await expect(transport.json(ask)).rejects.toMatchObject({ kind: 'malformed' })
  server.close().closeAllConnections()
  await expect(transport.json(ask)).rejects.toMatchObject({ kind: 'offline' })
})
