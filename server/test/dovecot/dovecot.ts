import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { connect, createServer, type AddressInfo } from 'node:net'
import { tmpdir, userInfo } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

/** A Dovecot of its own on a loopback port, which checks tokens against `userInfoUrl`. */
export async function startDovecot(userInfoUrl: string) {
  const root = mkdtempSync(join(tmpdir(), 'dovecot-'))
  chmodSync(root, 0o755)
  // Dovecot refuses to serve mail as root, and anyone else can only be themselves.
  const [internal, login, owner] =
    process.getuid!() === 0 ? ['dovecot', 'dovenull', 'nobody'] : Array(3).fill(userInfo().username)
  const groupOf = (user: string) => execFileSync('id', ['-gn', user]).toString().trim()
  const inbox = join(root, 'mail')
  for (const folder of ['cur', 'new', 'tmp', '.Sent/cur', '.Sent/new', '.Sent/tmp'])
    mkdirSync(join(inbox, folder), { recursive: true })
  execFileSync('chown', ['-R', `${owner}:`, inbox])

  const port = await freePort()
  writeFileSync(
    join(root, 'oauth2.conf'),
    `introspection_mode = auth\nintrospection_url = ${userInfoUrl}\nusername_attribute = email\nactive_attribute = active\nactive_value = true\n`
  )
  writeFileSync(
    join(root, 'dovecot.conf'),
    `base_dir = ${root}/run
    state_dir = ${root}/state
    log_path = ${root}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = no
    default_internal_user = ${internal}
    default_internal_group = ${groupOf(internal)}
    default_login_user = ${login}
    first_valid_uid = 1
    mail_location = maildir:${inbox}
    auth_mechanisms = oauthbearer xoauth2
    auth_failure_delay = 0
    passdb {
      driver = oauth2
      args = ${root}/oauth2.conf
    }
    userdb {
      driver = static
      args = uid=${owner} gid=${groupOf(owner)} home=${inbox}
    }
    namespace inbox {
      inbox = yes
      mailbox Sent {
        special_use = \\Sent
      }
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = 0
      }
    }\n`
  )

  const dovecot = spawn('/usr/sbin/dovecot', ['-F', '-c', join(root, 'dovecot.conf')], {
    stdio: 'inherit',
  })
  await once(dovecot, 'spawn').catch(() => {
    throw new Error('This needs Dovecot 2.3: install the Debian package dovecot-imapd.')
  })
  const exited = once(dovecot, 'exit')
  while (!(await isListening(port))) {
    if (dovecot.exitCode !== null) throw new Error('Dovecot did not start.')
    await sleep(50)
  }

  let delivered = 0
  return {
    port,
    deliver(source: Buffer | string) {
      const name = `${1_700_000_000 + ++delivered}.test,S=${Buffer.byteLength(source)}`
      writeFileSync(join(inbox, 'new', name), source)
    },
    /** Maildir names, which end in their flags. */
    files: (folder = '') => readdirSync(join(inbox, folder, 'cur')).sort(),
    /** How many bytes each finished session was sent, by Dovecot's own count. */
    bytesSent: () =>
      [...readFileSync(join(root, 'log'), 'utf8').matchAll(/ out=(\d+)/g)].map(([, bytes]) =>
        Number(bytes)
      ),
    async close() {
      dovecot.kill()
      await exited
      rmSync(root, { recursive: true, force: true, maxRetries: 5 })
    },
  }
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

function isListening(port: number) {
  const socket = connect(port, '127.0.0.1')
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy())
}
