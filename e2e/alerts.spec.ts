import type { App } from './support/app'
import { ANA, fillCoordinator } from './support/coordinator'
import { addMedicine } from './support/medicines'
import { expect, test } from './support/test'

/** Runs `work`, and waits until the server has confirmed a hold whose id starts so. */
async function untilHeld(app: App, id: string, work: () => Promise<unknown>) {
  const held = app.page.waitForResponse(
    (response) =>
      response.url().endsWith('/held-alerts') &&
      response.ok() &&
      response.request().postData()!.includes(`"${id}`),
    { timeout: 0 }
  )
  await Promise.all([held, work()])
}

function setUpWithThreeDoses(app: App) {
  const medicines = () =>
    addMedicine(app, { name: 'Metformin', times: ['08:00', '10:00', '12:00'] })
  return untilHeld(app, 'missed_doses', () =>
    app.setUp({ medicines, coordinator: fillCoordinator })
  )
}

test('three missed doses send one alert', { tag: '@check-4' }, async ({ app, backend }) => {
  await setUpWithThreeDoses(app)
  for (const time of ['09:00', '11:00', '12:55']) await app.jumpTo(`2027-01-07T${time}:00-05:00`)
  await expect(app.text('Time for your medicine')).toBeVisible()
  expect(backend.gateway.texts()).toEqual([])

  await app.jumpTo('2027-01-07T13:00:00-05:00')
  await app.hears('The alert about unconfirmed doses has been sent. It went to Ana.')
  await app.jumpTo('2027-01-07T18:00:00-05:00')
  await untilHeld(app, 'missed_doses', () => app.reopen())
  await backend.settle()
  expect(backend.gateway.texts()).toMatchObject([{ kind: 'missed_doses', address: ANA.phone }])
  expect(backend.gateway.texts()[0].text).toContain('Rose had 3 doses not confirmed')
  expect(backend.gateway.texts()[0].text).not.toContain('Metformin')
})

test(
  'a closed phone still sends one alert, and none more when it reopens',
  { tag: '@dead-phone' },
  async ({ app, backend }) => {
    await setUpWithThreeDoses(app)
    await app.close()
    await app.jumpTo('2027-01-07T12:55:00-05:00')
    expect(backend.gateway.texts()).toEqual([])
    await app.jumpTo('2027-01-07T13:05:00-05:00')
    await expect.poll(() => backend.gateway.texts()).toMatchObject([{ kind: 'missed_doses' }])

    await app.reopen()
    await expect(app.text('The alert about unconfirmed doses has been sent')).toBeVisible()
    await app.pass(120_000, 30_000)
    await backend.settle()
    expect(backend.gateway.texts()).toHaveLength(1)
  }
)

test('help can be cancelled, and otherwise repeats until the link is answered', async ({
  app,
  backend,
  browser,
}) => {
  await app.setUp({ coordinator: fillCoordinator })
  // With the clock held, a slow machine cannot use up the five seconds.
  const start = await app.now()
  await app.page.clock.setFixedTime(start)
  await app.tap('Help')
  await app.hears("I'm going to tell Ana. Say cancel to stop me.")
  await app.tap('Cancel')
  await app.hears('Nothing was sent.')
  await app.page.clock.setSystemTime(start)
  await app.page.clock.resume()
  await app.pass(60_000)
  expect(backend.gateway.texts()).toEqual([])

  await app.type("I've fallen and I can't get up")
  await app.hears('Say cancel to stop me.')
  await app.pass(5000)
  const prompt = app.page.getByRole('alertdialog', { name: 'Your alert' })
  await expect(prompt).toContainText('Text sent')
  await expect(prompt).toContainText('not a monitored emergency service')
  await expect(app.button('Call Ana')).toBeVisible()
  await expect(app.button('Call 911')).toBeVisible()
  await app.pass(185_000)
  await expect.poll(() => backend.gateway.texts('help')).toHaveLength(2)

  const ana = await browser.newPage()
  await ana.goto(backend.gateway.texts()[0].text.split(' ').at(-1)!)
  await ana.getByRole('button', { name: 'Acknowledge' }).click()
  await app.hears('Ana has seen your alert')
  await expect(prompt).toContainText('Ana has seen your alert')
  await app.pass(185_000)
  expect(backend.gateway.texts()).toHaveLength(2)
  await app.tap('Close')
  await expect(prompt).toBeHidden()
  await ana.close()
})

test('silence is put off by a key or by being away, and otherwise reported', async ({
  app,
  backend,
}) => {
  await app.setUp({
    async coordinator() {
      await fillCoordinator(app)
      await app.page.getByRole('switch', { name: 'Silence' }).click()
    },
  })
  await app.jumpTo('2027-01-08T07:00:00-05:00')
  await untilHeld(app, 'silence:2027-01-09', () => app.page.keyboard.press('Shift'))

  await app.type("I'm away until Monday")
  await app.hears('until Monday, January 11?')
  await untilHeld(app, 'silence:2027-01-11', () => app.type('yes'))
  await expect(app.text("You're away until Monday, January 11")).toBeVisible()
  await app.jumpTo('2027-01-11T11:55:00-05:00')
  expect(backend.gateway.texts()).toEqual([])

  await app.jumpTo('2027-01-11T12:01:00-05:00')
  await expect(app.text('The alert about not hearing from you has been sent')).toBeVisible()
  await app.page.getByRole('tab', { name: 'Today' }).click()
  await expect
    .poll(() => backend.gateway.texts())
    .toMatchObject([{ kind: 'silence' }, { kind: 'all_clear' }])
})

test('a coordinator is checked, tested and removed', async ({ app, backend }) => {
  await app.setUp()
  await app.reopen('/coordinators')
  await app.tap('Add a coordinator')
  await fillCoordinator(app)
  await app.field('Mobile number').fill('555 0143')
  await app.tap('Save coordinator')
  await expect(app.text('That number is too short')).toBeVisible()
  await app.field('Mobile number').fill('1-202-555-0143')
  await app.tap('Save coordinator')

  await app.tap('Send a test alert')
  await expect(app.page.getByRole('group', { name: 'Ana' })).toContainText(
    'The test alert has been sent'
  )
  expect(backend.gateway.texts()).toMatchObject([{ kind: 'test', address: ANA.phone }])

  await app.tap('Change or remove')
  await app.tap('Remove coordinator')
  await app.tap('Remove')
  await expect(app.text('Nobody to tell yet')).toBeVisible()
  await expect.poll(async () => JSON.stringify(await backend.dump())).not.toContain(ANA.phone)
})
