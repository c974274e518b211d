import { addClient, coordinator, linkIn } from '../../server/test/helpers/people'
import type { App } from '../support/app'
import { installCamera } from '../support/camera'
import { moveIn } from '../support/household'
import { expect } from '../support/test'
import type { Look } from './client-tours'

export async function alerts(app: App, look: Look) {
  const { page } = app
  const camera = await installCamera(page)
  await moveIn(app, 0)
  await app.tap('Fall watch')
  await expect(app.text('Nobody is in view')).toBeVisible({ timeout: 90_000 })
  await look('Past events')
  await app.tap('Simulate a fall')
  await app.pass(7000)
  await expect(app.button("I'm OK")).toBeVisible()
  // The clock is held so that no countdown runs out, and the camera so that the models rest.
  await page.clock.setFixedTime(await app.now())
  await camera.show('frozen')
  await look('Are you OK?')
  await app.tap("I'm OK")
  await app.tap('Pause')
  await look('Cancelled: you were OK')
  await app.tap('Back')

  await app.tap('Help')
  await look('Getting help')
  await page.clock.setSystemTime(await app.now())
  await app.pass(6000)
  await look('Text sent')
  await app.tap('Close')
  await look('Show my alert')
  await app.tap('Show my alert')
  await app.tap("I'm OK now")
  await expect.poll(() => app.backend.gateway.texts('all_clear')).not.toEqual([])

  await page.context().setOffline(true)
  await app.tap('Help')
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await app.pass(30_000)
  await expect(app.text('Your alert has not gone')).toBeVisible()
  await app.pass(11 * 60_000)
  await look('Stop the alarm')
}

export async function caregiver(app: App, look: Look) {
  const { page, backend } = app
  const ana = coordinator('Ana')
  const rose = await addClient(backend, [ana])
  await addClient(backend, [ana], 'Tom')
  await rose.post({ kind: 'fall' })

  await app.reopen(linkIn(backend.gateway.texts()[0].text))
  await look('An alert about Rose')
  await app.tap('Acknowledge')
  await look('You have acknowledged this')
  await app.reopen(page.url().slice(0, -4))
  await look('This link no longer works')

  await app.reopen('/caregiver')
  await look('Your email')
  await app.field('Your email').fill(ana.email)
  await app.tap('Email me a code')
  await look('Six-digit code')
  await expect.poll(() => backend.mailer.codeFor(ana.email)).toBeDefined()
  await app.field('Six-digit code').fill(backend.mailer.codeFor(ana.email)!)
  await rose.post({ kind: 'help' })
  await app.tap('Sign in')
  await look('Push alerts')
  await app.tap('Acknowledge')
  await look('No open alerts')
  await app.tap(/^Rose/)
  await look('You acknowledged this')
  await page.context().setOffline(true)
  await app.pass(60_000)
  await look('You may be missing new alerts')
}
