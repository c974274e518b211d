import { updateProfile } from '@/db/profiles'
import { unconfirmedDoses } from '@/lib/care/dose-outlook'
import { answerDoses, undoChanges } from '@/lib/care/medicines/answer'
import { editMedicine, removeMedicine, setMedicineActive } from '@/lib/care/medicines/edit'
import { after, HOUR } from '@/lib/rules/local-time'
import { compliance } from '@/lib/rules/medicines/dose-status'
import { describe, expect, test } from 'vitest'
import { medicineDetails } from '../helpers/medicines'
import { startPhone } from './phone'

describe('a dose', () => {
  test('is asked for at 0, 10, 20 and 40 minutes, and missed at 60', async () => {
    const phone = await startPhone()
    const { id } = await phone.add()
    const keys: string[] = []
    for (const time of ['07:59', '08:00', '08:09', '08:10', '08:20', '08:39', '08:40', '08:59'])
      keys.push((await phone.goTo(`01-04 ${time}`))[0]?.key)
    expect(keys.map((key) => [...new Set(keys)].indexOf(key))).toEqual([0, 1, 1, 2, 3, 3, 4, 4])
    expect(compliance(await phone.events(), id, phone.world.now)).toBeNull()

    expect(await phone.goTo('01-04 09:00')).toEqual([])
    expect(await phone.history()).toEqual(['01-04 08:00 missed'])
    expect(compliance(await phone.events(), id, phone.world.now)).toBe(0)
  })

  test('counts towards compliance for seven days', async () => {
    const phone = await startPhone()
    const { id } = await phone.add()
    await phone.goTo('01-04 08:00')
    await phone.answer('taken')
    await phone.goTo('01-05 08:00')
    await phone.answer('skip')
    await phone.goTo('01-07 08:30')
    expect(compliance(await phone.events(), id, phone.world.now)).toBe(33)
    await phone.goTo('01-11 09:00')
    expect(compliance(await phone.events(), id, phone.world.now)).toBe(0)
  })

  test('snoozes three times, and is missed ten minutes after the last snooze ends', async () => {
    const phone = await startPhone()
    await phone.add()
    for (const time of ['08:35', '08:45', '08:55']) {
      await phone.goTo(`01-04 ${time}`)
      expect(await phone.answer('snooze')).toHaveLength(1)
    }
    expect(phone.ringTimes(0.5)).toEqual(['01-04 09:05'])
    expect(await phone.goTo('01-04 09:04')).toEqual([])
    expect((await phone.goTo('01-04 09:14'))[0].say).toContain('taken or skip')
    expect(await phone.answer('snooze')).toEqual([])
    await phone.goTo('01-04 09:15')
    expect(await phone.history()).toEqual(['01-04 08:00 missed'])
  })

  test("of Monday 23:45, confirmed at 00:10, is Monday's, and Tuesday's still fires", async () => {
    const phone = await startPhone()
    await phone.add({ times: ['23:45'] })
    await phone.goTo('01-05 00:10')
    await phone.answer('taken')
    expect(await phone.history()).toEqual(['01-04 23:45 taken', '01-05 23:45 pending'])
    expect(phone.ringTimes(1)[0]).toBe('01-05 23:45')
    expect(await phone.goTo('01-05 23:45')).toHaveLength(1)
  })

  test('is missed, and never offered late, through ten days with the app closed', async () => {
    const phone = await startPhone()
    await phone.add({ times: ['08:00', '20:00'] })
    expect(phone.firstRings(10)).toHaveLength(20)
    phone.world.now = phone.instant('01-14 07:00')
    expect(await phone.restart()).toEqual([])
    const statuses = (await phone.events()).map(({ status }) => status)
    expect(statuses).toEqual([...Array(20).fill('missed'), 'pending', 'pending'])
  })

  test('can be corrected for 24 hours after it was missed', async () => {
    const phone = await startPhone()
    await phone.add({ times: ['08:00', '08:30'], endDate: '2027-01-04' })
    await phone.goTo('01-05 09:10')
    await answerDoses(phone.care, await phone.events(), 'taken')
    expect(await phone.history()).toEqual(['01-04 08:00 missed', '01-04 08:30 taken'])
  })

  test('takes only the first of two answers given at once, and one pill', async () => {
    const phone = await startPhone()
    const medicine = await phone.add({ pillCount: 30 })
    await phone.goTo('01-04 08:00')
    const shown = await phone.events()
    await Promise.all(
      (['taken', 'taken', 'skip'] as const).map((answer) => answerDoses(phone.care, shown, answer))
    )
    expect(await phone.history()).toEqual(['01-04 08:00 taken'])
    expect((await phone.medicine(medicine)).pillCount).toBe(29)
  })

  test('is not created before its medicine was saved, or before setup ended', async () => {
    const phone = await startPhone('01-04 07:00', { setupFinishedAt: null })
    await phone.add({ times: ['08:00', '20:00'] })
    await phone.goTo('01-06 08:30')
    await updateProfile(phone.care.db, { setupFinishedAt: phone.world.now })
    await phone.add({ name: 'Aspirin', times: ['08:15', '12:00'] })
    expect(await phone.history()).toEqual(['01-06 12:00 pending', '01-06 20:00 pending'])
  })

  test('keeps its key in the outlook once it is stored, and leaves it when answered', async () => {
    const phone = await startPhone()
    await phone.add()
    const outlook = () =>
      unconfirmedDoses(phone.care, phone.instant('01-04 00:00'), phone.instant('01-06 08:00'))
    const [monday, , wednesday] = await outlook()
    expect(phone.local(wednesday.missedAt)).toBe('01-06 09:00')
    await phone.goTo('01-05 08:00')
    await phone.answer('skip')
    await phone.goTo('01-06 07:00')
    expect(await outlook()).toEqual([monday, wednesday])
  })
})

