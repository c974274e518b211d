import type { MailAdapters } from '@/lib/ports/mail'

export const mailAdapters: MailAdapters = {}
