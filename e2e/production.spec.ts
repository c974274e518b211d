import { test as base, expect } from '@playwright/test'
import { App } from './support/app'
import { checkIn } from './support/check-in'
import { ANA, fillCoordinator } from './support/coordinator'
import { startRelease } from './support/release'

const test = base.extend<{ release: Awaited<ReturnType<typeof startRelease>> }>({
  release: [
    async ({ browserName: _ }, provide) => {
      const release = await startRelease()
      await provide(release)
      await release.close()
    },
    { timeout: 900_000 },
  ],
  baseURL: ({ release }, provide) => provide(release.url),
})

test('the built release sends an alert, signs a caregiver in and reopens offline @production', async ({
  page,
  request,
  release,
  browser,
}) => {
  const headers = (await request.get('/')).headers()
  expect(headers['content-security-policy']).toContain("default-src 'self'")
  expect(headers['x-content-type-options']).toBe('nosniff')
  const script = /src="([^"]+\.js)"/.exec(await (await request.get('/')).text())![1]
  expect((await request.get(script)).headers()).toMatchObject({
    'content-encoding': expect.stringMatching(/gzip|br/),
    'cache-control': expect.stringContaining('immutable'),
  })
  const { etag } = (await request.head(release.aModel)).headers()
  expect((await request.get(release.aModel, { headers: { 'If-None-Match': etag } })).status()).toBe(
    304
  )

  const app = new App(page, null!)
  await app.setUp({ coordinator: fillCoordinator })
  await checkIn(app, { pain: 8, mood: 4 })
  await expect
    .poll(() => release.webhooks)
    .toEqual([expect.objectContaining({ channel: 'sms', kind: 'checkin' })])

  const caregiver = await (await browser.newContext()).newPage()
  await caregiver.goto('/caregiver')
  await caregiver.getByRole('textbox').fill(ANA.email)
  await caregiver.getByRole('textbox').press('Enter')
  await expect.poll(() => release.mails).toHaveLength(1)
  await caregiver
    .getByRole('textbox', { name: /code/i })
    .fill(/\b\d{6}\b/.exec(release.mails[0])![0])
  await caregiver.getByRole('button', { name: 'Sign in', exact: true }).click()
  await expect(caregiver.getByRole('button', { name: 'Acknowledge' })).toBeVisible()

  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await release.close()
  await page.reload()
  await expect(app.text('Pain 8 out of 10, and mood good.')).toBeVisible()
})
