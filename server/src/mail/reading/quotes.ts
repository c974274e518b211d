import { markerAt, nextFilled, readSubject, type Marker } from './markers'

export type MessageKind = 'reply' | 'forward' | 'new'

/** Parts what the sender wrote or forwarded from what they only quoted. No sentence is dropped. */
export function splitQuoted(text: string, kind: MessageKind): { fresh: string; quoted: string } {
  const lines = linesOf(text)
  const fresh: string[] = []
  const quoted: string[] = []
  for (let at = 0; at < lines.length;) {
    const marker = isQuoted(lines[at]) ? null : markerAt(lines, at)
    if (!marker && !isQuoted(lines[at])) {
      fresh.push(lines[at++])
      continue
    }
    const first = marker ? nextFilled(lines, marker.end) : at
    const isMarked = isQuoted(lines[first] ?? '')
    const end = isMarked ? endOfQuote(lines, first) : lines.length
    const block = lines.slice(at, end).map(unquote)
    const opener = marker ?? markerAt(block, Math.min(nextFilled(block, 0), block.length - 1))
    if (kind === 'forward' || opener?.kind === 'forward') fresh.push('', narrate(block, true), '')
    else if (!opener && kind === 'new') fresh.push(narrate(block, false))
    else {
      const postscript = isMarked ? [] : block.splice(postscriptAt(block))
      if (postscript.length > 0) fresh.push('', 'At the very end, it says:', ...postscript)
      quoted.push(narrate(block, false), '')
      fresh.push('')
    }
    at = end
  }
  return { fresh: fresh.join('\n'), quoted: quoted.join('\n') }
}

/** "Forwarded message from Ana, about Lunch." */
export function introduce(lead: string, author: string, subject: string): string {
  const { topic } = readSubject(subject)
  return `${lead}${author && ` from ${author}`}${topic && `, about ${topic}`}`
}

// Mailbox files put ">" before a line that starts with "From".
const ESCAPED_FROM = /^(?=>From )(?<!>.{0,200}\n)>/gm
// Some phones begin the quotation on the line where the answer ends.
const RUN_ON =
  /(?<=[\p{L}.!?)]) ?(?=On (?:\w{3,9},? )?(?:\w{3,9}\.? \d|\d{1,2} \w{3}).{5,120} wrote: *$|-{4,8} ?Original message)/gmu

function linesOf(text: string): string[] {
  return text
    .replace(/[ \t\u00a0]{3,}/g, '  ')
    .replace(/\n(?:[ \t\u00a0]*\n)+/g, '\n\n')
    .replace(ESCAPED_FROM, '')
    .replace(RUN_ON, '\n')
    .split('\n')
}

function isQuoted(line: string): boolean {
  return /^\s{0,8}>/.test(line)
}

function unquote(line: string): string {
  return line.replace(/^(?:\s{0,8}>)+ ?/, '')
}

function endOfQuote(lines: string[], from: number): number {
  let end = from
  while (isQuoted(lines[nextFilled(lines, end)] ?? '')) end = nextFilled(lines, end) + 1
  return end
}

// Below a quotation that has no marks, a postscript may be either writer's, so it is read.
function postscriptAt(block: string[]): number {
  let found = block.length
  for (let at = block.length - 1; at > 0; at--) {
    if (!block[at].trim() || block[at - 1].trim()) continue
    if (!/^\s*(?:P\.? ?)+S\b/i.test(block[at])) break
    found = at
  }
  return found
}

function narrate(lines: string[], isForward: boolean): string {
  const told: string[] = []
  let isFirst = true
  for (let at = 0; at < lines.length;) {
    const marker = markerAt(lines, at, true)
    if (marker) told.push('', heading(marker, isForward && isFirst), '')
    else told.push(lines[at])
    isFirst &&= !marker
    at = marker?.end ?? at + 1
  }
  return told.join('\n')
}

function heading({ kind, author, subject }: Marker, isForward: boolean): string {
  if (isForward || kind === 'forward') return introduce('Forwarded message', author, subject)
  return author && introduce('Earlier message', author, '')
}
