import { readAlertState, updateAlertState } from '@/db/alert-state'
import { listIncidents } from '@/db/incidents'
import { toLocal } from '@/lib/rules/local-time'
import { perCare, type Care } from '../context'
import { clearIncident } from './incidents'

/** A touch or a word from the client. Only the day's first one reaches the database. Never rejects. */
export async function notePresence(care: Care): Promise<void> {
  const now = care.now()
  const today = toLocal(now, care.region().zone).date
  const memory = noted(care)
  if (memory.date === today) return
  memory.date = today
  try {
    await care.db.atomically(async (tx) => {
      await readAlertState(tx, now)
      await updateAlertState(tx, { lastSeenAt: now })
      for (const incident of await listIncidents(tx)) {
        if (incident.kind === 'silence') await clearIncident(tx, incident)
      }
    })
  } catch {
    // The next touch tries again, and a cry for help must not fail on account of this.
    memory.date = undefined
  }
}

const noted = perCare((): { date?: string } => ({}))
