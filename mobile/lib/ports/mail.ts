export type MailAdapters = object
export type MailGateway = object
