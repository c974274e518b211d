import { Router } from 'express'
import { simpleParser, type ParsedMail } from 'mailparser'
import type { SendMailOptions } from 'nodemailer'
import MailComposer from 'nodemailer/lib/mail-composer'
import { createMailAdapters } from '../../../server/src/adapters/mail'
import { html, page } from '../../../server/src/http/html'
import {
  MailFailure,
  type Grant,
  type Login,
  type MailAdapters,
  type Mailbox,
  type MailSignIn,
  type StoredMessage,
} from '../../../server/src/mail/types'
import { newToken } from '../../../server/src/secrets'
import { addMs, HOUR } from '../../../server/src/time'
import { entryList } from '../desk/entries'
import { sampleMail } from './sample-mail'
import type { DeskCard, StandIn, StandInContext } from './types'

export type MailStandIn = StandIn<MailAdapters> & {
  inbox: (StoredMessage & { seen: boolean })[]
  sent: { at: Date; to: string; mail: ParsedMail }[]
  deliver(message: SendMailOptions): Promise<void>
  /** Which tokens have run out. A refresh mends `access`, and only a new sign-in mends `all`. */
  expired: 'none' | 'access' | 'all'
  down: boolean
}

export async function createMailStandIn({ config, clock }: StandInContext): Promise<MailStandIn> {
  async function deliver(message: SendMailOptions, receivedAt: Date = clock.now()): Promise<void> {
    const source = await new MailComposer({ to: ADDRESS, ...message }).compile().build()
    mail.inbox.push({ id: `1-${mail.inbox.length + 1}`, receivedAt, source, seen: false })
  }

  const mail: MailStandIn = {
    inbox: [],
    sent: [],
    deliver,
    expired: 'none',
    down: false,
    adapter: createMailAdapters(config.mail, config.publicUrl),
    routes: Router().get(
      SIGN_IN_PATH,
      ({ query }, response) => void response.send(signInPage(String(query.state)))
    ),
    desk: () => deskCard(mail),
  }
  mail.adapter.push({
    id: 'test',
    name: 'Test Mailbox',
    signIn: signInTo(mail, config.publicUrl),
    mailbox: mailboxOf(mail, clock.now),
  })
  for (const [at, message] of sampleMail.entries())
    await deliver(message, addMs(clock.now(), (at - sampleMail.length) * 3 * HOUR))
  return mail
}

const ADDRESS = 'rose@mailbox.example'
const SIGN_IN_PATH = '/dev/mailbox/sign-in'

function signInTo(mail: MailStandIn, publicUrl: string): MailSignIn {
  async function grant(): Promise<Grant> {
    if (mail.down) throw new MailFailure('unreachable')
    mail.expired = 'none'
    return {
      address: ADDRESS,
      accessToken: `access-${newToken()}`,
      refreshToken: `refresh-${newToken()}`,
    }
  }
  return {
    pageUrl: (state) => `${publicUrl}${SIGN_IN_PATH}?state=${state}`,
    redeem: grant,
    async refresh() {
      if (mail.expired === 'all') throw new MailFailure('refused')
      return grant()
    },
    async revoke() {
      mail.expired = 'all'
    },
  }
}

function mailboxOf(mail: MailStandIn, now: () => Date): Mailbox {
  function enter(): void {
    if (mail.down) throw new MailFailure('unreachable')
    if (mail.expired !== 'none') throw new MailFailure('refused')
  }
  async function fetch(_login: Login, id: string): Promise<MailStandIn['inbox'][number]> {
    enter()
    const found = mail.inbox.find((message) => message.id === id)
    if (!found) throw new MailFailure('gone')
    return found
  }
  async function markRead(login: Login, id: string): Promise<void> {
    const message = await fetch(login, id)
    message.seen = true
  }
  return {
    fetch,
    markRead,
    fileReply: markRead,
    async listUnread(_login, { before, from = '' }, limit) {
      enter()
      const isWanted = ({ seen, source }: MailStandIn['inbox'][number]): boolean =>
        !seen &&
        String(/^from:.*/m.exec(source.toString().toLowerCase())).includes(from.toLowerCase())
      const end = before ? mail.inbox.findIndex(({ id }) => id === before) : undefined
      const older = mail.inbox.slice(0, end).filter(isWanted).reverse()
      return {
        total: mail.inbox.filter(isWanted).length,
        messages: older.slice(0, limit),
        hasMore: older.length > limit,
      }
    },
    async send(_login, to, source) {
      enter()
      mail.sent.push({ at: now(), to, mail: await simpleParser(source) })
    },
  }
}

function signInPage(state: string): string {
  const back = `/mail/callback?state=${encodeURIComponent(state)}`
  return page(
    'Test Mailbox',
    html`<h1>Test Mailbox</h1>
      <p>Let Clementine read and send email as <strong>${ADDRESS}</strong>?</p>
      <h2><a href="${back}&code=${newToken()}">Allow</a></h2>
      <p><a href="${back}&error=access_denied">Deny</a></p>
      <p>This mailbox is for development. Replies go no further than the dev desk.</p>`
  )
}

function deskCard(mail: MailStandIn): DeskCard {
  return {
    title: 'Email replies',
    switches: [
      { label: 'Mailbox is down', on: mail.down, set: (on) => (mail.down = on) },
      {
        label: 'Email sign-in has expired',
        on: mail.expired === 'all',
        set: (on) => (mail.expired = on ? 'all' : 'none'),
      },
      {
        label: 'Every email is unread',
        on: mail.inbox.every(({ seen }) => !seen),
        set: (on) => mail.inbox.forEach((message) => (message.seen = !on)),
      },
    ],
    body: entryList(
      mail.sent.map(({ at, to, mail: { subject, text = '' } }) => ({
        at,
        heading: `To ${to}: ${subject}`,
        body: text,
      })),
      'None yet. Open Email, connect Test Mailbox, and reply to a message.'
    ),
  }
}
