import { alertState, incidents } from '@/db/schema/alerts'
import { alarmTimes } from '@/lib/care/alerts/alarm-times'
import { comeBack, goAway } from '@/lib/care/alerts/away'
import { reportFall } from '@/lib/care/alerts/falls'
import { askForHelp, declareAllWell } from '@/lib/care/alerts/help'
import { notePresence } from '@/lib/care/alerts/presence'
import { answerDoses } from '@/lib/care/medicines/answer'
import { removeMedicine } from '@/lib/care/medicines/edit'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { DAY, HOUR, MINUTE } from '@/lib/rules/local-time'
import { startPhone, type Phone } from '@/test/helpers/alert-phone'
import { addTestMedicine } from '@/test/helpers/medicines'
import { describe, expect, test } from 'vitest'

async function withDoses(...coordinators: Parameters<typeof startPhone>) {
  const phone = await startPhone(...coordinators)
  await addTestMedicine(phone.care, { times: ['08:00', '10:00', '12:00'] })
  await phone.pass(0)
  return phone
}

async function takeDueDose({ care }: Phone) {
  const { doses } = await readRegimen(care)
  await answerDoses(
    care,
    doses.filter(({ status, scheduledAt }) => status === 'pending' && scheduledAt <= care.now()),
    'taken'
  )
}

describe('missed doses', () => {
  test('alert at the third, then at most once in 24 hours, and name no medicine', async () => {
    const phone = await withDoses()
    await phone.sleep(6 * HOUR - MINUTE)
    expect(phone.server.texts()).toEqual([])
    await phone.pass(MINUTE)
    expect(phone.server.texts()).toMatchObject([{ details: { count: 3, oneRound: false } }])

    for (let hour = 1; hour < 24; hour++) await phone.sleep(HOUR)
    expect(phone.server.texts()).toHaveLength(1)
    await phone.sleep(HOUR)
    expect(phone.server.texts()).toHaveLength(2)
    expect(JSON.stringify(phone.server.requests)).not.toContain('Metformin')
  })

  test('alert nobody who has not opted in', async () => {
    const phone = await withDoses([{ alertMissedDoses: false }])
    await phone.sleep(7 * HOUR)
    expect(JSON.stringify(phone.server.requests)).not.toContain('missed_doses')
  })

  test.each([7 * HOUR, 3 * DAY, 20 * DAY])(
    'alert once for a phone that is dead for %i ms',
    async (ms) => {
      const phone = await withDoses()
      phone.kill()
      await phone.sleep(ms)
      expect(phone.server.texts()).toMatchObject([{ kind: 'missed_doses', fromHold: true }])
      await phone.open()
      await phone.pass(2 * MINUTE)
      expect(phone.server.texts()).toMatchObject([{ cleared: false }])
    }
  )

  test('are withdrawn when the third is taken', async () => {
    const phone = await withDoses()
    await phone.sleep(5.5 * HOUR)
    await takeDueDose(phone)
    await phone.pass(0)
    phone.kill()
    await phone.sleep(12 * HOUR)
    expect(phone.server.texts()).toEqual([])
  })

  test('taken offline warn the client, get an all-clear, and do not hide the next alert', async () => {
    const phone = await withDoses()
    phone.server.fault = 'offline'
    await phone.sleep(5.5 * HOUR)
    expect(phone.said()).toBe('')
    await takeDueDose(phone)
    await phone.pass(0)
    expect(phone.said()).toContain('Ana may get an alert about unconfirmed doses today at 1:00 PM.')

    await phone.sleep(2 * HOUR)
    await phone.reconnect()
    expect(phone.server.texts()).toMatchObject([{ fromHold: true, cleared: true }])
    await phone.sleep(19 * HOUR)
    expect(phone.server.texts()).toMatchObject([{}, { cleared: false }])
  })

  test('keep to one a day when an old false alarm comes to light with a real one', async () => {
    const phone = await withDoses()
    phone.server.fault = 'offline'
    for (const hours of [1, 2, 2]) {
      await phone.sleep(hours * HOUR)
      await takeDueDose(phone)
    }
    await phone.sleep(26 * HOUR)
    await phone.reconnect()
    await phone.sleep(20 * HOUR)
    expect(phone.server.texts()).toMatchObject([{ cleared: true }, { cleared: false }])
  })
})

describe('silence', () => {
  test('alerts three hours after check-in time, from the day after setup, until a touch', async () => {
    const phone = await startPhone([{ alertSilence: true }])
    await phone.sleep(29 * HOUR - MINUTE)
    expect(phone.server.texts()).toEqual([])
    await phone.pass(2 * MINUTE)
    expect(phone.server.texts()).toMatchObject([{ id: 'silence:2027-01-08', cleared: false }])
    await notePresence(phone.care)
    await phone.pass(0)
    expect(phone.server.texts()).toMatchObject([{ cleared: true }])
  })

  test('is put off by a touch, and alerts once for a phone that is dead for days', async () => {
    const phone = await startPhone([{ alertSilence: true }])
    await phone.sleep(DAY)
    await notePresence(phone.care)
    await phone.pass(0)
    phone.kill()
    await phone.sleep(4 * DAY)
    await phone.open()
    await phone.pass(MINUTE)
    expect(phone.server.texts()).toMatchObject([{ id: 'silence:2027-01-09', fromHold: true }])
  })
})

