import { insertFallEvent } from '@/db/fall-events'
import { fallOutcome } from '@/lib/rules/alerts/incident'
import { listAlertsOf } from '@/db/alerts'
import type { Care } from '../context'
import { askIfOk } from './countdown'

/** Starts the countdown. A fall seen during an emergency joins it, and starts no second one. */
export function reportFall(care: Care, confidence: number): Promise<void> {
  return care.db.atomically(async (tx) => {
    const incident = await askIfOk(care, tx, { kind: 'fall' })
    await insertFallEvent(tx, {
      id: incident.id,
      detectedAt: care.now(),
      confidence,
      outcome: fallOutcome(incident),
      alertIds: (await listAlertsOf(tx, incident.id)).map(({ id }) => id),
    })
  })
}
