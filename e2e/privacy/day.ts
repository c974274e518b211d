import type { App } from '../support/app'
import { addAppointment } from '../support/appointments'
import { installCamera } from '../support/camera'
import { fillMedicine } from '../support/medicines'
import { expect } from '../support/test'
import { word } from './planted'

// A day that uses every feature. Each part begins and ends on Home.

export async function setUp(app: App) {
  await installCamera(app.page)
  await app.setUp({
    async profile() {
      await app.field('Your name').fill(`Rose ${word.surname}`)
      await app.field('What shall I call you?').fill(word.preferredName)
      await app.field('Year of birth').fill(word.birthYear)
      await app.field('Your town').fill(word.town)
    },
    async medicines() {
      const lookedUp = app.page.waitForResponse('**/drugs/search', { timeout: 0 })
      await app.tap('Add a medicine')
      await app.field('Medicine name').fill(word.medicineName)
      await lookedUp
      await fillMedicine(app, {
        name: word.medicineName,
        dose: `2 ${word.medicineDose}`,
        nickname: word.medicineNickname,
        notes: `With ${word.medicineNotes}`,
      })
      await app.tap('Save medicine')
      await expect(app.button('Add a medicine')).toBeVisible()
    },
    async coordinator() {
      await app.field('Their name').fill(word.coordinatorName)
      await app.field('Mobile number').fill(word.coordinatorPhone)
      await app.field('Email').fill(`${word.coordinatorEmail}@example.com`)
    },
    checkIn: () => app.page.getByRole('switch', { name: 'Share my trends' }).click(),
  })
}

export async function tryAppointments(app: App) {
  await addAppointment(app, {
    Title: word.appointmentTitle,
    Date: '2027-01-07',
    Time: '12:00',
    Location: word.appointmentPlace,
    Notes: word.appointmentNotes,
  })
  await app.tap('Back')
  await app.say(`add an appointment with ${word.spokenAppointment} on Monday at two`, 'save that?')
  await app.say('yes', 'Saved.')
  await app.say("what's my day?", word.medicineName)
  await goHome(app)
}

export async function tryEmail(app: App) {
  await app.backend.mail.deliver({
    from: `Jo ${word.mailSender} <jo@friends.example>`,
    subject: word.mailSubject,
    text: `Shall I bring the ${word.mailBody}?`,
  })
  await app.tap('Email')
  await app.tap('Connect Test Mailbox')
  await app.page.getByRole('link', { name: 'Allow' }).click()
  await expect(app.text('5 unread')).toBeVisible()

  await app.say('any new email?', 'Shall I read the newest?')
  await app.say('yes', new RegExp(`${word.mailBody}.*"again"`))
  await app.say('reply', 'What would you like to say')
  await app.say(`that is ${word.discardedReply}`, 'or "cancel".')
  await app.say('start again', 'What would you like to say')
  await app.say(`that is ${word.mailReply}`, 'or "cancel".')
  await expect(app.button('Send')).toBeEnabled()
  await app.say(`and it was ever so ${word.misheardMail} last time`, 'or "cancel".')
  await app.say('send', 'has been sent')
  await goHome(app)
}

export async function tryMedicines(app: App) {
  await app.jumpTo('2027-01-07T08:00:00-05:00')
  await app.hears('Please say taken')
  await app.say(`well I was ${word.misheardDose} with the white one`, 'Please say taken')
  await app.say('taken', 'as taken.')
  await app.say(`can I take my ${word.medicineName} with ${word.doseQuestion}?`, 'pharmacist')
}

export async function tryCheckIn(app: App) {
  await app.jumpTo('2027-01-07T09:00:00-05:00')
  await app.hears('How is your pain today')
  await app.say(`it has been all ${word.misheardCheckIn} since the night`, 'as one number')
  await app.say('eight', 'And your mood')
  await app.say('four', 'Is that right?')
  await app.say('yes', 'The check-in alert has been sent.')
  await app.say('yes', 'What shall I write?')
  await app.say(`my knee is ${word.checkInNote}`, 'Shall I keep it?')
  await app.say('yes', "I've added your note.")
  await app.jumpTo('2027-01-07T10:00:00-05:00')
  await app.hears(word.appointmentPlace)
}

export async function tryHelp(app: App) {
  // With the clock held, a slow machine cannot use up the wait for "cancel".
  const start = await app.now()
  await app.page.clock.setFixedTime(start)
  await app.say(`I've fallen in the ${word.cryForHelp}`, 'Say cancel to stop me.')
  await app.say(`it was the ${word.duringCountdown} that did it`, "Say cancel if you don't")
  await app.page.clock.setSystemTime(start)
  await app.page.clock.resume()
  await app.pass(15_000)
  await app.hears('Your alert has been sent')
  await app.pass(130_000)
  await app.say(`is anyone coming to the ${word.afterHelp}?`, 'Nobody has answered yet')
  await app.say("I'm all right now", "that you're OK")
}

export async function tryFallWatch(app: App) {
  await app.tap('Fall watch')
  await expect(app.text('Nobody is in view')).toBeVisible({ timeout: 60_000 })
  await app.tap('Simulate a fall')
  await app.pass(7000)
  await app.hears('Are you OK?')
  await app.pass(31_000)
  await app.hears('Your alert has been sent')
  await app.tap("I'm OK now")
  await app.hears("that you're OK")
  await app.tap('Back')
}

export async function tryMemory(app: App) {
  await app.say(`my son is called ${word.memory}`, "I'll remember")
  await app.say(`my neighbour is called ${word.forgottenMemory}`, "I'll remember")
  await app.say('forget about my neighbour', 'Shall I forget that?')
  await app.say('yes', "I've forgotten it.")
  await app.say('do you remember when I was born?', word.birthYear)
}

export async function tryChatAndSearch(app: App) {
  await app.say(`tell me a story about a ${word.chat}`, 'This is a sample reply')
  await app.say(`what's in the news about ${word.search}?`, "That's from example.org")
  await app.say("what's the weather today?", "That's from example.org")
  const { calls } = app.backend.assistant
  await expect.poll(() => calls.filter(({ purpose }) => purpose === 'facts')).toHaveLength(3)
}

function goHome(app: App) {
  return app.say('go home', 'Here is Home.')
}
