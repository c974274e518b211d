import type { SentKind } from '@/db/schema/core'

export type Disclosure = {
  title: string
  /** What leaves, in plain words. */
  what: string
  to: string
  when: string
  kept: string
}

/** The whole list of what leaves the device. Every request names one of these. */
export const disclosures: Record<SentKind, Disclosure> = {
  chat: {
    title: 'Chat',
    what: 'The words of your question, our recent chat, what I remember, the name I call you, your town and the time. Never your talk of doses, check-ins, help or email.',
    to: 'our server, then an AI model',
    when: 'When we chat or search',
    kept: 'Not kept on our server',
  },
  search: {
    title: 'Web search',
    what: 'The search gets only your question and your town. The answer is then worded as in a chat.',
    to: 'our server, then web search and an AI model',
    when: 'When search is on and you ask about news, weather or events',
    kept: 'Not kept on our server',
  },
  coordinators: {
    title: 'Coordinator details',
    what: 'The name I call you and your time zone. Their names, phone numbers, email addresses and alert choices.',
    to: 'our server',
    when: 'When you save a coordinator',
    kept: 'Kept until you remove them',
  },
  alert: {
    title: 'Alerts',
    what: 'The kind of alert, its time and a short message. It never names a medicine.',
    to: 'our server, then your coordinators',
    when: 'When something is wrong',
    kept: 'Kept for 90 days',
  },
  'held-alert': {
    title: 'Standby alerts',
    what: 'The kind of alert and when it is due, so that it still goes if this device is off.',
    to: 'our server',
    when: 'While a coordinator takes that kind of alert',
    kept: 'Kept until it is due or withdrawn',
  },
  trends: {
    title: 'Check-in scores',
    what: 'The date, pain and mood. Never your note.',
    to: 'our server, for your coordinators',
    when: 'Only if you chose to share them',
    kept: 'Kept for 30 days',
  },
  'drug-lookup': {
    title: 'Medicine name lookup',
    what: 'The letters that you type.',
    to: 'our server',
    when: "When you type a medicine's name",
    kept: 'Not kept',
  },
  mail: {
    title: 'Email',
    what: 'The key to your mailbox, and the mail that you read or send.',
    to: 'our server, then your email provider',
    when: 'When you use Email',
    kept: 'Not kept on our server',
  },
  housekeeping: {
    title: 'Connection checks',
    what: "This device's random key, and nothing about you.",
    to: 'our server',
    when: 'To check the connection, or whether an alert has been seen',
    kept: 'Kept until you delete everything',
  },
}
