import { ListGroup, ListRow } from '@/components/ui/list'
import { listScheduledReminders, type ScheduledReminder } from '@/db/reminders'
import { appointments, reminders } from '@/db/schema/core'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatClock, formatMoment } from '@/lib/rules/format'
import { isDue } from '@/lib/rules/medicines/dose-status'
import { nextRound, toRounds, withMedicines } from '@/lib/rules/medicines/rounds'
import type { Regimen } from '@/lib/rules/medicines/schedule'
import { nameDoses } from '@/lib/rules/medicines/wording'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Pill from 'lucide-react-native/icons/pill'
import type { ReactNode } from 'react'
import { LastAnswer } from './last-answer'

export function NextReminder(): ReactNode {
  const regimen = useRegimen().data
  const scheduled = useRecords(['scheduled-reminders'], [reminders, appointments], ({ db }) =>
    listScheduledReminders(db)
  ).data
  if (!regimen || !scheduled) return null
  return (
    <>
      <LastAnswer regimen={regimen} />
      <ListGroup title="Next reminder">
        <Soonest regimen={regimen} scheduled={scheduled} />
      </ListGroup>
    </>
  )
}

type SoonestProps = { regimen: Regimen; scheduled: ScheduledReminder[] }

function Soonest({ regimen, scheduled }: SoonestProps): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const due = regimen.doses.filter((dose) => isDue(dose, now))
  const [waiting] = toRounds(withMedicines(due, regimen.medicines))
  const round = waiting ?? nextRound(regimen, now, region.zone)
  const next = scheduled.find(({ reminder }) => reminder.fireAt > now)
  const when = (at: Date): string => formatMoment(at, now, region)

  if (next && (!round || next.reminder.fireAt < round.at)) {
    return (
      <ListRow
        icon={CalendarDays}
        title={capitalise(when(next.reminder.fireAt))}
        detail={`For ${next.appointment.title}, ${when(next.appointment.startAt)}`}
        onPress={() => router.navigate('/appointments')}
      />
    )
  }
  if (!round)
    return (
      <ListRow icon={Bell} title="Nothing coming up" detail="Add a medicine or an appointment." />
    )
  return (
    <ListRow
      icon={Pill}
      title={waiting ? `Due since ${formatClock(round.at, region)}` : capitalise(when(round.at))}
      detail={nameDoses(round.doses)}
      onPress={() => router.navigate('/today')}
    />
  )
}
