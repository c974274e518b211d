import type { App } from './support/app'
import { checkIn } from './support/check-in'
import { moveIn } from './support/household'
import { expect, test } from './support/test'

const choose = ({ page }: App, role: 'radio' | 'switch' | 'tab', name: string) =>
  page.getByRole(role, { name, exact: true }).click()

/** Runs a check on Home, at once and again after a restart. */
async function nowAndAfterRestart(app: App, check: () => Promise<void>) {
  await choose(app, 'tab', 'Home')
  await test.step('at once', check)
  await app.reopen()
  await test.step('after a restart', check)
}

test('name, look, voice, model and search hold at once and after a restart', async ({
  app,
  page,
  backend,
}) => {
  await page.context().addInitScript(`{
    const { getVoices, speak } = speechSynthesis
    speechSynthesis.getVoices = () => [...getVoices(), { ...getVoices()[0], voiceURI: 'mary', name: 'Mary' }]
    speechSynthesis.speak = (utterance) => speak((window.utterance = utterance))
  }`)
  await moveIn(app, 0)
  await app.tap('Settings')
  await app.field('What shall I call you?').fill('Rosie')
  for (const name of ['150%', 'Dark', 'Mary', 'Llama']) await choose(app, 'radio', name)
  await app.tap('Slower')
  await choose(app, 'switch', 'Web search')
  await app.tap('Hear how I sound')
  await app.hears('This is how I sound')
  await expect(app.text('calendar is not available in a browser')).toBeVisible()

  await nowAndAfterRestart(app, async () => {
    await expect(app.text('Good morning, Rosie')).toBeVisible()
    await expect(app.text('Thursday, January 7')).toHaveCSS('font-size', '30px')
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(28, 22, 18)')
    await app.type("what's in the news today?")
    await app.hears('Search is off.')
    expect(await page.evaluate('[utterance.voice.name, utterance.rate]')).toEqual(['Mary', 0.9])
    backend.assistant.calls.length = 0
    await app.type('tell me a joke')
    await app.hears('This is a sample reply')
    expect(backend.assistant.calls.find(({ purpose }) => purpose === 'reply')?.to).toBe('llama')
  })
})

test('check-in time, alerts, sharing and coordinator hold at once and after a restart', async ({
  app,
  backend,
}) => {
  await moveIn(app, 0)
  await app.tap('Settings')
  await app.field('Check-in time').fill('07:45')
  await app.page.getByRole('slider', { name: 'Pain' }).fill('4')
  await choose(app, 'switch', 'Share my trends')
  await app.tap('Manage coordinators')
  await app.tap('Change or remove')
  await app.field('Mobile number').fill('202 555 0199')
  await app.tap('Save coordinator')
  await expect(app.button('Send a test alert')).toBeVisible()
  await app.tap('Back')

  const days = ['2027-01-07', '2027-01-08']
  const texted: object[] = []
  await nowAndAfterRestart(app, async () => {
    const day = days.shift()
    await expect(app.button('Check-ins')).toBeVisible()
    await app.jumpTo(`${day}T07:45:00-05:00`)
    await app.hears("it's time for your check-in")
    await checkIn(app, { pain: 4, mood: 4 })
    texted.push({ address: '+12025550199' })
    await expect.poll(() => backend.gateway.texts('checkin')).toMatchObject(texted)
    await expect
      .poll(async () => JSON.stringify((await backend.dump()).trend_points ?? []))
      .toContain(day)
  })

  await app.tap('Back')
  await app.tap('Settings')
  await choose(app, 'switch', 'Proactive check-ins')
  days.push('2027-01-09', '2027-01-10')
  await nowAndAfterRestart(app, async () => {
    await expect(app.button('Check-ins')).toBeVisible()
    await app.jumpTo(`${days.shift()}T07:46:00-05:00`)
    await expect(app.button('Check in now')).toBeVisible()
    await app.type('what time is it')
    await expect.poll(() => app.spoken()).toContain('7:4')
    expect(app.spoken()).not.toContain('time for your check-in')
    await app.hears('7:4')
  })
})

test('with the wake phrase off, the microphone closes and stays closed', async ({ app, page }) => {
  const modelsLoaded = { timeout: 90_000 }
  const isOpen = () => page.evaluate(`tracks.some((track) => track.readyState === 'live')`)
  await page.context().grantPermissions(['microphone'])
  await page.addInitScript(`{
    window.tracks = []
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = (wish) =>
      open(wish).then((stream) => (tracks.push(...stream.getTracks()), stream))
  }`)
  await moveIn(app, 0)
  await expect.poll(isOpen, modelsLoaded).toBe(true)
  await app.tap('Settings')
  await choose(app, 'switch', 'Listen for “Hey Clementine”')
  await nowAndAfterRestart(app, async () => {
    await expect(app.text('Tap to talk.')).toBeVisible(modelsLoaded)
    await expect.poll(isOpen).toBe(false)
  })
})

test('"Am I protected?" names a failure on Home with its fix, until it is mended', async ({
  app,
  page,
  context,
}) => {
  const attention = page.getByRole('list', { name: 'Needs attention' })
  await moveIn(app, 0)
  await app.tap('Am I protected?')
  await expect(app.text('I can reach the alert service.')).toBeVisible()
  await context.setOffline(true)
  await app.tap('Check now')
  await expect(app.text("I can't reach the alert service")).toBeVisible()
  await app.tap('Back')
  await expect(attention.getByRole('status')).toHaveText([
    /alerts can't be sent.*Check the Wi-Fi or mobile data/,
    /Notifications are off/,
  ])

  await context.setOffline(false)
  await app.tap('Check again: Connection')
  await expect(attention.getByRole('status')).toHaveText([/Notifications are off/])
  await context.grantPermissions(['notifications'])
  await app.tap('Turn on notifications')
  await expect(attention).toBeHidden()
})
