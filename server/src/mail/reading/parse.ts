import iconv from 'iconv-lite'
import { simpleParser, type ParsedMail } from 'mailparser'
import { isUtf8 } from 'node:buffer'

/** Parses a message, mending the faults of real mail programs that would lose or garble its text. */
export async function parseMessage(source: Buffer): Promise<ParsedMail> {
  const { head, body } = cutAtBody(source)
  const whole = withWorkingTypes(`${head}\n\n${body}`)
    .replace(ODD_DISPOSITION, '$1 inline')
    .replace(ODD_ENCODING, (_, field, base64) => `${field} ${base64 ?? 'quoted-printable'}`)
  const mail = await parse(whole)
  if (!isMislabelled(`${mail.text ?? ''}${mail.html || ''}`)) return mail
  const charset = legacyCharset(whole)
  return parse(
    whole.replace(CHARSET, (label, name: string) =>
      isLegacy(name) ? label : label.replace(name, charset)
    ),
    charset
  )
}

export function parseHeaders(source: Buffer): Promise<ParsedMail> {
  return parse(`${cutAtBody(source.subarray(0, LONGEST_HEAD)).head}\n\n`)
}

// mailparser throws on a huge header, and one such message must not fail a whole list.
const LONGEST_HEAD = 100_000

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

const CHARSET = /charset ?= ?(?:3D)?["']?([\w-]{1,40})/gi

function isLegacy(charset: string): boolean {
  return !/utf|ascii/i.test(charset) && iconv.encodingExists(charset)
}

function legacyCharset(source: string): string {
  return [...source.matchAll(CHARSET)].map(([, name]) => name).find(isLegacy) ?? 'windows-1252'
}

// Real UTF-8 with a damaged byte still has more good letters than bad ones.
function isMislabelled(text: string): boolean {
  const broken = text.match(/\ufffd/g)?.length ?? 0
  return broken > (text.match(/[^\0-\x7f\ufffd]/g)?.length ?? 0)
}

const TYPE_HEADER = /^content-type[ \t]*:(.*(?:\r?\n[ \t].*)*)/gim
const ODD_DISPOSITION = /^(content-disposition:) *(?!attachment|inline)[\w-]+(?=\r?$)/gim
const ODD_ENCODING = /^(content-transfer-encoding:)[ "']*(?:quoted.?printable|(base64)).*/gim
const MOST_MENDED = 50

// A boundary that never appears, or a type such as "text", would leave the message empty.
function withWorkingTypes(source: string): string {
  let seen = 0
  return source.replace(TYPE_HEADER, (header, folded: string, at: number) => {
    if (++seen > MOST_MENDED) return header
    const value = folded.replace(/\s+/g, ' ').trim()
    if (/^(?:text|plain)? ?(?:;|$)/i.test(value))
      return `Content-Type: ${value.replace(/^\w*/, 'text/plain')}`
    const multipart = /^multipart\/\w+/i.exec(value)?.[0]
    if (!multipart) return header
    const below = source.slice(at)
    const declared = /boundary ?= ?(?:"([^"]+)"|([^\s;]+))/i.exec(value)
    if (declared && below.includes(`--${declared[1] ?? declared[2]}`)) return header
    const used = /^--([^\s"]{1,200})[ \t]*\r?\n[\w-]+:/m.exec(below)?.[1]
    const isItsOwn = used && !source.slice(0, at).includes(`--${used}`)
    return `Content-Type: ${isItsOwn ? `${multipart}; boundary="${used}"` : 'text/plain'}`
  })
}
