import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ChoiceField } from '@/components/ui/choice-field'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import type { CheckIn } from '@/db/schema/check-ins'
import { saveCheckIn } from '@/lib/care/check-ins'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { describeSaved } from '@/lib/replies/checkin/questions'
import { checkInForm, moodWord } from '@/lib/rules/check-in'
import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

export function CheckInForm({
  earlier,
  onSaved,
}: {
  earlier?: CheckIn
  onSaved(): void
}): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(checkInForm),
    defaultValues: {
      pain: earlier?.pain ?? null,
      mood: earlier?.mood ?? null,
      note: earlier?.note ?? '',
    },
  })
  const save = handleSubmit(async (answers) => {
    const say = describeSaved(await saveCheckIn(care, answers))
    conversation.announce({ key: care.newId(), rank: 'checkin', route: 'checkin', say })
    onSaved()
  })
  return (
    <Card className="gap-6">
      <ChoiceField
        compact
        label="How is your pain today?"
        hint="0 is none, and 10 is the worst."
        choices={PAINS}
        {...useField(control, 'pain')}
      />
      <ChoiceField label="How is your mood?" choices={MOODS} {...useField(control, 'mood')} />
      <TextField
        multiline
        label="Note"
        hint="Optional. It stays on this device."
        {...useField(control, 'note')}
      />
      <Button label="Save check-in" onPress={() => save()} />
      <LeaveGuard dirty={formState.isDirty} isSaved={() => false} />
    </Card>
  )
}

const PAINS = Array.from({ length: 11 }, (_, value) => ({ value, label: String(value) }))
const MOODS = [1, 2, 3, 4, 5].map((value) => ({ value, label: `${value}, ${moodWord(value)}` }))
