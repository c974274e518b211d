import type { MessageStructureObject as Part } from 'imapflow'
import { randomUUID } from 'node:crypto'

export type Section = { key: string; maxLength: number }

/** The IMAP sections that hold words: text, invitations, reports and the headers of forwards. */
export function sectionsToRead(root: Part): Section[] {
  let room = MOST_BYTES
  return sectionsOf(root, 'TEXT')
    .slice(0, MOST_PARTS)
    .map(({ key, maxLength }) => {
      const allowed = Math.min(maxLength, MOST_BYTES / 2, room)
      room -= allowed
      return { key, maxLength: allowed }
    })
    .filter(({ maxLength }) => maxLength > 0)
}

/** Rebuilds a message from those sections. Each attachment keeps its name and type, and is empty. */
export function outline(headers: Buffer, root: Part, fetched: Map<string, Buffer>): Buffer {
  const section = (key: string): string => fetched.get(key.toLowerCase())?.toString('latin1') ?? ''

  function write(part: Part, key: string): string {
    const children = (part.childNodes ?? []).slice(0, MOST_PARTS)
    if (part.type.startsWith('multipart/')) {
      const boundary = randomUUID()
      const parts = children.map((child) => `--${boundary}\r\n${write(child, child.part!)}\r\n`)
      return `Content-Type: ${token(part.type)}; boundary=${boundary}\r\n\r\n${parts.join('')}--${boundary}--`
    }
    if (children.length === 0 || isWholeBody(key)) return `${describe(part)}\r\n\r\n${section(key)}`
    const inner = withoutContentFields(section(`${key}.HEADER`))
    return `Content-Type: message/rfc822\r\n\r\n${inner}${write(children[0], `${key}.TEXT`)}`
  }

  return Buffer.from(
    withoutContentFields(headers.toString('latin1')) + write(root, 'TEXT'),
    'latin1'
  )
}

const MOST_BYTES = 4_000_000
const MOST_PARTS = 100
const HEADER_BYTES = 64_000
const OPENING_BYTES = 200_000
// Some servers only estimate sizes.
const SPARE_BYTES = 10_000

function sectionsOf(part: Part, key: string): Section[] {
  const children = part.childNodes ?? []
  if (part.type.startsWith('multipart/'))
    return children.flatMap((child) => sectionsOf(child, child.part!))
  if (children.length > 0) {
    if (isWholeBody(key)) return [{ key, maxLength: OPENING_BYTES }]
    const header = { key: `${key}.HEADER`, maxLength: HEADER_BYTES }
    return [header, ...sectionsOf(children[0], `${key}.TEXT`)]
  }
  return holdsWords(part) ? [{ key, maxLength: 2 * (part.size ?? 0) + SPARE_BYTES }] : []
}

// Servers disagree on how to number the parts of a forward that is a message's whole body.
function isWholeBody(key: string): boolean {
  return key.endsWith('TEXT')
}

function holdsWords({ type, disposition }: Part): boolean {
  if (/^text\/calendar$|^application\/ics$|delivery-status$/.test(type)) return true
  return type.startsWith('text/') && disposition !== 'attachment'
}

function describe({
  type,
  parameters = {},
  encoding,
  disposition,
  dispositionParameters,
}: Part): string {
  const settings = ['charset', 'format', 'delsp'].filter((name) => parameters[name])
  const filename = dispositionParameters?.filename ?? parameters.name
  const name = filename && Buffer.from(filename).toString('hex').replace(/../g, '%$&')
  return [
    `Content-Type: ${token(type)}${settings.map((key) => `; ${key}=${token(parameters[key])}`).join('')}`,
    `Content-Transfer-Encoding: ${token(encoding ?? '8bit')}`,
    `Content-Disposition: ${token(disposition || 'inline')}${name ? `; filename*=UTF-8''${name}` : ''}`,
  ].join('\r\n')
}

function token(value: string): string {
  return value.replace(/[^\w/.+-]/g, '')
}

function withoutContentFields(headers: string): string {
  const rest = headers.replace(/^content-[\w-]+:.*(?:\r?\n[ \t].*)*\r?\n/gim, '').trimEnd()
  return rest && `${rest}\r\n`
}
