import { Button } from '@/components/ui/button'
import { ChoiceField, type Choice } from '@/components/ui/choice-field'
import { Field } from '@/components/ui/field'
import { IconButton } from '@/components/ui/icon-button'
import { MomentField } from '@/components/ui/moment-field'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import type { Schedule } from '@/db/schema/medicines'
import { MOST_TIMES } from '@/lib/rules/medicines/medicine-form'
import { WEEKDAYS } from '@/lib/rules/medicines/wording'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { MedicineForm } from './use-medicine-form'

type Bound = Pick<MedicineForm, 'control'>

export function ScheduleFields({ control }: Bound): ReactNode {
  const kind = useField(control, 'when.kind')
  const everyDays = useField(control, 'when.everyDays')
  const minGapHours = useField(control, 'when.minGapHours')
  const dailyMax = useField(control, 'when.dailyMax')
  return (
    <>
      <ChoiceField label="How often?" choices={KINDS} {...kind} />
      {kind.value === 'weekdays' && <WeekdaysField control={control} />}
      {kind.value === 'interval' && (
        <TextField
          label="Every how many days?"
          hint="Counted from the first day. 2 is every other day."
          inputMode="numeric"
          {...everyDays}
        />
      )}
      {kind.value === 'as-needed' ? (
        <>
          <TextField
            label="Fewest hours between doses"
            hint="Optional. Copy it from the label."
            inputMode="decimal"
            {...minGapHours}
          />
          <TextField
            label="Most doses in 24 hours"
            hint="Optional. Count doses, not pills."
            inputMode="numeric"
            {...dailyMax}
          />
        </>
      ) : (
        <TimesField control={control} />
      )}
    </>
  )
}

const KINDS: Choice<Schedule['kind']>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Certain days of the week' },
  { value: 'interval', label: 'Every few days' },
  { value: 'as-needed', label: 'Only when needed' },
]

function WeekdaysField({ control }: Bound): ReactNode {
  const { value, onChange, error } = useField(control, 'when.weekdays')
  return (
    <Field label="Which days?" error={error}>
      <View role="group" aria-label="Which days?" className="flex-row flex-wrap gap-2">
        {[1, 2, 3, 4, 5, 6, 0].map((day) => {
          const chosen = value.includes(day)
          return (
            <Button
              key={day}
              role="checkbox"
              aria-checked={chosen}
              aria-label={WEEKDAYS[day]}
              label={WEEKDAYS[day].slice(0, 3)}
              icon={chosen ? Check : undefined}
              variant={chosen ? 'primary' : 'outline'}
              className="min-w-[31%] px-2"
              onPress={() => onChange(chosen ? value.filter((d) => d !== day) : [...value, day])}
            />
          )
        })}
      </View>
    </Field>
  )
}

function TimesField({ control }: Bound): ReactNode {
  const { value: times, onChange, error, ref } = useField(control, 'when.times')
  return (
    <Field label="At what times?" error={error}>
      {times.map((time, at) => (
        <View key={at} className="flex-row flex-wrap items-end gap-2">
          <View className="min-w-56 flex-1">
            <MomentField
              mode="time"
              label={`Time ${at + 1}`}
              ref={at === 0 ? ref : undefined}
              value={time}
              onChange={(chosen) => onChange(times.map((each, i) => (i === at ? chosen : each)))}
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon={X}
              label={`Remove time ${at + 1}`}
              className="size-16"
              onPress={() => onChange(times.filter((_, i) => i !== at))}
            />
          )}
        </View>
      ))}
      {times.length < MOST_TIMES && (
        <Button
          variant="ghost"
          icon={Plus}
          label="Add another time"
          onPress={() => onChange([...times, ''])}
        />
      )}
    </Field>
  )
}
