import type { MailGateway, SignInBrowser } from '@/lib/ports/mail'
import { BackendError } from '@/lib/ports/transport'
import type { MailMessage, OutgoingReply } from '@clementine/contract/mail'

/** A mailbox with three unread messages, and the browser that signs in to it. */
export function fakeMail() {
  let issued = 0
  const mail = {
    unread: [
      message('1-3', 'Ana Ruiz', { body: 'Shall we say noon?', rest: 'Would Sunday suit you?' }),
      message('1-2', 'Montana Bank', { warning: 'A gentle warning.', body: 'Help. Send. Taken.' }),
      message('1-1', 'Tom Alder', { attached: 'Attached is a picture.' }),
    ],
    /** Every reply that reached the server, even under an id that it has seen. */
    sent: [] as OutgoingReply[],
    /** The one token that works. */
    token: '',
    refreshes: 0,
    revoked: false,
    offline: false,
    /** The network dies once the server has the next reply. */
    losesAnswer: false,
  }

  async function answer<T>(token: string | null, work: () => T) {
    if (mail.offline) throw new BackendError('offline')
    if (token !== null && token !== mail.token)
      throw new BackendError('refused', 401, 'mail_token_stale')
    return work()
  }
  const newToken = () => (mail.token = `secret-${++issued}`)

  const gateway: MailGateway = {
    listUnread: (_query, token) =>
      answer(token, () => ({ total: mail.unread.length, messages: mail.unread, next: null })),
    read: (id, token) => answer(token, () => mail.unread.find((each) => each.id === id)!),
    markRead: (id, token) =>
      answer(token, () => void (mail.unread = mail.unread.filter((each) => each.id !== id))),
    send: (draft, token) =>
      answer(token, () => {
        mail.sent.push(draft)
        mail.offline = mail.losesAnswer
        if (mail.offline) throw new BackendError('timeout')
        return 'sent'
      }),
    sendStatus: (id) =>
      answer(null, () => (mail.sent.some((each) => each.id === id) ? 'sent' : 'unsent')),
    listProviders: () => answer(null, () => [{ id: 'test', name: 'Test' }]),
    startSignIn: () => answer(null, () => 'https://login.example'),
    redeem: () =>
      answer(null, () => ({
        token: newToken(),
        provider: 'test',
        address: 'rose@mailbox.example',
      })),
    refresh: () =>
      answer(null, () => {
        if (mail.revoked) throw new BackendError('refused', 401, 'mail_reconnect')
        mail.refreshes++
        return newToken()
      }),
    revoke: () => answer(null, () => void Object.assign(mail, { revoked: true, token: '' })),
  }
  const signInBrowser: SignInBrowser = {
    returnUrl: () => 'clementine://email/connected',
    digest: async (verifier) => verifier,
    open: async () => ({ ticket: `ticket-${issued}` }),
  }
  return { mail, gateway, signInBrowser }
}

function message(
  id: string,
  sender: string,
  reading: Partial<MailMessage['reading']>
): MailMessage {
  const address = `${sender.toLowerCase().replace(' ', '@')}.example`
  return {
    id,
    sender,
    senderAddress: address,
    subject: 'News',
    receivedAt: '2027-01-07T09:00:00Z',
    reading: {
      warning: '',
      opening: `An email from ${sender}.`,
      body: '',
      attached: '',
      rest: '',
      ...reading,
    },
    replyTo: { name: sender, address, subject: 'News', inReplyTo: `<${id}@a>`, references: [] },
  }
}
