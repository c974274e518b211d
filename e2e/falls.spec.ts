import type { App } from './support/app'
import { installCamera } from './support/camera'
import { fillCoordinator } from './support/coordinator'
import { expect, test } from './support/test'

test('"I\'m OK" cancels a fall, and no text is sent @check-6', async ({ app, page, backend }) => {
  const camera = await startWatching(app)
  await simulateFall(app)
  await app.hears('Are you OK?')
  await expect.poll(() => heldFalls(app)).toHaveLength(1)

  await camera.show('dark')
  await app.pass(10_000, 2000)
  await expect(page.getByText("Can't see")).toBeAttached()
  await expect(countdown(app)).toBeVisible()
  expect(await camera.isOn()).toBe(true)

  await app.tap("I'm OK")
  await expect(app.text('Cancelled: you were OK')).toBeVisible()
  await expect.poll(() => heldFalls(app)).toEqual([])
  await app.pass(120_000, 60_000)
  expect(backend.gateway.texts('fall')).toEqual([])
})

test('offline, an alert is queued, fails after 10 minutes and sounds the alarm @check-7', async ({
  app,
  page,
  context,
  backend,
}) => {
  await page.addInitScript(`{
    const play = HTMLAudioElement.prototype.play
    HTMLAudioElement.prototype.play = function () {
      if (this.loop) window.alarm = this
      return play.call(this)
    }
  }`)
  const alarmIsPlaying = () => page.evaluate('window.alarm?.currentTime > 0 && !alarm.paused')
  await startWatching(app)
  await context.setOffline(true)
  await simulateFall(app)
  await app.hears('Are you OK?')

  await app.pass(31_000)
  await expect(app.text('Your alert has not gone')).toBeVisible()
  await expect(page.getByText('Alert not sent yet')).toBeAttached()
  await app.pass(8 * 60_000, 4 * 60_000)
  await expect(app.text('Your alert has not gone')).toBeVisible()
  expect(await alarmIsPlaying()).toBe(false)

  await app.pass(2 * 60_000)
  await expect(page.getByText('Alert failed')).toBeAttached()
  await expect.poll(alarmIsPlaying).toBe(true)
  expect(backend.gateway.texts('fall')).toEqual([])
  await app.tap('Stop the alarm')
  await expect.poll(alarmIsPlaying).toBe(false)
})

test('the real models see a person, and a blind camera is never "Watching"', async ({
  app,
  context,
  backend,
}) => {
  const addresses: string[] = []
  context.on('request', (request) => addresses.push(request.url()))
  const camera = await startWatching(app)
  await camera.show('person')
  await expect(status(app)).toContainText('I can see you.')

  for (const [scene, advice] of [
    ['covered', 'face it into the room'],
    ['dark', 'turn a light on'],
  ] as const) {
    await camera.show(scene)
    await expect(status(app)).toHaveText(new RegExp(`^Can't see.*${advice}`))
  }
  await camera.show('room')
  await expect(status(app)).toContainText('Watching')
  await camera.show('frozen')
  await expect(status(app)).toHaveText(/^Can't see.*frozen/)

  expect(addresses).toContain(`${backend.url}/engines/pose/landmarks.tflite`)
  expect(addresses.filter((address) => new URL(address).origin !== backend.url)).toEqual([])
})

test('pausing, hiding the app and leaving each turn the camera off', async ({ app, page }) => {
  const setVisibility = (value: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  const camera = await startWatching(app)

  await setVisibility('hidden')
  await expect(status(app)).toContainText('Paused')
  expect(await camera.isOn()).toBe(false)
  await setVisibility('visible')
  await expect.poll(camera.isOn).toBe(true)

  await app.tap('Pause')
  await expect(status(app)).toContainText('Paused')
  expect(await camera.isOn()).toBe(false)

  await camera.delayOpening()
  await app.tap('Start watching')
  await expect.poll(camera.isOn).toBe(true)
  await app.tap('Back')
  await expect(app.button('Pause')).toBeHidden()
  await camera.finishOpening()
  await expect.poll(camera.isOn).toBe(false)
})

test('it asks for a coordinator first, and explains a camera that is off', async ({
  app,
  page,
  context,
}) => {
  const camera = await installCamera(page)
  await app.setUp()
  await app.tap('Fall watch')
  await expect(app.text('Who should I tell if you fall?')).toBeVisible()
  expect(await camera.isOn()).toBe(false)

  await context.clearPermissions()
  await context.grantPermissions([])
  await app.reopen('/fall-watch')
  await expect(app.text('While it is off, Fall watch is off.')).toBeVisible()
  await expect(app.text('Your browser has blocked this.')).toBeVisible()
  await app.tap('Add a coordinator')
  await expect(app.field('Their name')).toBeVisible()
})

async function startWatching(app: App) {
  const camera = await installCamera(app.page)
  await app.setUp({ coordinator: fillCoordinator })
  await app.tap('Fall watch')
  await expect(status(app)).toHaveText(/^Watching.*Nobody is in view/, { timeout: 60_000 })
  return camera
}

async function simulateFall(app: App) {
  await app.tap('Simulate a fall')
  await app.pass(7000)
  await expect(countdown(app)).toBeVisible()
}

function status(app: App) {
  return app.page.getByRole('status').filter({ hasText: /^(Starting|Watching|Paused|Can't see)/ })
}

function countdown(app: App) {
  return app.page.getByRole('alertdialog', { name: 'Are you OK?' })
}

async function heldFalls({ backend }: App) {
  return ((await backend.dump()).held_alerts ?? []).filter(({ kind }) => kind === 'fall')
}
