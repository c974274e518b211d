import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import { describeFailure } from '@/lib/caregiver/wording'
import { useCaregiverSession, useOpenAppAs } from '@/lib/hooks/use-caregiver'
import { useSetting } from '@/lib/hooks/use-runtime'
import { codeRequest } from '@clementine/contract/auth'
import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { CodeForm } from './code-form'

export function SignIn({ ended }: { ended: boolean }): ReactNode {
  const session = useCaregiverSession()
  const opensHere = useSetting('role') === 'caregiver'
  const openAppAs = useOpenAppAs()
  const [sentTo, setSentTo] = useState<string | null>(null)
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email: '' } })
  const emailField = useField(form.control, 'email')
  const { isSubmitting } = form.formState

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await session.requestCode(email)
      setSentTo(email)
    } catch (error) {
      form.setError('email', { message: describeFailure(error) })
    }
  })

  return (
    <Screen
      kind={opensHere ? 'root' : 'page'}
      title="Caregiver sign-in"
      subtitle={
        sentTo
          ? undefined
          : 'See alerts and check-ins from the people you look after. There is no password.'
      }>
      {ended && !sentTo && (
        <Banner
          tone="warning"
          title="You have been signed out"
          detail="Please sign in again to see alerts here."
        />
      )}
      {sentTo ? (
        <CodeForm email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <Card>
          <TextField
            label="Your email"
            hint="The one that they saved for you as a coordinator."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={isSubmitting ? undefined : submit}
            {...emailField}
          />
          <Button label="Email me a code" onPress={submit} />
        </Card>
      )}
      {opensHere && !sentTo && (
        <Button
          variant="ghost"
          label="Go to Welcome"
          onPress={() => openAppAs('client').then(() => router.replace('/'))}
        />
      )}
    </Screen>
  )
}
