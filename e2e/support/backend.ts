import express from 'express'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'

export type Backend = Awaited<ReturnType<typeof startBackend>>

export async function startBackend(_now: Date) {
  const root = fileURLToPath(new URL('../../dev/dist', import.meta.url))
  const server = express()
    .use(express.static(root))
    .get('/{*page}', (_, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async setTime(_time: Date) {},
    async close() {
      server.closeAllConnections()
      server.close()
    },
  }
}
