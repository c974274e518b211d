import type { MailMessage, ReplyTarget } from '@clementine/contract/mail'
import { formatList } from '../format'

export type Readable = Pick<MailMessage, 'reading' | 'replyTo'>

/** All that "Read" says. */
export function wordsToRead(message: Readable): string {
  const { warning, opening, body, attached, rest } = message.reading
  const more = rest && 'There is more below it. To hear that, say "read the rest".'
  return [warning, opening, body, attached, more, choicesAfter(message)]
    .filter(Boolean)
    .join('\n\n')
}

export function choicesAfter({ replyTo }: Readable): string {
  return `You can say ${formatList([...(replyTo ? ['"reply"'] : []), '"next"', '"again"'], 'or')}.`
}

/** Always with the address, since anyone can give any name. */
export function describeRecipient({ name, address }: ReplyTarget): string {
  return name ? `${name}, at ${address}` : address
}
