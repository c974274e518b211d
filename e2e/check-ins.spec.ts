import { checkIn } from './support/check-in'
import { fillCoordinator } from './support/coordinator'
import { expect, test } from './support/test'

test('pain of 8 is saved as alerted, and the coordinator gets one text @check-5', async ({
  app,
  page,
  backend,
}) => {
  await app.setUp({ coordinator: fillCoordinator })
  await checkIn(app, { pain: 8, mood: 4 })
  await expect(app.text('An alert was raised')).toBeVisible()
  await expect.poll(() => backend.gateway.texts('checkin')).toHaveLength(1)

  await app.reopen('/check-in')
  await app.tap('Change my answers')
  await page.getByRole('radio', { name: '9', exact: true }).click()
  await app.tap('Save check-in')
  await expect(app.text('Pain was 9 out of 10 at the one check-in.')).toBeVisible()
  await expect(app.text('An alert was raised')).toBeVisible()
  await app.pass(60_000)
  expect(backend.gateway.texts('checkin')).toHaveLength(1)
})

test('with proactive check-ins off, it waits on Home and is not spoken', async ({ app, page }) => {
  await app.setUp({
    checkIn: () => page.getByRole('switch', { name: 'Proactive check-ins' }).click(),
  })
  await app.jumpTo('2027-01-07T09:01:00-05:00')
  await expect(app.button('Check in now')).toBeVisible()
  await app.type('what time is it')
  await expect.poll(() => app.spoken()).toContain('9:01')
  expect(app.spoken()).not.toContain('check-in')
})
