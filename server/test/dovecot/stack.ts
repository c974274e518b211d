import { createMailAdapters } from '../../src/adapters/mail'
import { mailDevice } from '../helpers/mail'
import { startLocalProvider } from '../helpers/mail-provider'
import { startTestServer } from '../helpers/server'
import { startDovecot } from './dovecot'

export type MailStack = Awaited<ReturnType<typeof startMailStack>>

/** The server with its real mail adapters, in front of Dovecot and local SMTP and OAuth servers. */
export async function startMailStack() {
  const provider = await startLocalProvider()
  const dovecot = await startDovecot(provider.userInfoUrl)
  const imap = { host: '127.0.0.1', port: dovecot.port, security: 'none' }
  const providers = [
    { ...provider.settings, imap },
    { ...provider.settings, id: 'strict', imap: { ...imap, security: 'starttls' } },
  ]
  const server = await startTestServer({
    env: { MAIL_PROVIDERS: JSON.stringify(providers) },
    adapters: (config) => ({ mail: createMailAdapters(config.mail, config.publicUrl) }),
  }).catch(async (error) => {
    await dovecot.close()
    throw error
  })
  return {
    provider,
    dovecot,
    server,
    device: await mailDevice(server),
    async close() {
      await server.close()
      await dovecot.close()
      await provider.close()
    },
  }
}
