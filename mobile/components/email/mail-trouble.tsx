import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { describeMailTrouble } from '@/lib/care/mail/trouble'
import type { ReactNode } from 'react'

export function MailTrouble({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  return (
    <Banner tone="warning" title={describeMailTrouble(error)}>
      <Button variant="outline" label="Try again" onPress={onRetry} />
    </Banner>
  )
}
