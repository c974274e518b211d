import type { App } from './support/app'
import { addMedicine, fillMedicine } from './support/medicines'
import { expect, test } from './support/test'

const prompt = (app: App) => app.page.getByRole('alertdialog', { name: 'Time for your medicine' })
const today = (time: string) => `2027-01-07T${time}:00-05:00`

test('an ignored 08:00 dose is missed at 09:00, and compliance follows @check-3', async ({
  app,
  page,
}) => {
  await app.setUp({ medicines: () => addMedicine(app, { name: 'Carvedilol', dose: '12.5 mg' }) })
  await expect(page.getByRole('list', { name: 'Next reminder' })).toContainText('Today at 8:00 AM')
  await expect(app.text('Reminders will only show inside the app.')).toBeVisible()
  await app.tap('Medicines')
  await expect(app.text('Last 7 days: —')).toBeVisible()

  await app.jumpTo(today('08:00'))
  await expect(prompt(app)).toContainText('Carvedilol')
  await app.hears('Carvedilol, twelve point five milligrams.')
  await app.jumpTo(today('08:58'))
  await app.hears('A reminder about your 8:00 AM medicine.')
  await app.jumpTo(today('09:00'))
  await expect(prompt(app)).toBeHidden()
  await expect(app.text('Last 7 days: 0%')).toBeVisible()

  await app.reopen('/today')
  await app.tap(/^Carvedilol.*Not confirmed$/)
  await app.tap('Taken')
  await expect(app.button(/^Carvedilol.*Taken$/)).toBeVisible()
  await page.getByRole('tab', { name: 'Home' }).click()
  await app.tap('Medicines')
  await expect(app.text('Last 7 days: 100%')).toBeVisible()
})

test('nine medicines are seen before they are confirmed, by tap or by words', async ({ app }) => {
  const names = 'Amlodipine Aspirin Atorvastatin Bisoprolol Digoxin Lisinopril Metformin Warfarin'
  await app.setUp({
    async medicines() {
      for (const name of names.split(' ')) await addMedicine(app, { name })
      await addMedicine(app, { name: 'Furosemide', nickname: 'water pill' })
    },
  })
  await app.jumpTo(today('08:00'))
  await expect(prompt(app).getByRole('listitem')).toHaveCount(9)
  await app.hears('Please say taken, skip or snooze.')
  await expect(app.button('Taken')).not.toBeInViewport()
  await app.tap('Show the rest')
  await expect(prompt(app).getByText('Warfarin')).toBeInViewport()
  await expect(app.button('Taken')).toBeInViewport({ ratio: 1 })
  await expect(app.button('Help')).toBeInViewport()
  await app.tap('Taken')
  await app.tap('Undo')
  await app.hears('Please say taken, skip or snooze.')
  await app.tap('Taken')
  await expect(app.button('Undo')).toBeVisible()
  await app.type('undo')
  await app.hears('Please say taken, skip or snooze.')

  await app.tap('Answer one by one')
  await app.tap('Skip')
  await expect(prompt(app).getByRole('listitem')).toContainText('Aspirin')
  await app.type('all except the water pill')
  await app.hears('That leaves Furosemide.')
  await app.tap('Snooze 10 min')
  await expect(prompt(app)).toBeHidden()

  await app.reopen('/today')
  await expect(app.button(/^Amlodipine.*Skipped$/)).toBeVisible()
  await expect(app.button(/Taken$/)).toHaveCount(7)
  await app.jumpTo(today('08:15'))
  await expect(prompt(app).getByRole('listitem')).toHaveText([/Furosemide/])
})

test('setup keeps a half-typed medicine, which is then edited, paused and deleted', async ({
  app,
  page,
}) => {
  await app.setUp({
    async medicines() {
      await app.tap('Add a medicine')
      await app.field('Medicine name').fill('lisinipril')
      await app.tap('Lisinopril')
      await app.tap('Back')
      await app.tap('Continue')
      await expect(app.field('Medicine name')).toHaveValue('Lisinopril')
      await app.tap('Continue')
      await expect(app.text('Please type the dose')).toBeVisible()
      await app.field('Dose').fill('10 mg')
    },
  })
  await app.tap('Medicines')
  await app.tap(/^Lisinopril/)
  await app.tap('Edit')
  await page.context().setOffline(true)
  await fillMedicine(app, { name: 'Methotrexate', dose: '15 mg' })
  await app.tap('Save medicine')
  await expect(app.text('Methotrexate is usually taken once a week')).toBeVisible()
  await app.tap('Go back and check')
  await page.getByRole('radio', { name: 'Certain days of the week' }).click()
  await page.getByRole('checkbox', { name: 'Monday' }).click()
  await app.tap('Save medicine')
  await app.hears('every Monday at 8:00 AM. The next reminder is Monday, January 11')

  await app.tap('Pause')
  await expect(app.text('It is paused')).toBeVisible()
  await app.tap('Delete medicine')
  await app.tap('Delete')
  await expect(app.text('No medicines yet')).toBeVisible()
})

test('a hidden tab notifies without naming the medicine, and a tap opens the prompt', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['notifications'])
  await page.addInitScript(`window.shown = []
    window.Notification = class extends Notification {
      constructor(...args) { super(...args); shown.push(this) }
    }`)
  const setHidden = (hidden: boolean) =>
    page.evaluate(`Object.defineProperties(document, {
      hidden: { value: ${hidden}, configurable: true },
      visibilityState: { value: '${hidden ? 'hidden' : 'visible'}', configurable: true },
    }).dispatchEvent(new Event('visibilitychange'))`)

  await app.setUp({ medicines: () => addMedicine(app, { name: 'Metformin' }) })
  await setHidden(true)
  // Nothing shows when scheduling is done, so a jump that came too soon tries the next morning.
  let days = 0
  await expect(async () => {
    await app.jumpTo(new Date(Date.parse(today('08:00')) + days++ * 86_400_000))
    await expect
      .poll(() => page.evaluate('shown.map(({ title, body }) => [title, body])'), { timeout: 3000 })
      .toContainEqual(['Time for your medicine', 'Tap to see what is due at 8:00 AM.'])
  }).toPass({ timeout: 45_000 })
  await setHidden(false)
  await app.tap('Not now')
  await page.evaluate(`shown[0].dispatchEvent(new Event('click'))`)
  await expect(prompt(app)).toContainText('Metformin')
})
