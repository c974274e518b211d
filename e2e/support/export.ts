import JSZip from 'jszip'
import { readFile } from 'node:fs/promises'
import type { App } from './app'

/** From a tab: the JSON inside the file that "Export my data" downloads. It ends on Settings. */
export async function exportJson(app: App): Promise<string> {
  await app.page.getByRole('tab', { name: 'Settings' }).click()
  const download = app.page.waitForEvent('download', { timeout: 0 })
  await app.tap('Export my data')
  const zip = await JSZip.loadAsync(await readFile(await (await download).path()))
  return zip.file(/\.json$/)[0].async('string')
}
