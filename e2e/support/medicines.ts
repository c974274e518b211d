import { expect } from '@playwright/test'
import type { App } from './app'

type NewMedicine = {
  name: string
  dose?: string
  times?: string[]
  nickname?: string
  notes?: string
  pillsLeft?: number
}

/** Adds a daily medicine through the form: in setup, on Home or on Medicines, where it ends. */
export async function addMedicine(app: App, medicine: NewMedicine) {
  await expect(app.button('Add a medicine').or(app.button('Medicines')).first()).toBeVisible()
  if (await app.button('Medicines').isVisible()) await app.tap('Medicines')
  await app.tap('Add a medicine')
  await fillMedicine(app, medicine)
  await app.tap('Save medicine')
  await expect(app.button('Add a medicine')).toBeVisible()
}

export async function fillMedicine(app: App, medicine: NewMedicine) {
  const { name, dose = '1 tablet', times = ['08:00'], nickname, notes, pillsLeft } = medicine
  await app.field('Medicine name').fill(name)
  await app.field('Dose').fill(dose)
  for (const [at, time] of times.entries()) {
    if (at > 0) await app.tap('Add another time')
    await app.field(`Time ${at + 1}`).fill(time)
  }
  if (nickname) await app.field('Nickname').fill(nickname)
  if (notes) await app.field('Notes').fill(notes)
  if (pillsLeft) await app.field('Pills left').fill(String(pillsLeft))
}
