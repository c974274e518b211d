import type { App } from '../support/app'
import { fillMedicine } from '../support/medicines'
import { expect } from './diary'

/** Through the form, in setup. */
export async function addNineMedicines(app: App) {
  const choose = (name: string) => app.page.getByRole('radio', { name }).click()

  async function onDays(...days: string[]) {
    await choose('Certain days of the week')
    for (const name of days) await app.page.getByRole('checkbox', { name }).click()
  }

  async function add(medicine: Parameters<typeof fillMedicine>[1], more?: () => Promise<void>) {
    await app.tap('Add a medicine')
    await fillMedicine(app, medicine)
    await more?.()
    await app.tap('Save medicine')
    await expect(app.button('Add a medicine')).toBeVisible()
  }

  await add({ name: 'Metformin', times: ['08:00', '20:00'] })
  await add({ name: 'Lisinopril' })
  await add({ name: 'Atorvastatin', times: ['20:00'] })
  await add({ name: 'Warfarin', times: ['20:00'], pillsLeft: 60 })
  await add({ name: 'Furosemide' }, () => onDays('Monday', 'Wednesday', 'Friday'))
  await add({ name: 'Alendronate' }, () => onDays('Sunday'))
  await add({ name: 'Iron' }, async () => {
    await choose('Every few days')
    await app.field('Every how many days?').fill('2')
  })
  await add({ name: 'Amoxicillin', times: ['02:30'] }, async () => {
    await app.field('Start date').fill('2027-03-13')
    await app.field('End date').fill('2027-03-14')
  })
  await add({ name: 'Paracetamol' }, () => choose('Only when needed'))
}
