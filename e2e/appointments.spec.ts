import { addAppointment } from './support/appointments'
import { expect, test } from './support/test'

test('an appointment gets three reminders, which follow it when it moves @check-1', async ({
  app,
  page,
}) => {
  await app.setUp()
  await addAppointment(app, { Title: 'Dentist', Date: '2027-01-10', Time: '14:00' })
  const reminders = page.getByRole('list', { name: 'Reminders' }).getByRole('listitem')
  await expect(reminders).toHaveText([
    /January 9 at 2:00 PM/,
    /January 10 at 12:00 PM/,
    /January 10 at 1:30 PM/,
  ])

  await app.tap('Edit Dentist')
  await app.field('Time').fill('15:00')
  await app.tap('Save appointment')
  await expect(reminders).toHaveText([
    /January 9 at 3:00 PM/,
    /January 10 at 1:00 PM/,
    /January 10 at 2:30 PM/,
  ])

  await app.jumpTo('2027-01-09T15:00:01-05:00')
  await app.hears('A reminder: Dentist, tomorrow, Sunday, at 3')
  await app.tap('Edit Dentist')
  await app.tap('Delete appointment')
  await app.tap('Delete')
  await expect(app.text('No appointments coming up')).toBeVisible()
})

test('an appointment 20 minutes ahead gets none, says so, and is read-only once past @check-2', async ({
  app,
  page,
}) => {
  await app.setUp()
  await addAppointment(app, { Title: 'Nurse', Date: '2027-01-07', Time: '07:20' })
  await app.hears('there are no reminders')
  await expect(page.getByRole('group', { name: 'Nurse' })).toContainText('No reminders')
  await expect(page.getByRole('list', { name: 'Reminders' })).toHaveCount(0)

  await app.jumpTo('2027-01-07T07:22:00-05:00')
  await app.tap(/^Nurse/)
  await expect(app.text('it cannot be changed')).toBeVisible()
  await expect(app.button('Save appointment')).toHaveCount(0)
})

test('a bad value is named beside its field, and nothing typed is lost', async ({ app }) => {
  await app.setUp()
  await app.tap('Appointments')
  await app.tap('Add an appointment')
  await app.field('Date').fill('2027-01-06')
  await app.field('Notes').fill('Bring <b>the letter</b>')
  await app.tap('Save appointment')
  await expect(app.text('Please say what the appointment is for.')).toBeInViewport()
  await expect(app.text('That day has already passed.')).toBeVisible()
  await expect(app.text('Please choose the time.')).toBeVisible()

  await app.tap('Back')
  await app.tap('Keep editing')
  await expect(app.field('Notes')).toHaveValue('Bring <b>the letter</b>')
  await app.tap('Back')
  await app.tap('Leave')
  await expect(app.text('No appointments coming up')).toBeVisible()
})
