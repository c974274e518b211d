import type { Records } from '../mobile/db/archive'
import { ANA, fillCoordinator } from './support/coordinator'
import { exportJson } from './support/export'
import { test } from './support/test'
import { diary, expect, instant, wallClock } from './week/diary'
import { APPOINTMENT_REMINDERS, DOSES, REMINDERS, TEXTS } from './week/expected'
import { addNineMedicines } from './week/medicines'

test.use({ startAt: instant('Wed 07:00').toISOString() })

test(
  'seven days with nine medicines end with exactly the expected doses, reminders and alerts',
  { tag: '@week' },
  async ({ app, backend, context }) => {
    test.setTimeout(600_000)
    const { at, outOfTouchAt, takePills, checkIn, untilHeld, untilTexts } = diary(app)

    async function usualMorning(day: string) {
      await at(`${day} 08:00`)
      await takePills()
      await at(`${day} 09:00`)
      await checkIn()
    }

    await test.step('Wednesday: setup, and a restart during a snooze', async () => {
      await app.setUp({
        medicines: addNineMedicines,
        async coordinator() {
          await fillCoordinator(app)
          await app.page.getByRole('switch', { name: 'Silence' }).click()
        },
      })
      await untilHeld(/missed_doses Wed 09:0/)
      await app.say('add the dentist on Sunday at two', 'Shall I save that?')
      await app.say('yes', 'Saved.')
      await usualMorning('Wed')

      await at('Wed 20:00')
      await app.hears('Please say taken')
      await app.say('snooze', 'in 10 minutes.')
      await app.close()
      await outOfTouchAt('Wed 20:12')
      await app.reopen()
      await takePills()
    })

    await test.step('Thursday: a restart under the prompt, then a dead phone and a server restart', async () => {
      await at('Thu 08:00')
      await app.hears('Please say taken')
      await app.reopen()
      await app.hears('Please say taken')
      await app.say('all except the lisinopril', 'That leaves Lisinopril.')
      await app.say('skip', 'as skipped.')
      await at('Thu 09:00')
      await checkIn()
      await app.say('I took a paracetamol', 'as taken?')
      await app.say('yes', 'as taken.')

      await untilHeld(/missed_doses Thu 21:0/)
      await untilHeld(/silence Fri 12:0/)
      await app.close()
      await outOfTouchAt('Thu 20:55')
      await backend.restart()
      await untilTexts(0)
      await outOfTouchAt('Thu 21:03')
      await untilTexts(1)

      await app.reopen()
      await app.hears('The alert about unconfirmed doses has been sent.')
      await app.say('I took my warfarin', 'as taken?')
      await app.say('yes', 'as taken.')
    })

    await test.step('Friday: offline all day', async () => {
      await untilHeld(/missed_doses Fri 21:0/)
      await context.setOffline(true)
      await outOfTouchAt('Fri 08:00')
      await takePills()
      await outOfTouchAt('Fri 09:00')
      await checkIn('eight')
      await app.hears('The check-in alert has not gone.')
      await outOfTouchAt('Fri 20:00')
      await takePills()
      await expect(app.text('Ana may get an alert about unconfirmed doses')).toBeVisible()
      await outOfTouchAt('Fri 23:00')
      await untilTexts(3)
    })

    await test.step('Saturday: the network returns', async () => {
      await outOfTouchAt('Sat 02:30')
      await takePills()
      await context.setOffline(false)
      await untilTexts(6)
      await usualMorning('Sat')
      await at('Sat 14:00')
      await app.hears('A reminder: Dentist')
      await at('Sat 20:00')
      await takePills()
    })

    await test.step('Sunday: the clocks go forward, and the app is closed over a reminder', async () => {
      await at('Sun 03:00')
      await takePills()
      await usualMorning('Sun')
      await at('Sun 12:00')
      await app.hears('A reminder: Dentist')
      await app.close()
      await outOfTouchAt('Sun 13:40')
      await app.reopen()
      await app.hears('A reminder: Dentist')
      await at('Sun 20:00')
      await takePills()
    })

    await test.step('Monday: a medicine moves, and the phone dies during a call for help', async () => {
      await usualMorning('Mon')
      await app.tap('Medicines')
      await app.tap(/^Lisinopril/)
      await app.tap('Edit')
      await app.field('Time 1').fill('20:00')
      await app.tap('Save medicine')
      await app.hears('The next reminder is tomorrow at 8:00 PM.')

      await at('Mon 15:00')
      // With the clock held, a slow machine cannot use up the wait for "cancel".
      await context.clock.setFixedTime(await app.now())
      await app.tap('Help')
      await untilHeld(/help Mon 15:0/)
      await app.close()
      await outOfTouchAt('Mon 15:02')
      await context.clock.resume()
      await untilTexts(7)

      const ana = await context.newPage()
      await ana.goto(backend.gateway.texts('help')[0].text.split(' ').at(-1)!)
      await ana.getByRole('button', { name: 'Acknowledge' }).click()
      await app.reopen()
      await app.hears('Ana has seen your alert')
      await app.tap('Close')
      await at('Mon 20:00')
      await takePills()
    })

    await test.step('Tuesday: two doses go unanswered, which alerts nobody', async () => {
      for (const time of ['08:00', '08:10', '08:20', '08:40']) {
        await at(`Tue ${time}`)
        await app.hears('Please say taken')
      }
      await at('Tue 09:00')
      await checkIn()
      await at('Tue 20:00')
      await takePills()
      await at('Tue 21:30')
    })

    const records: Records = JSON.parse(await exportJson(app)).records
    const nameOf = (id: string) => records.Medicine.find((medicine) => medicine.id === id)?.name
    const doses = (asNeeded: boolean) =>
      records.DoseEvent.filter((dose) => dose.asNeeded === asNeeded).map(
        (dose) => `${wallClock(dose.scheduledAt)} ${nameOf(dose.medicineId)}:${dose.status}`
      )
    expect(doses(false).sort()).toEqual([...DOSES].sort())
    expect(doses(true)).toEqual([expect.stringMatching(/^Thu 09:0\d Paracetamol:taken$/)])
    expect(records.Medicine.find(({ name }) => name === 'Warfarin')?.pillCount).toBe(53)

    const reminders = records.Message.filter(({ text }) => /time for your|^A reminder/.test(text))
    expect(
      reminders.map(
        ({ createdAt, text }) => `${wallClock(createdAt).slice(0, 3)} ${text.split('.')[0]}`
      )
    ).toEqual(REMINDERS)
    expect(records.Reminder).toMatchObject(APPOINTMENT_REMINDERS)

    expect(records.CheckIn).toHaveLength(7)
    expect(records.CheckIn.filter(({ alerted }) => alerted)).toMatchObject([{ date: '2027-03-12' }])

    await backend.settle()
    const { calls } = backend.gateway
    const texts = calls.map(({ at, text }) => `${wallClock(at)} ${text}`)
    expect(texts).toEqual(expect.arrayContaining(TEXTS.map((text) => expect.stringMatching(text))))
    expect(calls.map(({ address }) => address)).toEqual(TEXTS.map(() => ANA.phone))
  }
)
