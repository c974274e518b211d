import { findEmailAccount } from '@/db/email-accounts'
import { emailAccounts, type EmailAccount } from '@/db/schema/mail'
import type { Care } from '@/lib/care/context'
import { mailState, type MailState } from '@/lib/care/mail/state'
import { orTrouble } from '@/lib/replies/email/trouble'
import type { Reply } from '@/lib/replies/types'
import type { UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useRecords } from './use-records'
import { useCare, useConversation } from './use-services'

export function useEmailAccount(): UseQueryResult<EmailAccount | null> {
  return useRecords(['email-account'], [emailAccounts], ({ db }) => findEmailAccount(db))
}

export function useMailState(): MailState {
  return useStore(mailState(useCare()))
}

type MailVoice = {
  /** Answers a tap with the reply that the same request would get by voice. */
  say(reply: (care: Care) => Reply | Promise<Reply>): Promise<void>
  hush(): void
}

export function useMailVoice(): MailVoice {
  const care = useCare()
  const conversation = useConversation()
  return {
    async say(reply) {
      conversation.hush()
      const words = await orTrouble(async () => reply(care))
      conversation.announce({ ...words, key: 'email', rank: 'other', route: 'email' })
    },
    hush: () => conversation.hush(),
  }
}
