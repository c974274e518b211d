import { Card } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import type { Coordinator } from '@/db/schema/alerts'
import { useCare } from '@/lib/hooks/use-services'
import {
  coordinatorFields,
  coordinatorForm,
  type CoordinatorDetails,
  type CoordinatorFields as Fields,
} from '@/lib/rules/alerts/coordinator-form'
import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm, type Control, type UseFormReturn } from 'react-hook-form'

export function useCoordinatorForm(
  all: Coordinator[],
  saved?: Coordinator
): UseFormReturn<Fields, unknown, CoordinatorDetails> {
  const { country } = useCare().region()
  const others = all.filter(({ id }) => id !== saved?.id)
  return useForm({
    resolver: zodResolver(coordinatorForm(country, others)),
    defaultValues: coordinatorFields(saved, country),
  })
}

export function CoordinatorFields({
  control,
}: {
  control: Control<Fields, unknown, CoordinatorDetails>
}): ReactNode {
  return (
    <>
      <Card>
        <TextField
          label="Their name"
          autoCapitalize="words"
          autoComplete="off"
          {...useField(control, 'name')}
        />
        <TextField
          label="Mobile number"
          hint="Alerts go here by text."
          inputMode="tel"
          autoComplete="off"
          {...useField(control, 'phone')}
        />
        <TextField
          label="Email"
          hint="Optional. With it they can sign in and see your alerts."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...useField(control, 'email')}
        />
      </Card>
      <Card title="Tell them about" description="They are always told when you ask for help.">
        <SwitchRow
          label="Falls"
          hint="Fall watch sees a fall and you don't answer."
          {...useField(control, 'alertFalls')}
        />
        <SwitchRow
          label="Check-ins"
          hint="Strong pain or low mood."
          {...useField(control, 'alertCheckins')}
        />
        <SwitchRow
          label="Missed doses"
          hint="Three doses not confirmed in 24 hours. No medicine is named."
          {...useField(control, 'alertMissedDoses')}
        />
        <SwitchRow
          label="Silence"
          hint="No touch or word from you by three hours after check-in time."
          {...useField(control, 'alertSilence')}
        />
      </Card>
    </>
  )
}
