import iconv from 'iconv-lite'
import { simpleParser, type ParsedMail } from 'mailparser'
import { isUtf8 } from 'node:buffer'

/** Parses a message, mending the faults of real mail programs that would lose or garble its text. */
export async function parseMessage(source: Buffer): Promise<ParsedMail> {
  const { head, body } = cutAtBody(source)
  const whole = `${withWorkingType(head, body)}\n\n${body}`
  const mail = await parse(whole)
  if (!isMislabelled(`${mail.text ?? ''}${mail.html || ''}`)) return mail
  const charset = legacyCharset(whole)
  return parse(
    whole.replace(/(charset\s*=\s*"?)(?:(?:us-)?ascii|utf-?8)/gi, `$1${charset}`),
    charset
  )
}

export function parseHeaders(source: Buffer): Promise<ParsedMail> {
  return parse(`${cutAtBody(source).head}\n\n`)
}

// Sources are handled as Latin-1 strings here, which keeps one character for each byte.
function parse(source: string, defaultTextCharset?: string): Promise<ParsedMail> {
  return simpleParser(Buffer.from(source, 'latin1'), {
    defaultTextCharset,
    ignoreEmbedded: true,
    keepDeliveryStatus: true,
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextLinks: true,
    checksumAlgo: false,
  })
}

function cutAtBody(source: Buffer): { head: string; body: string } {
  const raw = source.toString('latin1')
  const text = (raw.includes('\n') ? raw : raw.replaceAll('\r', '\n'))
    .replace(/^(?:\xef\xbb\xbf)?\s*/, '')
    .replace(/^>?From +[^\s:].*\r?\n/, '')
  const gap = /\r?\n\r?\n/.exec(text)
  const head = text.slice(0, gap?.index)
  if (!/^[\w-]+[ \t]*:/m.test(head)) return { head: 'Content-Type: text/plain', body: text }
  const charset = legacyCharset(text)
  return {
    head: head.replace(/.+/g, (line) => asUtf8(line, charset)),
    body: gap ? text.slice(gap.index + gap[0].length) : '',
  }
}

function asUtf8(line: string, charset: string): string {
  const bytes = Buffer.from(line, 'latin1')
  return isUtf8(bytes) ? line : Buffer.from(iconv.decode(bytes, charset)).toString('latin1')
}

function legacyCharset(source: string): string {
  const named = /charset\s*=\s*(?:3D)?"?(?!3D|utf|us-ascii|ascii)([\w-]+)/i.exec(source)?.[1]
  return named && iconv.encodingExists(named) ? named : 'windows-1252'
}

// Real UTF-8 with a damaged byte still has more good letters than bad ones.
function isMislabelled(text: string): boolean {
  const broken = text.match(/\ufffd/g)?.length ?? 0
  return broken > (text.match(/[^\0-\x7f\ufffd]/g)?.length ?? 0)
}

const TYPE_HEADER = /^content-type[ \t]*:(.*(?:\r?\n[ \t].*)*)/im

// A boundary that never appears, or a type such as "text", would leave the message empty.
function withWorkingType(head: string, body: string): string {
  return head.replace(TYPE_HEADER, (header, value: string) => {
    const multipart = /^\s*(multipart\/\w+)/i.exec(value)?.[1]
    if (!multipart) return header.replace(/:\s*(?:text|plain)?\s*(?=;|$)/i, ': text/plain')
    const declared = /boundary\s*=\s*(?:"([^"]+)"|([^\s;]+))/i.exec(value)
    if (declared && body.includes(`--${declared[1] ?? declared[2]}`)) return header
    const used = /^--([^\s"]{1,200})[ \t]*\r?\n[\w-]+:/m.exec(body)?.[1]
    return `Content-Type: ${used ? `${multipart}; boundary="${used}"` : 'text/plain'}`
  })
}
