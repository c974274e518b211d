import { listIncidents } from '@/db/incidents'
import { reportFall } from '@/lib/care/alerts/falls'
import { askForHelp, cancelAlert } from '@/lib/care/alerts/help'
import { raiseCheckInAlert } from '@/lib/care/alerts/raise'
import { DAY, HOUR, MINUTE, SECOND } from '@/lib/rules/local-time'
import { startPhone, type Phone } from '@/test/helpers/alert-phone'
import { FAULTS } from '@/test/helpers/alert-server'
import { addTestMedicine } from '@/test/helpers/medicines'
import fc from 'fast-check'
import { expect, test } from 'vitest'

type Step = { toString(): string; run(phone: Phone): unknown }
const step = (name: string, run: Step['run']): Step => ({ toString: () => name, run })
const whileOpen = (name: string, run: Step['run']) =>
  step(name, (phone) => phone.isOpen() && run(phone))

const mishaps = (clockJumps: number[]) =>
  fc.oneof(
    fc.constantFrom(
      step('kill', (phone) => phone.kill()),
      step('open', (phone) => phone.open()),
      step('reconnect', (phone) => phone.reconnect())
    ),
    fc.constantFrom(...FAULTS).map((fault) => step(fault, ({ server }) => (server.fault = fault))),
    fc
      .constantFrom(0, 4, 11, 31)
      .map((seconds) => step(`pass ${seconds} s`, (phone) => phone.pass(seconds * SECOND))),
    fc
      .constantFrom(1, 11, 90)
      .map((minutes) => step(`sleep ${minutes} min`, (phone) => phone.sleep(minutes * MINUTE))),
    fc
      .constantFrom(...clockJumps)
      .map((ms) => step(`clock ${ms}`, (phone) => (phone.clockErrorMs += ms)))
  )

async function recover(phone: Phone) {
  phone.server.fault = 'none'
  if (!phone.isOpen()) await phone.open()
  await phone.pass(100 * SECOND)
}

test('whatever befalls the phone, each alert goes once or is taken back, and is never called sent early', async () => {
  let cancelled: string[] = []
  const actions = fc.constantFrom(
    whileOpen('fall', ({ care }) => reportFall(care, 0.9)),
    whileOpen('help', ({ care }) => askForHelp(care)),
    whileOpen('check-in', ({ care }) =>
      care.db.atomically((tx) => raiseCheckInAlert(care, tx, ['mood']))
    ),
    whileOpen('cancel', async ({ care }) => {
      const latest = (await listIncidents(care.db)).find(({ kind }) => kind !== 'checkin')
      if (!latest) return
      cancelled.push(latest.id)
      await cancelAlert(care, latest.id)
    })
  )
  const steps = fc.array(
    fc.oneof(
      { arbitrary: actions, weight: 2 },
      { arbitrary: mishaps([-2 * DAY, -HOUR, -20 * SECOND, HOUR, 2 * DAY]), weight: 3 }
    ),
    { minLength: 8, maxLength: 16 }
  )

  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const phone = await startPhone()
      cancelled = []
      for (const { run } of script) {
        await run(phone)
        for (const { key, say } of phone.announced.splice(0)) {
          if (String(say).includes('has been sent'))
            expect(phone.server.texts().map(({ id }) => `alert:${id}`)).toContain(key)
        }
      }
      await recover(phone)

      const meant = (await listIncidents(phone.care.db)).filter(({ id }) => !cancelled.includes(id))
      const standing = phone.server.texts().filter(({ cleared }) => !cleared)
      expect(standing.map(({ id }) => id).sort()).toEqual(meant.map(({ id }) => id).sort())
      expect(meant.filter(({ status }) => status !== 'sent')).toEqual([])
      expect(phone.server.device().held.size).toBe(0)
      expect(await phone.isAlarming()).toBe(false)
    }),
    { seed: 4, numRuns: 30 }
  )
})

test('whatever befalls the phone, three missed doses give exactly one alert that day', async () => {
  const steps = fc.array(mishaps([-20 * MINUTE, 20 * MINUTE]), { minLength: 6, maxLength: 12 })
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...FAULTS), steps, async (fault, script) => {
      const phone = await startPhone()
      phone.server.fault = fault
      await addTestMedicine(phone.care, { times: ['07:10', '07:20', '07:30'] })
      for (const { run } of script) await run(phone)
      await phone.sleep(6 * HOUR)
      await recover(phone)
      expect(phone.server.texts()).toMatchObject([{ kind: 'missed_doses', cleared: false }])
    }),
    { seed: 4, numRuns: 20 }
  )
})
