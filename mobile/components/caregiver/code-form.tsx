import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import { describeFailure } from '@/lib/caregiver/wording'
import { useCaregiverSession, useOpenAppAs } from '@/lib/hooks/use-caregiver'
import { loginRequest } from '@clementine/contract/auth'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

type CodeFormProps = { email: string; onChangeEmail(): void }

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const session = useCaregiverSession()
  const openAppAs = useOpenAppAs()
  const [resent, setResent] = useState(false)
  const form = useForm({ resolver: zodResolver(loginRequest), defaultValues: { email, code: '' } })
  const showFailure = (error: unknown): void =>
    form.setError('code', { message: describeFailure(error) })

  const submit = form.handleSubmit((login) =>
    session.signIn(login).then(() => openAppAs('caregiver'), showFailure)
  )

  async function resend(): Promise<void> {
    await session.requestCode(email)
    form.reset()
    setResent(true)
  }

  return (
    <>
      <Card>
        <Text aria-live="polite">
          If {email} is a coordinator’s email, a {resent ? 'new ' : ''}code is on its way. It works
          for 10 minutes.
        </Text>
        <TextField
          autoFocus
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.formState.isSubmitting ? undefined : submit}
          {...useField(form.control, 'code')}
        />
        <Button label="Sign in" onPress={submit} />
      </Card>
      <Button
        variant="outline"
        label="Send a new code"
        onPress={() => resend().catch(showFailure)}
      />
      <Button variant="ghost" label="Use another email" onPress={onChangeEmail} />
    </>
  )
}
