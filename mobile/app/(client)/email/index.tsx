import { ConnectEmail } from '@/components/email/connect-email'
import { Inbox } from '@/components/email/inbox'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { useEmailAccount } from '@/lib/hooks/use-mail'
import type { ReactNode } from 'react'

export default function EmailScreen(): ReactNode {
  const query = useEmailAccount()
  return (
    <Screen title="Email" subtitle={query.data?.address}>
      <Loaded query={query}>
        {(account) => (account ? <Inbox key={account.id} account={account} /> : <ConnectEmail />)}
      </Loaded>
    </Screen>
  )
}
