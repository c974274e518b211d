export type MessageSource = { title: string; url: string }
