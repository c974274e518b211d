import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Waiting } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { connectMail } from '@/lib/care/mail/account'
import { useEmailAccount, useMailState } from '@/lib/hooks/use-mail'
import { useCare } from '@/lib/hooks/use-services'
import { useQuery } from '@tanstack/react-query'
import LogIn from 'lucide-react-native/icons/log-in'
import type { ReactNode } from 'react'
import { MailTrouble } from './mail-trouble'

export function ConnectEmail(): ReactNode {
  const care = useCare()
  const { data, error, refetch } = useQuery({
    queryKey: ['mail-providers'],
    queryFn: () => care.api.mail.listProviders(),
  })
  if (error) return <MailTrouble error={error} onRetry={() => refetch()} />
  if (!data) return <Waiting />
  if (data.length === 0) {
    return (
      <EmptyState
        title="Email isn't set up"
        detail="No email service has been set up for Clementine yet. Whoever looks after Clementine for you can add one."
      />
    )
  }
  return (
    <>
      <SignInProblem />
      <EmptyState
        title="Hear your email"
        detail="I can read your new email aloud and write down your replies.">
        {data.map(({ id, name }) => (
          <Button
            key={id}
            icon={LogIn}
            label={`Connect ${name}`}
            onPress={() => connectMail(care, id)}
          />
        ))}
        <Text variant="small" color="muted-foreground" className="text-center">
          You sign in with your email service, so I never see your password. Your email passes
          through our server, is not kept there, and never goes to an AI model.
        </Text>
      </EmptyState>
    </>
  )
}

/** Shown only while the sign-in has run out. */
export function ReconnectNotice(): ReactNode {
  const care = useCare()
  const account = useEmailAccount().data
  if (!useMailState().needsReconnect || !account) return null
  return (
    <>
      <SignInProblem />
      <Banner
        tone="warning"
        title="Please reconnect your email"
        detail="Your sign-in has expired. Any reply you have begun is saved.">
        <Button
          icon={LogIn}
          label="Reconnect"
          onPress={() => connectMail(care, account.provider)}
        />
      </Banner>
    </>
  )
}

function SignInProblem(): ReactNode {
  const { signInProblem } = useMailState()
  return signInProblem ? (
    <Banner tone="danger" title="Not connected" detail={signInProblem} />
  ) : null
}