describe('being away', () => {
  test('pauses both kinds until the day of return', async () => {
    const phone = await withDoses([{ alertSilence: true }])
    await goAway(phone.care, '2027-01-10')
    await phone.sleep(3 * DAY + 4.5 * HOUR)
    expect(phone.server.texts()).toEqual([])
    await phone.sleep(2 * HOUR)
    expect(
      phone.server
        .texts()
        .map(({ kind }) => kind)
        .sort()
    ).toEqual(['missed_doses', 'silence'])
  })

  test('ended early does not count the doses missed meanwhile', async () => {
    const phone = await withDoses([{ alertSilence: true }])
    await goAway(phone.care, '2027-02-01')
    await phone.sleep(2 * DAY)
    await comeBack(phone.care)
    await phone.sleep(5.5 * HOUR)
    expect(phone.server.texts()).toEqual([])
    await phone.sleep(HOUR)
    expect(phone.server.texts()).toMatchObject([{ kind: 'missed_doses' }])
  })
})

test('records restored without the outbox send nothing and sound no alarm', async () => {
  const phone = await startPhone([{ alertSilence: true }])
  phone.server.fault = 'offline'
  await addTestMedicine(phone.care, { times: ['08:00', '10:00', '12:00'] })
  await reportFall(phone.care, 0.9)
  await phone.sleep(31 * HOUR)
  expect(await phone.isAlarming()).toBe(true)

  await phone.care.db.atomically(async (tx) => {
    await tx.delete(incidents)
    await tx.delete(alertState)
  })
  phone.server.forget()
  phone.server.fault = 'none'
  await phone.open()
  await phone.sleep(HOUR)
  expect(phone.server.device().coordinators).toHaveLength(1)
  expect(phone.server.texts()).toEqual([])
  expect(await phone.isAlarming()).toBe(false)
  expect(await alarmTimes(phone.care)).toEqual([])
})

test('a silence alert that a wrong date set off does not use up the real one', async () => {
  const phone = await startPhone([{ alertSilence: true }])
  phone.clockErrorMs = 3 * DAY
  await phone.sleep(MINUTE)
  phone.clockErrorMs = 0
  await notePresence(phone.care)
  await phone.sleep(MINUTE)
  expect(phone.server.texts()).toMatchObject([{ kind: 'silence', cleared: true }])

  await phone.sleep(DAY + 6 * HOUR)
  await phone.sleep(HOUR)
  expect(phone.server.texts('silence')).toMatchObject([{ cleared: true }, { cleared: false }])
})

describe('a server that loses its database is given again', () => {
  test('a fall alert that nobody has answered', async () => {
    const phone = await startPhone()
    await reportFall(phone.care, 0.9)
    await phone.pass(MINUTE)
    phone.server.forget()
    await phone.pass(MINUTE)
    expect(phone.server.device().raised).toMatchObject([{ kind: 'fall', texted: true }])
  })

  test('an alert that its gateway had refused for ten minutes', async () => {
    const phone = await startPhone()
    phone.server.gatewayFails = true
    await reportFall(phone.care, 0.9)
    await phone.pass(MINUTE)
    await phone.sleep(11 * MINUTE)
    expect(await phone.isAlarming()).toBe(true)
    phone.server.forget()
    phone.server.gatewayFails = false
    await phone.pass(MINUTE)
    expect(phone.server.texts()).toMatchObject([{ kind: 'fall' }])
    expect(await phone.isAlarming()).toBe(false)
  })
})

test('an old alert whose post arrives after its all-clear is still taken back', async () => {
  const phone = await startPhone()
  phone.server.fault = 'offline'
  const { id } = await askForHelp(phone.care)
  await phone.sleep(30 * MINUTE)
  phone.server.fault = (route) => (route === 'POST /alerts' ? 'slow' : 'none')
  await phone.sleep(MINUTE)
  await declareAllWell(phone.care, id)
  await phone.pass(2 * MINUTE)
  expect(phone.server.texts()).toMatchObject([{ kind: 'help', cleared: true }])
})

test.each([
  ['none', []],
  ['offline', [{ kind: 'missed_doses', cleared: true }]],
] as const)('a deleted medicine leaves no alert standing (fault: %s)', async (fault, texts) => {
  const phone = await withDoses()
  phone.server.fault = fault
  await removeMedicine(phone.care, (await readRegimen(phone.care)).medicines[0].id)
  await phone.sleep(7 * HOUR)
  await phone.reconnect()
  await phone.pass(MINUTE)
  expect(phone.server.texts()).toMatchObject(texts)
})

test('a change of zone neither repeats a silence alert nor ends those that follow', async () => {
  const phone = await startPhone([{ alertSilence: true }])
  await phone.sleep(DAY + 6 * HOUR)
  phone.care.region = () => ({ zone: 'America/Los_Angeles', locale: 'en-US', country: 'US' })
  await phone.sleep(HOUR)
  await phone.sleep(3 * HOUR)
  expect(phone.server.texts()).toHaveLength(1)
  await phone.sleep(DAY)
  expect(phone.server.texts()).toHaveLength(2)
})
