import type { OutgoingReply } from '@clementine/contract/mail'
import MailComposer from 'nodemailer/lib/mail-composer'

export function composeReply(
  { id, to, text, senderName }: OutgoingReply,
  from: string,
  date: Date
): Promise<Buffer> {
  const subject = oneLine(to.subject)
  return new MailComposer({
    messageId: `<${id}@${from.split('@')[1]}>`,
    from: { name: oneLine(senderName), address: from },
    to: { name: oneLine(to.name), address: to.address },
    subject: /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim(),
    inReplyTo: to.inReplyTo ?? undefined,
    references: to.references,
    date,
    text,
    newline: 'windows',
  })
    .compile()
    .build()
}

function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ').trim()
}
