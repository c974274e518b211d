import { Card } from '@/components/ui/card'
import { MomentField } from '@/components/ui/moment-field'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import type { ReactNode } from 'react'
import { useFormState, type FieldError } from 'react-hook-form'
import { NameField } from './name-field'
import { ScheduleFields } from './schedule-fields'
import type { MedicineForm } from './use-medicine-form'

export function MedicineFields({ form }: { form: MedicineForm }): ReactNode {
  const { control } = form
  // The form focuses the first wrong field in the order that they were bound.
  const name = useField(control, 'name')
  const dose = useField(control, 'dose')
  const pillCount = useField(control, 'pillCount')
  const pillsPerDose = useField(control, 'pillsPerDose')
  return (
    <>
      <Card>
        <NameField form={form} field={name} />
        <TextField
          label="Dose"
          hint="As on the label, such as 500 mg or 1 tablet."
          autoCapitalize="none"
          autoCorrect={false}
          {...dose}
        />
      </Card>
      <Card>
        <ScheduleFields control={control} />
        <MomentField mode="date" label="Start date" {...useField(control, 'startDate')} />
        <MomentField
          mode="date"
          label="End date"
          hint="Optional. The last day you take it."
          clearable
          {...useField(control, 'endDate')}
        />
      </Card>
      <Card>
        <TextField
          label="Nickname"
          hint="Optional. What you call it, such as water pill."
          autoCapitalize="none"
          {...useField(control, 'nickname')}
        />
        <TextField
          label="Notes"
          hint="Optional. I read them out with each reminder."
          multiline
          {...useField(control, 'notes')}
        />
        <TextField
          label="Pills left"
          hint="Optional. I will tell you a week before they run out."
          inputMode="decimal"
          {...pillCount}
        />
        {pillCount.value || pillsPerDose.error ? (
          <TextField label="Pills in each dose" inputMode="decimal" {...pillsPerDose} />
        ) : null}
      </Card>
    </>
  )
}

/** Goes beside Save, because the field at fault may be far up the screen. */
export function FirstProblem({ form }: { form: MedicineForm }): ReactNode {
  const { name, dose, when, ...rest } = useFormState({ control: form.control }).errors
  const problems = Object.values({ name, dose, ...when, ...rest }) as (FieldError | undefined)[]
  const message = problems.find((problem) => problem?.message)?.message
  return message ? (
    <Text variant="bar" color="destructive">
      Not saved yet. {message}
    </Text>
  ) : null
}
