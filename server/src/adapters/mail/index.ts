import type { MailSettings } from '../../mail/settings'
import type { MailAdapters } from '../../mail/types'
import { createMailbox } from './mailbox'
import { createOAuthSignIn } from './oauth'

export function createMailAdapters({ providers }: MailSettings, publicUrl: string): MailAdapters {
  return providers.map((settings) => ({
    id: settings.id,
    name: settings.name,
    signIn: createOAuthSignIn(settings, `${publicUrl}/mail/callback`),
    mailbox: createMailbox(settings),
  }))
}
