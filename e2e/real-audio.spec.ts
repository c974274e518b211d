import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { recording, SLOW } from './support/microphone'
import { expect, test } from './support/test'

test.use({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'microphone-'))
      const file = join(folder, 'speech.wav')
      // A file cannot wait for the read-back, so it goes on saying yes, ever more slowly.
      const answers = [6, 8, 11, 15, 20].flatMap((seconds) => [seconds, 'yes'])
      writeFileSync(file, recording(1, 'add-dentist', ...answers))
      const args = [...launchOptions.args!, `--use-file-for-fake-audio-capture=${file}%noloop`]
      await provide({ ...launchOptions, args })
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],
})

test(
  'speech through the microphone books an appointment, and no sound leaves',
  { tag: '@real-audio' },
  async ({ app, page, context, backend }) => {
    test.slow()
    const requests: { url: string; bytes: number }[] = []
    context.on('request', (request) =>
      requests.push({ url: request.url(), bytes: request.postDataBuffer()?.length ?? 0 })
    )
    page.on('websocket', (socket) => requests.push({ url: socket.url(), bytes: Infinity }))

    await app.setUp()
    await expect(app.text('The microphone is off.')).toBeVisible()
    await page.getByRole('tab', { name: 'Settings' }).click()
    const wake = page.getByRole('switch', { name: 'Listen for “Hey Clementine”' })
    await wake.click()
    await expect(wake).not.toBeChecked()
    await page.getByRole('tab', { name: 'Home' }).click()
    expect(requests.filter(({ url }) => url.includes('/engines/'))).toEqual([])

    const before = requests.length
    await context.grantPermissions(['microphone'])
    await expect(app.text('Tap to talk.')).toBeVisible(SLOW)
    await app.tap('Talk to Clementine')
    await expect.poll(() => app.spoken(), SLOW).toMatch(/dentist.*Friday.*2:00.*\?.*remind/i)

    await app.tap('Appointments')
    const appointment = page.getByRole('group', { name: /dentist/i })
    for (const time of ['2:00 PM', '12:00 PM', '1:30 PM'])
      await expect(appointment).toContainText(time)
    expect(requests.map(({ url }) => url)).toContain(`${backend.url}/engines/speech/decoder.onnx`)
    expect(requests.filter(({ url }) => new URL(url).origin !== backend.url)).toEqual([])
    expect(
      requests.slice(before).filter(({ url, bytes }) => bytes > 0 || url.length > 200)
    ).toEqual([])
  }
)
