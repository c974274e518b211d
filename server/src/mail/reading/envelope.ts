import { mailAddress, type MailSummary, type ReplyTarget } from '@clementine/contract/mail'
import type { AddressObject, ParsedMail } from 'mailparser'
import { speakableLine } from './speakable'

export function summarise(mail: ParsedMail): Omit<MailSummary, 'id' | 'receivedAt'> {
  const { name = '', address = '' } = peopleIn(mail.from)[0] ?? {}
  return {
    sender: nameOf(name, address) || address || 'an unknown sender',
    senderAddress: address,
    subject: speakableLine((mail.subject ?? '').replace(UNDECODED, '')),
  }
}

/** Null when the message names nobody who could be written to. */
export function replyTargetOf(mail: ParsedMail): ReplyTarget | null {
  const person = [...peopleIn(mail.replyTo), ...peopleIn(mail.from)].find(
    ({ address }) => mailAddress.safeParse(address).success
  )
  if (!person) return null
  const [inReplyTo = null] = idsIn(mail.messageId)
  const [root, ...later] = [...idsIn(mail.references ?? mail.inReplyTo), ...idsIn(inReplyTo)]
  return {
    name: nameOf(person.name, person.address),
    address: person.address,
    subject: (mail.subject ?? '').slice(0, 1000),
    inReplyTo,
    references: root ? [root, ...later.slice(-19)] : [],
  }
}

export function peopleIn(header?: AddressObject): { name: string; address: string }[] {
  return (header?.value ?? [])
    .flatMap((entry) => entry.group ?? entry)
    .map(({ name, address = '' }) => ({ name: name.slice(0, 300), address: address.slice(0, 300) }))
}

const UNDECODED = /=\?[\w-]*\?[bq]\?\S*/gi

// A name that is itself an address could pass the message off as someone else's.
function nameOf(name: string, address: string): string {
  if (address && /\S@\S+\.\w/.test(name)) return ''
  return speakableLine(name.replace(UNDECODED, '').replace(/^['"]+|['"]+$/g, '')).slice(0, 200)
}

function idsIn(header?: string | string[] | null): string[] {
  return (
    [header]
      .flat()
      .join(' ')
      .match(/<[!-;=?-~]{1,400}>/g) ?? []
  )
}
