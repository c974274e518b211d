import type { App } from '../support/app'
import { moveIn } from '../support/household'
import { fillMedicine } from '../support/medicines'
import { restoreExport } from '../support/restore'

/** Waits for these words to show, then inspects the page. */
export type Look = (words: string | RegExp) => Promise<void>

export async function firstDay(app: App, look: Look) {
  const visit = visitor(app, look)
  await app.reopen()
  await restoreExport(app.page, 'not an export')
  await look('Nothing was restored')
  await app.tap('Start setup')
  await app.tap('Continue')
  await look('Please type your name.')
  await app.field('Your name').fill('Rose Alder')
  await app.tap('Continue')
  await look('Step 2 of 5')
  await app.tap('Continue')
  await app.tap('Add a medicine')
  await fillMedicine(app, { name: 'Hydrochlorothiazide' })
  await app.tap('Save medicine')
  await look('Add a medicine')
  await app.tap('Continue')
  await look('Step 4 of 5')
  await app.tap('Skip')
  await look('Step 5 of 5')
  await app.tap('Finish')

  await look('There is nobody for me to tell')
  await visit('Open Coordinators', 'Nobody to tell yet')
  await visit('Appointments', 'No appointments coming up')
  await visit('Memory', 'Nothing remembered yet')
  await visit('Fall watch', 'Who should I tell if you fall?')
  await app.tap('Medicines')
  await app.tap(/^Hydrochlorothiazide/)
  await app.tap('Delete medicine')
  await look('This cannot be undone.')
  await visit('Delete', 'No medicines yet')
  await app.tap('Today')
  await look('Nothing planned today')
  await app.reopen('/nowhere')
  await look("I can't find that page")
}

export async function medicines(app: App, look: Look) {
  const { page } = app
  await moveIn(app, 9)
  await app.tap('Medicines')
  await look('Running low')
  await app.tap('Add a medicine')
  await page.getByRole('radio', { name: 'Certain days of the week' }).click()
  await app.tap('Save medicine')
  await app.field('Medicine name').fill('warf')
  await look('Choose the name on your label')
  await app.tap('Back')
  await look('Leave without saving?')
  await app.tap('Leave')
  await app.tap(/^Metformin/)
  await look('History')
  await app.tap('Edit')
  await look('Edit medicine')
  for (const button of ['Back', 'Back', 'Back', 'Today']) await app.tap(button)

  await app.jumpTo('2027-01-07T08:00:00-05:00')
  await look('Time for your 9 medicines')
  await app.tap('Answer one by one')
  await app.tap('Taken')
  await look('7 more after this one')
  await app.tap('Not now')
  await look('Confirm 8 doses')
  await app.tap('Confirm 8 doses')
  await look('Leave it as it is')
}

export async function otherAreas(app: App, look: Look) {
  const { page } = app
  const visit = visitor(app, look)
  await moveIn(app, 0)
  await app.tap('Appointments')
  await look('Past')
  await visit('Add an appointment', 'New appointment')
  await visit('Edit Dentist', 'Edit appointment')
  await app.tap('Back')
  await app.tap('Check-ins')
  await look('How is your pain today?')
  await page.getByRole('radio', { name: '8', exact: true }).click()
  await page.getByRole('radio', { name: '3, ' }).click()
  await visit('Save check-in', 'An alert was raised')
  await app.tap('Memory')
  await look('Other things')
  await page.getByRole('radio', { name: 'Conversation' }).click()
  await look('Newest first')
  await app.tap('Back')
  await visit('What can I say?', 'Getting help')
  await page.context().grantPermissions(['microphone', 'notifications'])
  await app.reopen()
  await look('Type instead')
}

export async function settings(app: App, look: Look) {
  const visit = visitor(app, look)
  await moveIn(app, 3)
  await app.tap('Settings')
  await look('Llama')
  await app.tap('Manage coordinators')
  await app.tap('Send a test alert')
  await look('The test alert has been sent')
  await visit('Change or remove', 'Change coordinator')
  await app.tap('Add a coordinator')
  await visit('Save coordinator', /^Please/)
  await app.tap('Back')
  await visit('Check my protection', 'Test the sound')
  await visit('Permissions', 'What this device lets me use.')
  await visit('What leaves this device', 'Never leaves')
  await visit('What was sent', /^To /)
  await visit('Summary for the doctor', 'Medicines taken')
  await visit('Version and credits', 'With thanks to')
  await app.tap('Delete everything')
  await look('Delete everything?')
  await app.tap('Keep everything')
  await app.page.evaluate(`void (Storage.prototype.setItem = () => { throw new Error('Full') })`)
  await app.page.getByRole('radio', { name: 'Auto', exact: true }).click()
  await look("That didn't work")
}

export async function email(app: App, look: Look) {
  const { page } = app
  await moveIn(app, 0)
  await page.route('**/mail/providers', (route) => route.abort())
  await app.tap('Email')
  await look('Try again')
  await page.unroute('**/mail/providers')
  await app.tap('Try again')
  await look('Hear your email')

  let release!: () => void
  const held = new Promise<void>((resolve) => (release = resolve))
  await page.route('**/mail/token', (route) => held.then(() => route.continue()))
  await app.tap('Connect Test Mailbox')
  await page.getByRole('link', { name: 'Allow' }).click()
  await look('Connecting your email')
  release()
  await look('4 unread')
  await visitor(app, look)('Read the email from Walter Finch', 'Take care with this one')
  await app.tap('Read the email from Ana Ruiz')
  await app.tap('Reply')
  await app.field('Your words').fill('Noon is lovely.')
  await app.tap('Read it back')
  await look(/^Send$/)
  await app.tap('Send')
  await look('Back to Email')
}

/** Opens a screen by its button, looks at it and comes back. */
function visitor(app: App, look: Look) {
  return async (button: string, words: string | RegExp) => {
    await app.tap(button)
    await look(words)
    await app.tap('Back')
  }
}
