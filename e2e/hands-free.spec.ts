import { fillCoordinator } from './support/coordinator'
import { addMedicine } from './support/medicines'
import { installMouth, SLOW } from './support/microphone'
import { expect, test } from './support/test'

test(
  'a whole morning needs no touch after setup',
  { tag: '@hands-free' },
  async ({ app, page, backend }) => {
    test.slow()
    const say = await installMouth(page)
    async function exchange(clip: string, reply: string | RegExp) {
      await say(clip)
      await expect.poll(() => app.spoken(), { ...SLOW, intervals: [50] }).toMatch(reply)
      await app.hears(reply)
    }
    await app.setUp({
      medicines: () => addMedicine(app, { name: 'Metformin' }),
      coordinator: fillCoordinator,
    })
    await expect(app.text('Tap, or say “Hey Clementine”.')).toBeVisible(SLOW)

    await say('wake')
    await expect(page.getByRole('status').filter({ hasText: 'Listening' })).toBeVisible()
    await exchange('add-dentist', /dentist.*Friday.*2:00.*\?/i)
    await exchange('yes', 'Saved.')
    await exchange('wake-move', /Monday.*9:00.*\?/)
    await exchange('yes', 'Saved.')

    await app.jumpTo('2027-01-07T08:00:00-05:00')
    await app.hears(/Metformin.*snooze/)
    await exchange('taken', /taken/)
    await expect(page.getByRole('alertdialog')).toBeHidden()

    await exchange('wake-check-in', 'How is your pain')
    await exchange('three', 'And your mood')
    await exchange('five', /Pain 3.*very good.*\?/)
    await exchange('yes', /check-in is saved.*note\?/)
    await exchange('no', 'no note')

    // A slow machine must not use up the five seconds in which help can be cancelled.
    const askedAt = await app.now()
    await page.clock.setFixedTime(askedAt)
    await exchange('wake-help', /cancel/)
    await expect(page.getByRole('alertdialog')).toBeVisible()
    const heldKinds = async () => (await backend.dump()).held_alerts?.map(({ kind }) => kind) ?? []
    await expect.poll(heldKinds).toContain('help')
    await exchange('cancel', 'All right.')
    await page.clock.setSystemTime(askedAt)
    await page.clock.resume()
    await expect.poll(heldKinds).not.toContain('help')
    await expect(page.getByRole('alertdialog')).toBeHidden()
    await backend.setTime(new Date('2027-01-07T08:30:00-05:00'))
    expect(backend.gateway.texts().filter(({ kind }) => kind === 'help')).toEqual([])
  }
)
