import type { Attachment, ParsedMail } from 'mailparser'

/** A mail server's notice about an email that the person sent. */
export function isDeliveryReport(mail: ParsedMail): boolean {
  return (
    mail.attachments.some(isReportPart) ||
    mail.headers.has('x-failed-recipients') ||
    /\bmailer-daemon\b/i.test(mail.from?.text ?? '')
  )
}

export function isReportPart({ contentType }: Attachment): boolean {
  return /delivery-status|disposition-notification|feedback-report|rfc822-headers/.test(contentType)
}

/** What the report's status codes mean. Empty when it has none. */
export function explainReport(mail: ParsedMail): string {
  const fields = mail.attachments.find(({ contentType }) => /delivery-status/.test(contentType))
  const recipients = fields?.content.toString().split(/\r?\n\r?\n/) ?? []
  return recipients.map(explainRecipient).filter(Boolean).slice(0, MOST_RECIPIENTS).join(' ')
}

/** The report's own words, without the talk between servers. */
export function withoutDiagnostics(text: string): string {
  return text
    .split(/^\W*(?:diagnostic information|technical details|transcript of session)/im)[0]
    .split(/\n\s*\n/)
    .map((paragraph) =>
      DIAGNOSTIC.test(paragraph) ? (/^\s*<?(\S+@[\w.-]+)/.exec(paragraph)?.[1] ?? '') : paragraph
    )
    .join('\n\n')
}

const MOST_RECIPIENTS = 5
const DIAGNOSTIC = /\b[45]\.\d\.\d{1,3}\b|\b[45][0-5]\d[ -]|\b(?:\d{1,3}\.){3}\d|\bRCPT TO\b/

const REASONS: [status: RegExp, reason: string][] = [
  [/^5\.1\.(?:1|2|3|6|10)$|^5\.4\.4$/, 'That address was not found.'],
  [/^\d\.2\.2$/, 'Their mailbox is full.'],
  [/^5\.(?:2\.3|3\.4)$/, 'It was too large.'],
  [/^5\.7\./, 'Their email service refused it.'],
]

const OUTCOMES: Record<string, string | undefined> = {
  failed: 'could not be delivered.',
  delayed: 'is delayed, and may still arrive.',
  delivered: 'was delivered.',
}

function explainRecipient(fields: string): string {
  const address = /^final-recipient:[^;\n]*;\s*<?([^\s<>]{1,254})/im.exec(fields)?.[1]
  const action = /^action:\s*(failed|delayed|delivered)/im.exec(fields)?.[1]
  if (!address || !action) return ''
  const status = /^status:\s*([\d.]+)/im.exec(fields)?.[1] ?? ''
  const reason = REASONS.find(([pattern]) => pattern.test(status))?.[1] ?? ''
  return `Your email to ${address} ${OUTCOMES[action.toLowerCase()]} ${reason}`.trim()
}
