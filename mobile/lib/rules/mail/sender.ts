import type { MailSummary } from '@clementine/contract/mail'
import { doubleMetaphone } from 'double-metaphone'
import { distance } from 'fastest-levenshtein'

type Sent = Pick<MailSummary, 'sender' | 'senderAddress'>

/** The first message from whoever best matches a name as heard: "Anna" finds Ana Ruiz. */
export function pickBySender<T extends Sent>(heard: string, messages: T[]): T | null {
  const asked = nameWords(heard)
  const scores = messages.map((message) => score(asked, message))
  const best = Math.max(0, ...scores)
  return best > 0 ? messages[scores.indexOf(best)] : null
}

/** The words that tell one name from another. */
export function nameWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b|['’]/g, '')
    .split(/[\s.,!?@_"()+-]+/)
    .filter((word) => word && !COMMON.has(word))
}

const COMMON = new Set(
  `the my our of and at dot com org net dr doctor mr mister mrs ms miss please son daughter sister
  brother grandson granddaughter niece nephew friend`.split(/\s+/)
)

function score(asked: string[], { sender, senderAddress }: Sent): number {
  const known = nameWords(`${sender} ${senderAddress}`)
  if (known.includes(asked.join(''))) return 2 * asked.length
  const each = asked.map((word): number => {
    if (known.includes(word)) return 2
    return known.some((other) => soundsAlike(word, other)) ? 1 : 0
  })
  return each.includes(0) ? 0 : each.reduce((sum, points) => sum + points, 0)
}

function soundsAlike(a: string, b: string): boolean {
  const sounds = doubleMetaphone(b)
  return (
    doubleMetaphone(a).some((sound) => sound && sounds.includes(sound)) &&
    distance(a, b) <= Math.max(a.length, b.length) / 2
  )
}
