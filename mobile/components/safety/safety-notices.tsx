import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { alertState, coordinators, incidents } from '@/db/schema/alerts'
import { profiles } from '@/db/schema/core'
import { doseEvents, medicines } from '@/db/schema/medicines'
import { setDismissed } from '@/lib/care/alerts/help'
import { listStuckHolds, type Standing } from '@/lib/care/alerts/standing'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { useStandings } from '@/lib/hooks/use-standings'
import { ALERT_NAMES } from '@/lib/rules/alerts/wording'
import { after, HOUR } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import type { ReactNode } from 'react'
import { AwayNotice } from './away-notice'
import { StandingBanner } from './standing-banner'

/** On Home: alerts that have gone or cannot go, holds that cannot be withdrawn, and "I'm away". */
export function SafetyNotices(): ReactNode {
  const now = useNow()
  const standings = useStandings()
  const stuck = useRecords(
    ['stuck-holds'],
    [alertState, incidents, coordinators, profiles, medicines, doseEvents],
    listStuckHolds
  )
  return (
    <>
      {standings
        .filter((standing) => needsNotice(standing, standings, now))
        .map((standing) => (
          <AlertNotice key={standing.incident.id} standing={standing} />
        ))}
      {stuck.data?.map(({ id, title, detail }) => (
        <Banner key={id} tone="warning" title={title} detail={detail} />
      ))}
      <AwayNotice />
    </>
  )
}

function AlertNotice({ standing }: { standing: Standing }): ReactNode {
  const care = useCare()
  const { incident } = standing
  const urgent = isUrgent(incident.kind)
  return (
    <StandingBanner standing={standing}>
      {incident.allClear !== 'owed' && (
        <Button
          variant="outline"
          size="small"
          label={urgent ? 'Show my alert' : 'Got it'}
          aria-label={urgent ? undefined : `Got it: ${ALERT_NAMES[incident.kind]}`}
          onPress={() => setDismissed(care, [incident.id], !urgent)}
        />
      )}
    </StandingBanner>
  )
}

function needsNotice({ incident, progress }: Standing, all: Standing[], now: Date): boolean {
  const { kind, dismissed, dueAt } = incident
  if (progress === 'may-go' || progress === 'all-clear-unsent') return true
  if (kind === 'test' || progress === 'cancelling' || progress === 'cancelled') return false
  if (!isUrgent(kind))
    return !dismissed && all.find((each) => each.incident.kind === kind)?.incident === incident
  // The prompt has been closed, but the alert goes on.
  if (!dismissed || incident.allClear || progress === 'seen' || progress === 'nobody') return false
  return incident.stage === 'queued' || now < after(incident.acceptedAt ?? dueAt, 3 * HOUR)
}
