import { listCoordinators } from '@/db/coordinators'
import { listIncidents } from '@/db/incidents'
import { failsAt, mayNeedAlarm, recipientsOf } from '@/lib/rules/alerts/incident'
import type { Care } from '../context'

/** When the alarm must sound if nothing changes. A suspended app cannot, so notifications stand by. */
export async function alarmTimes(care: Care): Promise<{ id: string; at: Date }[]> {
  const coordinators = await listCoordinators(care.db)
  return (await listIncidents(care.db))
    .filter((incident) => mayNeedAlarm(incident) && !incident.failed)
    .map((incident) => ({
      id: incident.id,
      at:
        recipientsOf(incident.details, coordinators).length > 0
          ? failsAt(incident)
          : incident.dueAt,
    }))
    .filter(({ at }) => at > care.now())
}
