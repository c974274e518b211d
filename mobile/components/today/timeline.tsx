import { DoseChip } from '@/components/medicines/dose-chip'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { cn } from '@/components/ui/cn'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Text, useRoomy } from '@/components/ui/text'
import type { Appointment } from '@/db/schema/core'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise } from '@/lib/rules/format'
import { after, HOUR } from '@/lib/rules/local-time'
import { EARLY_MS, isAnswered, isDue } from '@/lib/rules/medicines/dose-status'
import type { Round } from '@/lib/rules/medicines/rounds'
import type { TimelineEntry } from '@/lib/rules/medicines/timeline'
import { describeRecord, fullName, nameDoses, sayWhen } from '@/lib/rules/medicines/wording'
import { router } from 'expo-router'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

type Shared = { now: Date; onChoose(doseIds: string[]): void }

export function Timeline({
  entries,
  now,
  onChoose,
}: Shared & { entries: TimelineEntry[] }): ReactNode {
  const region = useCare().region()
  const roomy = useRoomy()
  return (
    <View>
      {entries.map((entry) => {
        const when = capitalise(sayWhen(entry.at, now, region).replace(/^at /, ''))
        return (
          <View
            key={'doses' in entry ? +entry.at : entry.appointment.id}
            role="group"
            aria-label={when}>
            <View className="flex-row items-center gap-2">
              <View
                className={cn(
                  'size-4 rounded-full border-2 border-primary',
                  entry.at <= now ? 'bg-primary' : 'bg-card'
                )}
              />
              <Text variant="heading">{when}</Text>
            </View>
            <View
              className={cn('gap-3 border-border pb-5 pt-2', roomy && 'ml-[7px] border-l-2 pl-3')}>
              {'doses' in entry ? (
                <RoundEntry round={entry} now={now} onChoose={onChoose} />
              ) : (
                <AppointmentEntry appointment={entry.appointment} now={now} />
              )}
            </View>
          </View>
        )
      })}
    </View>
  )
}

function RoundEntry({ round, now, onChoose }: Shared & { round: Round }): ReactNode {
  const region = useCare().region()
  const [unfolded, setUnfolded] = useState(false)
  const unanswered = round.doses.filter((dose) => !isAnswered(dose))
  const isBehind =
    round.at < after(now, -HOUR) && round.doses.every(({ status }) => status === 'taken')
  // Otherwise a long morning round would push the evening's far down the screen.
  if (isBehind && round.doses.length > 2 && !unfolded) {
    return (
      <ListGroup>
        <ListRow
          title={`${round.doses.length} medicines`}
          detail={nameDoses(round.doses)}
          onPress={() => setUnfolded(true)}>
          <DoseChip dose={round.doses[0]} />
        </ListRow>
      </ListGroup>
    )
  }
  return (
    <>
      <ListGroup>
        {round.doses.map((dose) => (
          <ListRow
            key={dose.id}
            title={fullName(dose.medicine)}
            detail={describeRecord(dose, region)}
            onPress={() => onChoose([dose.id])}>
            <DoseChip dose={dose} />
          </ListRow>
        ))}
      </ListGroup>
      {unanswered.length > 0 && round.at <= after(now, EARLY_MS) && (
        <Button
          variant={unanswered.some((dose) => isDue(dose, now)) ? 'primary' : 'outline'}
          label={unanswered.length > 1 ? `Confirm ${unanswered.length} doses` : 'Confirm this dose'}
          onPress={() => onChoose(unanswered.map(({ id }) => id))}
        />
      )}
    </>
  )
}

function AppointmentEntry({
  appointment,
  now,
}: {
  appointment: Appointment
  now: Date
}): ReactNode {
  const { id, title, location, startAt } = appointment
  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        title={title}
        detail={location ?? undefined}
        onPress={() => router.push(`/appointments/${id}`)}>
        {startAt > now ? <Chip tone="info" label="Coming up" /> : <Chip label="Passed" />}
      </ListRow>
    </ListGroup>
  )
}
