import { expect } from '@playwright/test'
import { simpleParser } from 'mailparser'
import { execFileSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo, Server } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { Webhook } from 'standardwebhooks'
import { createThrowawayDatabase } from '../../dev/server/postgres'

/** Builds the release and starts a copy of it outside the checkout, with a gateway and SMTP. */
export async function startRelease() {
  const root = join(import.meta.dirname, '../..')
  // Gently, because the tests running beside it listen and watch in real time.
  execFileSync('nice', ['npm', 'run', 'build'], { cwd: root })
  const folder = mkdtempSync(join(tmpdir(), 'clementine-release-'))
  cpSync(join(root, 'dist'), folder, { recursive: true })

  const secret = `whsec_${randomBytes(32).toString('base64')}`
  const webhooks: unknown[] = []
  const gateway = createServer(async (request, response) => {
    const payload = new Webhook(secret).verify(
      await text(request),
      request.headers as Record<string, string>
    )
    webhooks.push(payload)
    response.end()
  })
  const mails: string[] = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _session, done) =>
      void simpleParser(stream)
        .then((mail) => mails.push(mail.text!))
        .then(() => done()),
  })
  const database = await createThrowawayDatabase()
  const spare = createServer()
  const port = await listen(spare)
  const url = `http://127.0.0.1:${port}`
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: database.url,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    GATEWAY_URL: `http://127.0.0.1:${await listen(gateway)}`,
    GATEWAY_SECRET: secret,
    SMTP_URL: `smtp://127.0.0.1:${await listen(smtp.server)}`,
    SMTP_FROM: 'clementine@example.org',
  }
  spare.close()
  const server = spawn('npm', ['start'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const ended = once(server, 'exit')
  await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
    timeout: 60_000,
  })

  async function close() {
    server.kill()
    await ended
    gateway.close()
    smtp.close()
    await database.drop()
    rmSync(folder, { recursive: true })
  }
  let closing: Promise<void> | undefined
  const files = readdirSync(join(folder, 'web'), { recursive: true, encoding: 'utf8' })
  return {
    url,
    webhooks,
    mails,
    aModel: `/${files.find((file) => file.endsWith('.tflite'))}`,
    close: () => (closing ??= close()),
  }
}

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return (server.address() as AddressInfo).port
}
