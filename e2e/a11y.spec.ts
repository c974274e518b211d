import { axeViolations, keyboardFaults, layoutFaults, runningAnimations } from './a11y/checks'
import { routeOf, routes } from './a11y/routes'
import { tours } from './a11y/tours'
import { expect, test } from './support/test'

const VIEWS = [
  {
    name: 'light, at the usual size',
    textScale: 1,
    options: { colorScheme: 'light' },
    checks: [axeViolations, layoutFaults, keyboardFaults],
  },
  {
    name: 'dark and still, at 200% on a small phone',
    textScale: 2,
    options: {
      colorScheme: 'dark',
      viewport: { width: 320, height: 568 },
      contextOptions: { reducedMotion: 'reduce' },
    },
    checks: [axeViolations, layoutFaults, runningAnimations],
  },
] as const

test('every route is on a tour @a11y', () => {
  expect(routes.filter((route) => !tours.some(({ covers }) => covers.test(route)))).toEqual([])
})

test('the checks find planted faults @a11y', async ({ page }) => {
  await page.setContent(`<main>
    <p style="color: #666; width: 999px">Wide and faint</p>
    <button style="outline: none">Tiny</button>
    <div role="button">Mouse only</div>
  </main>`)
  await page.evaluate('void document.body.animate({ rotate: "1deg" }, 1e6)')
  expect((await axeViolations(page)).join()).toContain('color-contrast-enhanced')
  expect((await layoutFaults(page)).join()).toMatch(/wider than the window.*a target of.*Tiny/)
  expect(await keyboardFaults(page)).toEqual(['no focus ring: Tiny', 'never reached: Mouse only'])
  expect(await runningAnimations(page)).toHaveLength(1)
})

for (const { name, textScale, options, checks } of VIEWS) {
  test.describe(name, { tag: '@a11y' }, () => {
    test.use(options)

    for (const tour of tours) {
      test(tour.name, async ({ app, page }) => {
        test.slow()
        await page.addInitScript(
          `localStorage['preference.settings'] ??= '{"textScale":${textScale}}'`
        )
        const visited = new Set<string>()

        await tour.walk(app, async (words) => {
          await expect(app.text(words)).toBeVisible()
          await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0)
          await expect(page).toHaveTitle(/^(.+ · Clementine|Clementine alert)$/)
          visited.add(routeOf(page.url()))
          for (const check of checks) expect.soft(await check(page), `at "${words}"`).toEqual([])
        })

        const missed = routes.filter((route) => tour.covers.test(route) && !visited.has(route))
        expect(missed, 'routes that were not visited').toEqual([])
      })
    }
  })
}
