export type MailAdapters = object
