import type { Care } from '@/lib/care/context'
import { findNextUnread, listUnread, markRead, openMessage } from '@/lib/care/mail/inbox'
import { mailState } from '@/lib/care/mail/state'
import { readAnswer } from '@/lib/intents/answers'
import { formatCount, formatList } from '@/lib/rules/format'
import { readInboxCommand } from '@/lib/rules/mail/commands'
import { choicesAfter, wordsToRead } from '@/lib/rules/mail/reading'
import type { MailMessage } from '@clementine/contract/mail'
import type { Expectation, Reply } from '../types'
import { askYesNo } from '../yes-no'
import { startReply } from './drafting'
import { orTrouble } from './trouble'

export async function checkInbox(care: Care): Promise<Reply> {
  const { total, messages } = await listUnread(care)
  mailState(care).setState({ passed: [] })
  if (messages.length === 0) return { say: 'You have no new email.' }
  const senders = formatList([...new Set(messages.slice(0, 3).map(({ sender }) => sender))])
  const question = total === 1 ? 'Shall I read it?' : 'Shall I read the newest?'
  const from = total > 3 ? '. The latest are from' : ', from'
  const read = (): Promise<Reply> => orTrouble(() => readEmail(care, messages[0].id))
  return {
    ...askYesNo(
      question,
      read,
      () => ({ say: 'All right.' }),
      (text) => (readInboxCommand(text) === 'read' ? read() : null)
    ),
    say: `You have ${formatCount(total, 'unread email')}${from} ${senders}. ${question}`,
  }
}

export async function readEmail(care: Care, id: string): Promise<Reply> {
  return readOut(care, await openMessage(care, id))
}

export async function readNext(care: Care): Promise<Reply> {
  const next = await findNextUnread(care)
  if (next) return readEmail(care, next.id)
  const hasBegun = mailState(care).getState().passed.length > 0
  return { say: hasBegun ? 'That was the last of your new email.' : 'You have no new email.' }
}

export function readOut(care: Care, message: MailMessage): Reply {
  return {
    say: wordsToRead(message),
    screen: '/email/message',
    expect: whatNext(care, message),
    async afterSpoken(outcome) {
      // The next turn need not wait for this. If it fails, the message only stays unread.
      if (outcome === 'finished') void markRead(care, message.id).catch(() => undefined)
    },
  }
}

export function readRest(care: Care, message: MailMessage): Reply {
  const rest = message.reading.rest || 'That was all of it.'
  return { say: `${rest}\n\n${choicesAfter(message)}`, expect: whatNext(care, message) }
}

function whatNext(care: Care, message: MailMessage): Expectation {
  return {
    kind: 'yes-no',
    phrases: ['reply', 'next', 'again', 'read the rest', 'stop'],
    again: choicesAfter(message),
    async answer({ text }) {
      switch (readInboxCommand(text)) {
        case 'next':
          return orTrouble(() => readNext(care))
        case 'read':
        case 'again':
          return readOut(care, message)
        case 'rest':
          return readRest(care, message)
        case 'reply':
          return startReply(care, message)
        default:
          return readAnswer(text, 'yes-no') === 'no' ? { say: 'All right.' } : null
      }
    },
  }
}
