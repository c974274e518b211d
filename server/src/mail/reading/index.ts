import type { MailMessage, MailReading } from '@clementine/contract/mail'
import type { Attachment, ParsedMail } from 'mailparser'
import { describeAttachments } from './attachments'
import { bodyText, isLooseText } from './body-text'
import {
  explainReport,
  isDeliveryReport,
  isReportPart,
  withoutDiagnostics,
} from './delivery-report'
import { peopleIn, replyTargetOf, summarise } from './envelope'
import { describeInvitation } from './invitation'
import { readSubject } from './markers'
import { parseHeaders, parseMessage } from './parse'
import { introduce, splitQuoted, type MessageKind } from './quotes'
import { asSentence, speakableParagraphs } from './speakable'
import { warningFor } from './warning'

/** Turns a message's source into words to say, and finds where a reply would go. */
export async function readMessage(source: Buffer): Promise<Omit<MailMessage, 'id' | 'receivedAt'>> {
  const content = await contentOf(source, 0).catch(async () => ({
    mail: await parseHeaders(source),
    body: ["I can't make out this message. Someone could open it for you in an email app."],
    rest: [],
    files: [],
  }))
  const { mail } = content
  return { ...summarise(mail), replyTo: replyTargetOf(mail), reading: readingOf(content) }
}

type Content = { mail: ParsedMail; body: string[]; rest: string[]; files: Attachment[] }

const LONGEST_TEXT = 100_000
const LONGEST_READING = 20_000
const DEEPEST_FORWARD = 5
const MOST_FORWARDS = 10
const LEADS = { new: 'An email', reply: 'A reply', forward: 'A forwarded email' }
const ENCRYPTED = /pgp-encrypted|pkcs7-mime/
const SMALL_PRINT =
  /\bintended (?:solely |only )?(?:recipient|for the (?:use|named|addressee))|\breceived this (?:e-?mail|message|communication) in error|^to unsubscribe\b|^you(?: are|'re)? receiv(?:ed|ing) this (?:\w+ )?(?:e-?mail |message )?because/i

async function contentOf(source: Buffer, depth: number): Promise<Content> {
  const mail = await parseMessage(source)
  const isReport = isDeliveryReport(mail)
  const text = bodyText(mail, /multipart\/alternative/i.test(source.toString('latin1')))
    .slice(0, LONGEST_TEXT)
    .replace(/\r\n?/g, '\n')
  if (
    mail.attachments.some(({ contentType }) => ENCRYPTED.test(contentType)) ||
    text.trimStart().startsWith('-----BEGIN PGP MESSAGE')
  )
    return { mail, body: ["It is encrypted, so I can't read it."], rest: [], files: [] }

  const { fresh, quoted } = splitQuoted(text, kindOf(mail))
  const own = speakableParagraphs(isReport ? withoutDiagnostics(fresh) : fresh)
  const smallPrint = own
    .slice(1)
    .filter((words) => SMALL_PRINT.test(words) && !/^P\.?S/.test(words))
  const content: Content = {
    mail,
    body: [explainReport(mail), ...own.filter((words) => !smallPrint.includes(words))],
    rest: [...speakableParagraphs(quoted), ...smallPrint],
    files: [],
  }

  let forwards = 0
  for (const part of mail.attachments) {
    const invitation = describeInvitation(part)
    if (invitation) {
      if (!content.body.includes(invitation)) content.body.push(invitation)
    } else if (isMessage(part) && depth < DEEPEST_FORWARD && forwards++ < MOST_FORWARDS) {
      enclose(content, await contentOf(part.content, depth + 1), isReport)
    } else if (!isLooseText(part) && !isReportPart(part)) content.files.push(part)
  }
  return { ...content, body: content.body.filter(Boolean) }
}

function isMessage({ contentType, content }: Attachment): boolean {
  return /^message\/(?:rfc822|global)$/.test(contentType) && content.length > 2
}

function enclose(outer: Content, inner: Content, isReturned: boolean): void {
  const { sender, subject } = summarise(inner.mail)
  const lead = isReturned ? 'Returned message' : 'Attached is a forwarded message'
  const told = [asSentence(introduce(lead, sender, subject)), ...inner.body]
  if (isReturned) outer.rest.push(...told)
  else {
    outer.body.push(...told)
    outer.files.push(...inner.files)
  }
  outer.rest.push(...inner.rest)
}

function kindOf(mail: ParsedMail): MessageKind {
  const { kind } = readSubject(mail.subject ?? '')
  return kind === 'new' && mail.inReplyTo ? 'reply' : kind
}

function readingOf({ mail, body, rest, files }: Content): MailReading {
  const { sender, senderAddress, subject } = summarise(mail)
  const { kind, topic } = readSubject(mail.subject ?? '')
  const about = summarise({ ...mail, subject: topic }).subject
  const attached = describeAttachments(files)
  // A message that is all quotation was sent for the quotation's sake.
  const [now, later] = body.length > 0 || attached ? [body, rest] : [rest, []]
  const replyTo = peopleIn(mail.replyTo).map(({ address }) => address)
  return {
    warning: warningFor([asSentence(subject), ...body, ...rest].join(' '), senderAddress, replyTo),
    opening: `${asSentence(`${LEADS[kind]} from ${sender}`)} ${about ? asSentence(`The subject is ${about}`) : 'It has no subject.'}`,
    body: withinLimit(now) || describeBlank(mail, attached),
    attached,
    rest: withinLimit(later),
  }
}

function describeBlank(mail: ParsedMail, attached: string): string {
  if (attached) return 'There is no written message.'
  if (/\p{Extended_Pictographic}/u.test(mail.text ?? '')) return 'It has only emoji, and no words.'
  return /<img\b/i.test(mail.html || '') ? 'It has only pictures, and no words.' : 'It is empty.'
}

function withinLimit(paragraphs: string[]): string {
  const text = paragraphs.join('\n\n')
  if (text.length <= LONGEST_READING) return text
  const start = text.slice(0, LONGEST_READING).replace(/(?<=[.!?。])[^.!?。]{0,500}$/, '')
  return `${start}\n\nIt goes on, but that is as much as I can read. An email app will show it all.`
}
