import { Button } from '@/components/ui/button'
import { cn } from '@/components/ui/cn'
import { ListGroup } from '@/components/ui/list'
import { Text, useRoomy } from '@/components/ui/text'
import { PromptVoice } from '@/components/voice/prompt-voice'
import { useCare } from '@/lib/hooks/use-services'
import { recordAnswer } from '@/lib/replies/medicine/outcome'
import { formatClock } from '@/lib/rules/format'
import { canSnooze, SNOOZE_MINUTES, type DoseAnswer } from '@/lib/rules/medicines/dose-status'
import type { Named, Round } from '@/lib/rules/medicines/rounds'
import { fullName } from '@/lib/rules/medicines/wording'
import Check from 'lucide-react-native/icons/check'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ReadThrough } from './read-through'
import { useSay } from './use-say'

export function RoundQuestion({ round: { at, doses } }: { round: Round }): ReactNode {
  const care = useCare()
  const say = useSay()
  const [oneByOne, setOneByOne] = useState(false)
  const asked = oneByOne ? doses.slice(0, 1) : doses
  const answer = (given: DoseAnswer): Promise<void> => say(recordAnswer(care, asked, given))
  const time = formatClock(at, care.region())
  return (
    <ReadThrough
      // Whenever other doses are asked about, reading starts again at the top.
      key={asked.map(({ id }) => id).join()}
      answers={
        <>
          <Button
            variant="success"
            size="answer"
            icon={Check}
            label="Taken"
            onPress={() => answer('taken')}
          />
          {asked.some((dose) => canSnooze(dose, care.now())) ? (
            <Button
              variant="outline"
              size="answer"
              label={`Snooze ${SNOOZE_MINUTES} min`}
              onPress={() => answer('snooze')}
            />
          ) : (
            <View className="min-h-[88px] justify-center">
              <Text color="muted-foreground" className="text-center">
                I can only snooze three times.
              </Text>
            </View>
          )}
          <Button variant="outline" size="answer" label="Skip" onPress={() => answer('skip')} />
          <PromptVoice />
        </>
      }>
      <View aria-live="polite">
        <Text variant="heading" aria-level={1}>
          Time for your {asked.length > 1 ? `${asked.length} medicines` : 'medicine'}
        </Text>
        <Text color="muted-foreground">
          Due at {time}
          {oneByOne && doses.length > 1 ? `. ${doses.length - 1} more after this one.` : ''}
        </Text>
      </View>
      {asked.length > 1 && (
        <Button
          variant="outline"
          size="small"
          label="Answer one by one"
          onPress={() => setOneByOne(true)}
        />
      )}
      <ListGroup>
        {asked.map((dose) => (
          <DoseToTake key={dose.id} dose={dose} alone={asked.length === 1} />
        ))}
      </ListGroup>
    </ReadThrough>
  )
}

const LONGEST_DISPLAY_WORD = 12

function DoseToTake({ dose, alone }: { dose: Named; alone: boolean }): ReactNode {
  const name = fullName(dose.medicine)
  const fits = name.split(' ').every((word) => word.length <= LONGEST_DISPLAY_WORD)
  return (
    <View className={cn(useRoomy() ? 'px-4' : 'px-2', alone ? 'gap-1 py-4' : 'py-2')}>
      <Text role="none" variant={alone && fits ? 'display' : 'heading'}>
        {name}
      </Text>
      <Text variant={alone ? 'large' : 'body'}>{dose.amount}</Text>
      {dose.medicine.notes ? <Text color="muted-foreground">{dose.medicine.notes}</Text> : null}
    </View>
  )
}
