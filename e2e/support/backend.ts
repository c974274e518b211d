import { fileURLToPath } from 'node:url'
import { startTestServer, type TestServer } from '../../server/test/helpers/server'

export type Backend = TestServer

/** The real server, which serves the exported app on the API's origin as it does in production. */
export function startBackend(now: Date): Promise<Backend> {
  const WEB_APP_DIR = fileURLToPath(new URL('../../dev/dist', import.meta.url))
  return startTestServer({ now, env: { WEB_APP_DIR } })
}
