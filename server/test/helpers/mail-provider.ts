import { simpleParser, type ParsedMail } from 'mailparser'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { OAuth2Server } from 'oauth2-mock-server'
import { SMTPServer } from 'smtp-server'

export type LocalProvider = Awaited<ReturnType<typeof startLocalProvider>>

export const ADDRESS = 'rose@mailbox.example'

/** An OAuth server that rotates refresh tokens, and an SMTP server that takes only its live tokens. */
export async function startLocalProvider() {
  const accessTokens = new Set<string>()
  const refreshTokens = new Set<string>()
  const issued: string[] = []
  const received: { to: string[]; mail: ParsedMail }[] = []
  const script = { smtp: 'accept' as 'accept' | 'reject' | 'busy' | 'hang-up', oauthDown: false }

  const oauth = new OAuth2Server()
  await oauth.issuer.keys.generate('ES256')
  oauth.service
    .on('beforeTokenSigning', ({ payload }) =>
      Object.assign(payload, { email: ADDRESS, jti: randomUUID() })
    )
    .on('beforeResponse', (response, { body }) => {
      if (script.oauthDown) return Object.assign(response, { statusCode: 503, body: {} })
      if (body.grant_type === 'refresh_token' && !refreshTokens.delete(body.refresh_token))
        return Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } })
      accessTokens.add(response.body.access_token)
      refreshTokens.add(response.body.refresh_token)
      issued.push(response.body.access_token, response.body.refresh_token)
    })
    .on('beforeUserinfo', (response, { headers }) => {
      const isLive = accessTokens.has(headers.authorization?.slice('Bearer '.length))
      response.body = { email: ADDRESS, active: isLive }
    })
    .on('beforeRevoke', () => [accessTokens, refreshTokens].forEach((tokens) => tokens.clear()))
  await oauth.start(0, '127.0.0.1')
  const oauthUrl = `http://127.0.0.1:${oauth.address().port}`

  let hangUp = () => {}
  const smtp = new SMTPServer({
    authMethods: ['XOAUTH2'],
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, accessToken }, _session, done) {
      if (username === ADDRESS && accessTokens.has(accessToken!)) done(null, { user: username })
      else done(null, { data: { status: '401', schemes: 'bearer', scope: 'mail' } })
    },
    onRcptTo(_address, _session, done) {
      const responseCode = { reject: 550, busy: 451 }[script.smtp as string]
      done(responseCode ? Object.assign(new Error('Not taken'), { responseCode }) : undefined)
    },
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        mail: await simpleParser(stream),
      })
      if (script.smtp === 'hang-up') hangUp()
      else done()
    },
  })
  const listener = smtp.on('error', () => {}).listen(0, '127.0.0.1')
  listener.on('connection', (socket) => (hangUp = () => void socket.destroy()))
  await once(listener, 'listening')

  return {
    accessTokens,
    refreshTokens,
    issued,
    received,
    script,
    userInfoUrl: `${oauthUrl}/userinfo`,
    /** An entry of MAIL_PROVIDERS, but for `imap`. */
    settings: {
      id: 'test',
      name: 'Local',
      clientId: 'clementine',
      clientSecret: 'secret',
      authorizeUrl: `${oauthUrl}/authorize`,
      tokenUrl: `${oauthUrl}/token`,
      revokeUrl: `${oauthUrl}/revoke`,
      scopes: ['openid', 'email', 'mail'],
      authorizeParams: { access_type: 'offline' },
      smtp: { host: '127.0.0.1', port: (listener.address() as AddressInfo).port, security: 'none' },
    },
    close: () => Promise.all([oauth.stop(), new Promise<void>((resolve) => smtp.close(resolve))]),
  }
}
