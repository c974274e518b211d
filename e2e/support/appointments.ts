import { expect } from '@playwright/test'
import type { App } from './app'

/** From Home. It ends on Appointments. */
export async function addAppointment(
  app: App,
  fields: Record<'Title' | 'Date' | 'Time', string> & { Location?: string; Notes?: string }
) {
  await app.tap('Appointments')
  await app.tap('Add an appointment')
  for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value)
  await app.tap('Save appointment')
  await expect(app.page.getByRole('group', { name: fields.Title })).toBeVisible()
}
