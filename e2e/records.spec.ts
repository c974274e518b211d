import { readFile } from 'node:fs/promises'
import { makeHistory, writeExport } from './support/history'
import type { App } from './support/app'
import { addAppointment } from './support/appointments'
import { checkIn } from './support/check-in'
import { fillCoordinator } from './support/coordinator'
import { addMedicine } from './support/medicines'
import { restoreExport } from './support/restore'
import { expect, test } from './support/test'

function setUpFully(app: App) {
  return app.setUp({
    medicines: () => addMedicine(app, { name: 'Zorbitol' }),
    coordinator: fillCoordinator,
    checkIn: () => app.page.getByRole('switch', { name: 'Share my trends' }).click(),
  })
}

/** The keys of local storage, and the text of every file that the browser keeps for the app. */
function storage(app: App) {
  return app.page.evaluate(async () => {
    const folders = [await navigator.storage.getDirectory()]
    let files = ''
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry)
        else files += await (await entry.getFile()).text()
      }
    }
    return {
      keys: Object.keys(localStorage),
      words: [...new Set(files.match(/Zorbitol|Alder|Dentist|marigold/g))].sort(),
    }
  })
}

// Limits by network address and phone number belong to no client, and run out within the hour.
async function serverTables({ backend }: App) {
  await backend.settle()
  return Object.keys(await backend.dump()).filter(
    (table) => table !== 'rate_limits' && !table.endsWith('_jobs')
  )
}

test('Delete everything returns to Welcome, and leaves nothing anywhere @check-11', async ({
  app,
  backend,
}) => {
  await setUpFully(app)
  await app.type('remember that the key is under the marigold')
  await addAppointment(app, { Title: 'Dentist', Date: '2027-01-10', Time: '14:00' })
  await app.tap('Back')
  await checkIn(app, { pain: 8, mood: 3 })
  await expect.poll(() => backend.gateway.texts('checkin')).toHaveLength(1)
  await app.reopen('/settings')
  await app.tap('Delete everything')
  await expect(async () => expect((await storage(app)).words).toHaveLength(4)).toPass()

  await app.tap('Yes, delete everything')
  await expect(app.button('Start setup')).toBeVisible()
  await expect.poll(() => backend.gateway.texts('monitoring_ended')).toHaveLength(1)
  expect(await serverTables(app)).toEqual([])
  expect(await backend.pendingJobs()).toEqual([])
  await expect.poll(() => storage(app)).toEqual({ keys: [], words: [] })

  const spoken = app.spoken()
  await app.jumpTo('2027-01-09T14:01:00-05:00')
  await app.setUp()
  expect(app.spoken()).toBe(spoken)
  expect(backend.gateway.texts()).toHaveLength(2)
  for (const [area, empty] of [
    ['Medicines', /No medicines/],
    ['Appointments', /No appointments/],
    ['Memory', /Nothing/],
    ['Check-ins', /How is your pain/],
  ] as const) {
    await app.tap(area)
    await expect(app.text(empty)).toBeVisible()
    await app.tap('Back')
  }
})

test('done offline, it warns, and clears the server once the network returns @check-11', async ({
  app,
  backend,
  context,
}) => {
  await setUpFully(app)
  await expect.poll(() => serverTables(app)).toContain('coordinators')
  await app.tap('Settings')
  await expect(app.button('Delete everything')).toBeVisible()
  await context.setOffline(true)
  await app.tap('Delete everything')
  await expect(app.text('may still get an alert')).toBeVisible()
  await app.tap('Yes, delete everything')
  await expect(app.text('Deleting is not finished')).toBeVisible()
  expect(await storage(app)).toEqual({
    keys: [expect.stringContaining('secret.erase-')],
    words: [],
  })

  await app.close()
  await context.setOffline(false)
  await app.reopen()
  await expect.poll(() => backend.gateway.texts('monitoring_ended')).toHaveLength(1)
  expect(await serverTables(app)).toEqual([])
  await expect(app.button('Start setup')).toBeVisible()
  await expect.poll(() => storage(app)).toEqual({ keys: [], words: [] })
})

test('an export restores after a wipe, reminders and all, and a damaged one is refused', async ({
  app,
  page,
}) => {
  await setUpFully(app)
  await addAppointment(app, { Title: 'Dentist', Date: '2027-01-07', Time: '09:30' })
  await app.reopen('/settings')
  const download = page.waitForEvent('download')
  await app.tap('Export my data')
  const zip = await readFile(await (await download).path())
  await app.tap('Delete everything')
  await app.tap('Yes, delete everything')

  await restoreExport(page, zip.subarray(0, 400))
  await expect(app.text('This file is damaged')).toBeVisible()
  await restoreExport(page, zip)
  await expect(app.text('Good morning, Rose')).toBeVisible()
  await app.jumpTo('2027-01-07T07:30:01-05:00')
  await app.hears('A reminder: Dentist')
  await app.jumpTo('2027-01-07T08:00:01-05:00')
  await expect(page.getByRole('alertdialog')).toContainText('Zorbitol')
})

test("the doctor's summary of twenty medicines fits one page, and names stay text", async ({
  app,
  page,
  context,
  startAt,
}) => {
  const now = new Date(startAt)
  const records = makeHistory({ now, days: 40, medicines: 20 })
  records.Medicine[1].name = '<img src=x> & co'
  await page.goto('/')
  await restoreExport(page, writeExport(records, now))
  await app.tap('Settings')
  await app.tap('Summary for the doctor')
  const download = page.waitForEvent('download')
  await app.tap('Share')

  const sheet = await context.newPage()
  await sheet.setContent(await readFile(await (await download).path(), 'utf8'))
  // Five of its sixty doses were not confirmed.
  await expect(sheet.getByRole('row', { name: 'Metformin' })).toContainText('92%')
  await expect(sheet.getByText('<img src=x> & co')).toBeVisible()
  await expect(sheet.locator('svg circle')).toHaveCount(58)
  expect((await sheet.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
})
