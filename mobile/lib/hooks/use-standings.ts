import { alerts, alertState, coordinators, incidents } from '@/db/schema/alerts'
import { listStandings, type Standing } from '@/lib/care/alerts/standing'
import { useRecords } from './use-records'

/** Where each recent alert stands, newest first. */
export function useStandings(): Standing[] {
  const tables = [incidents, alerts, alertState, coordinators]
  return useRecords(['standings'], tables, (care) => listStandings(care, () => true)).data ?? []
}
