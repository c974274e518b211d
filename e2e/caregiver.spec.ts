import { AxeBuilder } from '@axe-core/playwright'
import { addClient, coordinator } from '../server/test/helpers/people'
import { App } from './support/app'
import { checkIn } from './support/check-in'
import { ANA, fillCoordinator } from './support/coordinator'
import { expect, test } from './support/test'

test('a caregiver in another browser signs in, acknowledges pain 8 and sees trends @caregiver', async ({
  app,
  browser,
  backend,
}) => {
  await app.setUp({
    coordinator: fillCoordinator,
    checkIn: () => app.page.getByRole('switch', { name: 'Share my trends' }).click(),
  })

  const context = await browser.newContext({
    timezoneId: 'Europe/London',
    viewport: { width: 1280, height: 800 },
  })
  const ana = await App.attach(await context.newPage(), backend, await app.now())
  await ana.reopen('/caregiver')
  await signIn(ana, ANA.email)
  await expect(ana.text('No open alerts')).toBeVisible()

  await checkIn(app, { pain: 8, mood: 4 })
  const alert = ana.page.getByRole('group', { name: 'Rose: Check-in' })
  await expect(alert).toContainText('Rose reported high pain')
  await expect(alert).toContainText(/today at 7:0\d AM, Rose's time/)
  await expectAccessible(ana)

  await ana.tap('Acknowledge')
  await expect(ana.text('No open alerts')).toBeVisible()
  await ana.tap(/^Rose/)
  await expect(ana.text('You acknowledged this')).toBeVisible()
  await expect(
    ana.page.getByRole('img', { name: 'Pain chart, last 7 days' }).locator('circle')
  ).toHaveCount(1)
  await expect(ana.text(/8 out of 10/)).toBeVisible()
  await expectAccessible(ana)

  const databaseFiles = await ana.page.evaluate(
    'navigator.storage.getDirectory().then((root) => Array.fromAsync(root.keys()))'
  )
  expect(databaseFiles).toEqual([])
  await context.close()
})

test('the caregiver view outlasts a wrong code, a lost network and an old token @caregiver', async ({
  app,
  page,
  context,
  backend,
}) => {
  const ana = coordinator('Ana')
  const rose = await addClient(backend, [ana])
  await addClient(backend, [ana], 'Tom')
  await rose.post({ kind: 'help' })

  await page.goto('/')
  await app.tap('Caregiver sign-in')
  const code = await askForCode(app, ana.email)
  await app.field('Six-digit code').fill(code === '000000' ? '111111' : '000000')
  await app.tap('Sign in')
  await expect(app.text('That code is wrong')).toBeVisible()
  await app.field('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await page.keyboard.press('Enter')
  await expect(app.text('1 open alert')).toBeVisible()

  await context.setOffline(true)
  await app.tap('Acknowledge')
  await expect(app.text('Not acknowledged yet')).toBeVisible()
  await app.pass(11 * 60_000)
  await expect(app.text('You may be missing new alerts')).toBeVisible()
  await context.setOffline(false)
  await app.tap('Acknowledge')
  await expect(app.text('Rose will be told that you have seen it')).toBeVisible()
  expect((await rose.status()).incidents).toMatchObject([{ seenBy: 'Ana' }])

  await app.reopen('/')
  await app.tap(/^Tom/)
  await expect(app.text('Tom keeps pain and mood scores private')).toBeVisible()
  const tomsPage = page.url()
  await app.tap('End my link with Tom')
  await app.tap('End the link')
  await expect(app.button(/^Rose/)).toBeVisible()
  await expect(app.button(/^Tom/)).toBeHidden()
  await page.goto(tomsPage)
  await expect(app.button('Sign in again')).toBeVisible()

  await backend.pass(90 * 86_400_000)
  await page.clock.fastForward(5000)
  await expect(app.text('You have been signed out')).toBeVisible()
})

test('a browser registers for push and shows one, until sign-out @caregiver', async ({
  app,
  page,
  context,
  backend,
}) => {
  const ana = coordinator('Ana')
  const rose = await addClient(backend, [ana])
  const subscription = {
    endpoint: 'https://push.invalid/1',
    keys: { p256dh: 'key', auth: 'secret' },
  }
  // A real subscription needs the browser maker's push service.
  await context.addInitScript(
    `PushManager.prototype.subscribe = async () => ({ toJSON: () => (${JSON.stringify(subscription)}) })`
  )
  await context.grantPermissions(['notifications'])
  const devtools = await context.newCDPSession(page)
  let registrationId = ''
  devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
    registrationId = registrations[0]?.registrationId ?? registrationId
  })

  await page.goto('/caregiver')
  await devtools.send('ServiceWorker.enable')
  await signIn(app, ana.email)
  await page.getByRole('switch', { name: 'Push alerts' }).click()
  await expect(page.getByRole('switch', { name: 'Push alerts' })).toBeChecked()
  await rose.post({ kind: 'fall' })
  const [{ address, kind, text }] = backend.gateway.pushes()
  expect(address).toEqual({ service: 'webpush', ...subscription })

  const [worker] = context.serviceWorkers()
  await worker.evaluate(
    'void (registration.showNotification = async (_, { body }) => (self.shown = body))'
  )
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: backend.url,
    registrationId,
    data: JSON.stringify({ kind, text }),
  })
  await expect.poll(() => worker.evaluate('self.shown')).toContain('Rose may have fallen')

  await Promise.all([page.waitForResponse('**/auth/logout'), app.tap('Sign out')])
  await rose.post({ kind: 'help' })
  expect(backend.gateway.pushes()).toHaveLength(1)
  await app.reopen('/')
  await expect(app.button('Start setup')).toBeVisible()
})

async function askForCode(caregiver: App, email: string) {
  await caregiver.field('Your email').fill(` ${email.toUpperCase()}`)
  await caregiver.tap('Email me a code')
  await expect.poll(() => caregiver.backend.mailer.codeFor(email)).toBeDefined()
  return caregiver.backend.mailer.codeFor(email)!
}

async function signIn(caregiver: App, email: string) {
  await caregiver.field('Six-digit code').fill(await askForCode(caregiver, email))
  await caregiver.tap('Sign in')
}

async function expectAccessible({ page }: App) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations).toEqual([])
}
