import type { Page } from '@playwright/test'

/** From Welcome: chooses a file with this content. */
export async function restoreExport(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Restore from an export' }).click()
  await (
    await chooser
  ).setFiles({ name: 'export', mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
}
