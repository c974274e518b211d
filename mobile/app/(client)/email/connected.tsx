import { Waiting } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { finishConnecting } from '@/lib/care/mail/account'
import { useCare } from '@/lib/hooks/use-services'
import type { SignInResult } from '@/lib/ports/mail'
import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

export default function ConnectedScreen(): ReactNode {
  const care = useCare()
  const { ticket, error } = useLocalSearchParams<SignInResult>()
  useEffect(() => {
    let isShown = true
    void finishConnecting(care, { ticket, error }).then(() => isShown && router.dismissTo('/email'))
    return () => {
      isShown = false
    }
  }, [care, ticket, error])
  return (
    <Screen title="Email">
      <Waiting label="Connecting your email" />
    </Screen>
  )
}
