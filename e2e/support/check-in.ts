import { expect } from '@playwright/test'
import type { App } from './app'

/** From Home. It ends on Check-in. */
export async function checkIn(
  app: App,
  { pain, mood, note = '' }: { pain: number; mood: number; note?: string }
) {
  await app.tap('Check-ins')
  await app.page.getByRole('radio', { name: String(pain), exact: true }).click()
  await app.page.getByRole('radio', { name: `${mood}, ` }).click()
  await app.field('Note').fill(note)
  await app.tap('Save check-in')
  await expect(app.text('Done for today')).toBeVisible()
}