describe('the clock', () => {
  test('skipping an hour gives one event, at the next valid minute', async () => {
    const phone = await startPhone('03-13 12:00')
    await phone.add({ times: ['02:30'] })
    expect(phone.firstRings(2)).toEqual(['03-14 03:00', '03-15 02:30'])
    await phone.goTo('03-14 03:00')
    await phone.answer('taken')
    expect(await phone.history()).toEqual(['03-14 02:30 taken'])
  })

  test('repeating an hour gives one event, with no repeating trigger on that night', async () => {
    const phone = await startPhone('11-06 12:00')
    await phone.add({ times: ['01:30'] })
    await phone.goTo('11-07 01:30')
    await phone.answer('taken')
    const ids = [...phone.scheduler.held.keys()]
    expect(ids.filter((id) => /^dose:(daily|0):/.test(id))).toEqual([])
    expect(await phone.goTo(after(phone.world.now, HOUR))).toEqual([])
    expect(phone.local(phone.world.now)).toBe('11-07 01:30')
    expect(await phone.history()).toEqual(['11-07 01:30 taken'])
  })

  test('of another zone moves the doses to come, and offers none twice', async () => {
    const phone = await startPhone()
    await phone.add({ times: ['08:00', '20:00'] })
    await phone.goTo('01-04 08:00')
    await phone.answer('taken')
    phone.flyTo('America/Los_Angeles')
    await phone.tick()
    expect(phone.firstRings(1)).toEqual(['01-04 20:00'])
    expect(await phone.goTo('01-04 08:00')).toEqual([])
    expect(await phone.goTo('01-04 20:00')).toHaveLength(1)
  })

  test('of another zone is followed even if the app was closed on the way', async () => {
    const phone = await startPhone()
    await phone.add({ times: ['20:00'] })
    phone.flyTo('America/Los_Angeles')
    expect(await phone.goTo('01-04 20:00')).toHaveLength(1)
  })

  test('run ahead and put right loses no dose', async () => {
    const phone = await startPhone()
    await phone.add()
    await phone.goTo('02-04 12:00')
    await phone.goTo('01-04 07:30')
    expect(phone.firstRings(2)).toEqual(['01-04 08:00', '01-05 08:00'])
    expect(await phone.goTo('01-20 08:00')).toHaveLength(1)
  })
})

