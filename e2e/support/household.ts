import { randomUUID } from 'node:crypto'
import type { App } from './app'
import { ANA } from './coordinator'
import { makeHistory, writeExport } from './history'
import { restoreExport } from './restore'

/** Restores ten days of use, with Ana as coordinator. It ends on Home. */
export async function moveIn(app: App, medicines: number) {
  const now = app.backend.now()
  const records = makeHistory({ now, days: 10, medicines, memories: 3, messagesADay: 2 })
  if (medicines > 0) Object.assign(records.Medicine[0], { pillCount: 6, notes: 'With food.' })
  records.Coordinator.push({
    ...ANA,
    id: randomUUID(),
    alertFalls: true,
    alertCheckins: true,
    alertMissedDoses: false,
    alertSilence: false,
    linkedAccountId: null,
    linkEnded: false,
  })
  await app.reopen()
  await restoreExport(app.page, writeExport(records, now))
  await app.text('Good morning, Rose').waitFor()
}
