import { putCheckIn } from '@/db/check-ins'
import { updateProfile } from '@/db/profiles'
import { listScheduledReminders } from '@/db/reminders'
import { removeAppointment, saveAppointment } from '@/lib/care/appointments'
import { answerDoses } from '@/lib/care/medicines/answer'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { after, MINUTE } from '@/lib/rules/local-time'
import { planNotifications } from '@/lib/rules/notifications/plan'
import { describe, expect, test, vi } from 'vitest'
import { addTestMedicine } from '../helpers/medicines'
import { startPhone, type Phone } from './phone'

describe('the plan', () => {
  test('gives a round of nine one repeating trigger, and names no medicine', async () => {
    const phone = await startPhone()
    for (let n = 1; n <= 9; n++) await phone.add({ name: `Secretol ${n}`, nickname: 'secret' })
    await phone.add({ times: ['09:00'], schedule: { kind: 'weekdays', weekdays: [0] } })
    expect(repeating(phone)).toEqual(['dose:0:09:00', 'dose:daily:08:00'])
    expect(phone.ringTimes(1)).toEqual(
      ['08:00', '08:10', '08:20', '08:40'].map((at) => `01-04 ${at}`)
    )
    expect(phone.firstRings(364)).toHaveLength(364 + 52)
    expect(JSON.stringify(await phone.scheduler.pending())).not.toMatch(/secret|metformin|mg/i)
  })

  test('keeps quiet for a dose taken early, and still rings on every later day', async () => {
    const phone = await startPhone()
    await phone.add()
    await answerDoses(phone.care, await phone.events(), 'taken')
    await phone.tick()
    expect(phone.ringTimes(1)).toEqual([])
    expect(phone.firstRings(60)).toHaveLength(59)
    await phone.goTo('01-04 08:01')
    expect(repeating(phone)).toEqual(['dose:daily:08:00'])
  })

  test('rings for a course only from its first day to its last', async () => {
    const phone = await startPhone()
    await phone.add({ startDate: '2027-01-06', endDate: '2027-01-08' })
    expect(phone.firstRings(60)).toEqual(['01-06 08:00', '01-07 08:00', '01-08 08:00'])
    expect(JSON.stringify(await phone.scheduler.pending())).not.toContain('Please open')
  })

  test('reaches an injection that is months away', async () => {
    const phone = await startPhone('01-04 12:00')
    await phone.add({ startDate: '2027-01-04', schedule: { kind: 'interval', everyDays: 90 } })
    expect(phone.firstRings(200)).toEqual(['04-04 08:00', '07-03 08:00'])
  })

  test('asks for the app to be opened in the last dated one', async () => {
    const phone = await startPhone()
    await phone.add({ startDate: '2027-01-04', schedule: { kind: 'interval', everyDays: 2 } })
    const asks = phone.ringsWithin(365).map(({ body }) => body.includes('Please open Clementine'))
    expect(asks).toEqual([...Array(59).fill(false), true])
  })

  test('has room for an alarm beside 120 dose times a day', async () => {
    const { care, world } = await startPhone()
    for (let minute = 10; minute < 30; minute++)
      await addTestMedicine(care, {
        times: [10, 12, 14, 16, 18, 20].map((hour) => `${hour}:${minute}`),
      })
    const alarms = [{ id: 'fall', at: after(world.now, 10 * MINUTE) }]
    const records = { regimen: await readRegimen(care), reminders: [], checkIn: null, alarms }
    const plan = planNotifications(records, world.now, world.region)
    expect(plan).toHaveLength(60)
    expect(plan[0]).toMatchObject({ kind: 'alarm', trigger: { at: +alarms[0].at } })
  })

  test('holds appointment reminders under their own ids', async () => {
    const phone = await startPhone()
    const startAt = phone.instant('01-07 14:00')
    await saveAppointment(phone.care, {
      id: 'a',
      title: 'Warfarin clinic',
      startAt,
      location: null,
      notes: null,
    })
    await phone.tick()
    const stored = await listScheduledReminders(phone.care.db)
    expect(phone.ringsWithin(9).map(({ id }) => id)).toEqual(
      stored.map((row) => row.reminder.notificationId)
    )
    expect(phone.ringTimes(9)).toEqual(['01-06 14:00', '01-07 12:00', '01-07 13:30'])
    expect(phone.ringsWithin(9)[0].body).toBe('It is tomorrow at 2:00 PM.')
    await removeAppointment(phone.care, 'a')
    await phone.tick()
    expect(await phone.scheduler.pending()).toEqual([])
  })

  test('calls for a check-in only while it is proactive and not yet done', async () => {
    const phone = await startPhone('01-04 07:00', { proactive: true })
    await phone.tick()
    expect(repeating(phone)).toEqual(['check-in:daily:09:00'])
    await putCheckIn(phone.care.db, {
      id: 'c',
      date: '2027-01-04',
      pain: 1,
      mood: 4,
      note: null,
      alerted: false,
      alertedFor: [],
    })
    await phone.tick()
    expect(phone.ringTimes(2)).toEqual(['01-05 09:00'])
    await updateProfile(phone.care.db, { proactive: false })
    await phone.tick()
    expect(await phone.scheduler.pending()).toEqual([])
  })
})

describe('the reconciler', () => {
  test('schedules nothing while nothing changes, and everything again at launch', async () => {
    const phone = await startPhone()
    await phone.add()
    const { log } = phone.scheduler
    log.scheduled = 0
    await phone.goTo('01-04 07:30')
    expect(log.scheduled).toBe(0)
    await phone.restart()
    expect(log.scheduled).toBe(60)
  })

  test('goes on past a refusal, and tries that one again', async () => {
    const phone = await startPhone()
    vi.spyOn(phone.scheduler, 'schedule').mockRejectedValueOnce(new Error('refused'))
    await expect(phone.add()).rejects.toThrow('refused')
    expect(phone.scheduler.held.size).toBe(59)
    await phone.tick()
    expect(phone.scheduler.held.size).toBe(60)
  })

  test('lets an overdue notification ring while the app is out of view', async () => {
    const phone = await startPhone()
    await phone.add({ endDate: '2027-01-04' })
    const inFront = vi.spyOn(phone.care.adapters.device, 'isForeground').mockReturnValue(false)
    phone.world.now = phone.instant('01-04 08:01')
    await phone.tick()
    expect(phone.scheduler.held.size).toBe(4)
    inFront.mockReturnValue(true)
    phone.scheduler.log.dismissed = []
    await phone.answer('taken')
    expect(phone.scheduler.held.size).toBe(0)
    expect(phone.scheduler.log.dismissed).toEqual(['dose'])
  })

  test('still prompts without permission, and schedules once it is given', async () => {
    const phone = await startPhone()
    const check = vi.spyOn(phone.care.adapters.permissions, 'check').mockResolvedValue('blocked')
    await phone.add()
    expect(await phone.goTo('01-04 08:00')).toHaveLength(1)
    expect(phone.scheduler.held.size).toBe(0)
    check.mockResolvedValue('granted')
    await phone.tick()
    expect(phone.ringTimes(1)[0]).toBe('01-04 08:10')
  })
})

function repeating(phone: Phone) {
  return [...phone.scheduler.held.values()]
    .filter(({ trigger }) => trigger.type === 'repeating')
    .map(({ id }) => id)
    .sort()
}