describe('an edit', () => {
  test('from 08:00 to 20:00 moves an unanswered dose and all its notifications', async () => {
    const phone = await startPhone()
    await phone.edit(await phone.add(), { times: ['20:00'] })
    expect(await phone.history()).toEqual(['01-04 20:00 pending'])
    expect(phone.ringTimes(30).filter((time) => !time.includes(' 20:'))).toEqual([])
  })

  test.each([
    [['08:00'], [['20:00']], []],
    [['08:00'], [['08:00', '20:00'], ['20:00'], ['08:00', '20:00']], []],
    [['08:00', '20:00'], [['10:00', '21:00']], ['01-04 21:00']],
    [['08:00', '20:00'], [['08:00'], ['08:00', '20:00']], ['01-04 20:00']],
  ])('of %j to %j, with 08:00 taken, leaves %j today', async (times, edits, left) => {
    const phone = await startPhone()
    const medicine = await phone.add({ times })
    await phone.goTo('01-04 08:05')
    await phone.answer('taken')
    for (const edited of edits) await phone.edit(medicine, { times: edited })
    const tomorrow = edits[edits.length - 1].map((time) => `01-05 ${time}`)
    expect(phone.firstRings(1.6)).toEqual([...left, ...tomorrow])
    expect(await phone.history()).toEqual([
      '01-04 08:00 taken',
      ...left.map((at) => `${at} pending`),
    ])
  })

  test.each(['paused', 'ended', 'deleted'])('leaves no notification once %s', async (how) => {
    const phone = await startPhone()
    const medicine = await phone.add({ times: ['08:00', '20:00'] })
    await phone.goTo('01-04 08:00')
    await phone.answer('snooze')
    if (how === 'paused') await setMedicineActive(phone.care, medicine.id, false)
    if (how === 'ended') await phone.edit(medicine, { endDate: '2027-01-03' })
    if (how === 'deleted') await removeMedicine(phone.care, medicine.id)
    await phone.tick()
    expect(await phone.scheduler.pending()).toEqual([])
    expect(await phone.goTo('01-06 20:00')).toEqual([])
    expect(await phone.history()).toEqual([])
  })

  test('that resumes a medicine misses nothing for the pause', async () => {
    const phone = await startPhone()
    const { id } = await phone.add({ times: ['08:00', '20:00'] })
    await setMedicineActive(phone.care, id, false)
    phone.world.now = phone.instant('01-09 12:00')
    await setMedicineActive(phone.care, id, true)
    expect(await phone.history()).toEqual(['01-09 20:00 pending'])
  })

  test('keeps the old dose in history, and a count lowered while the form was open', async () => {
    const phone = await startPhone()
    const details = { times: ['08:00', '20:00'], pillCount: 30 }
    const shown = await phone.add(details)
    await phone.goTo('01-04 08:00')
    await phone.answer('taken')
    await editMedicine(phone.care, shown, medicineDetails({ ...details, dose: '1 g' }))
    expect((await phone.events()).map(({ amount }) => amount)).toEqual(['500 mg', '1 g'])
    expect((await phone.medicine(shown)).pillCount).toBe(29)
  })

  test('is not reversed by an undo: a paused medicine stays silent', async () => {
    const phone = await startPhone()
    const { id } = await phone.add()
    await phone.goTo('01-04 08:00')
    const changes = await phone.answer('taken')
    await setMedicineActive(phone.care, id, false)
    await undoChanges(phone.care, changes)
    expect(await phone.tick()).toEqual([])
    expect(await phone.scheduler.pending()).toEqual([])
  })
})
