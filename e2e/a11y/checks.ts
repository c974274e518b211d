import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

// Each check returns its findings in words, so that a failure says what to mend.

export async function axeViolations(page: Page) {
  // Sending axe takes longer than running it, so a page that has it is not sent it again.
  const axeSource = (await page.evaluate(`'axe' in window`)) ? ';' : undefined
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    })
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  )
}

export function layoutFaults(page: Page) {
  return page.evaluate((controls) => {
    const faults: string[] = []
    for (const element of document.querySelectorAll<HTMLElement>('body *:not(svg *)')) {
      const { left, right, width, height } = element.getBoundingClientRect()
      if (width === 0 || element.closest('[inert]')) continue
      const name = () => element.ariaLabel ?? element.textContent.slice(0, 40)
      if (left < -1 || right > innerWidth + 1) faults.push(`wider than the window: ${name()}`)
      if (element.matches(controls) && Math.round(Math.min(width, height)) < 56)
        faults.push(`a target of ${width} by ${height}: ${name()}`)
      if (element.matches('main > [tabindex="0"]') && height < innerHeight * 0.4)
        faults.push(`only ${height} left for the content`)
    }
    return faults
  }, CONTROLS)
}

/** Presses Tab once round the page, or round the dialog that is open. */
export async function keyboardFaults(page: Page) {
  const walk = await page.evaluateHandle((controls) => {
    const front = [...document.querySelectorAll('[role="alertdialog"]')].at(-1) ?? document.body
    const isUsable = (element: Element) =>
      element.checkVisibility() && !element.matches(':disabled, [aria-disabled="true"]')
    // Arrow keys move within a group of choices.
    const stopOf = (element: Element) => element.closest('[role="radiogroup"]') ?? element
    const nameOf = (element: Element) => element.ariaLabel ?? element.textContent.slice(0, 40)
    const wanted = [...front.querySelectorAll(controls)].filter(isUsable).map(stopOf)
    const reached: Element[] = []
    const faults: string[] = []
    return {
      isRound() {
        const focused = document.activeElement!
        // A date has a stop for each of its parts.
        if (focused === document.body || stopOf(focused) === reached.at(-1))
          return focused !== document.body && !focused.matches('input')
        if (reached.includes(stopOf(focused))) return true
        reached.push(stopOf(focused))
        const { outlineStyle, outlineWidth } = getComputedStyle(focused)
        if (outlineStyle === 'none' || parseFloat(outlineWidth) < 3)
          faults.push(`no focus ring: ${nameOf(focused)}`)
        if (!front.contains(focused) || focused.closest('[aria-hidden="true"]'))
          faults.push(`reached though covered: ${nameOf(focused)}`)
        return false
      },
      faults: () => [
        ...faults,
        ...wanted
          .filter((element) => isUsable(element) && !reached.includes(element))
          .map((element) => `never reached: ${nameOf(element)}`),
      ],
    }
  }, CONTROLS)
  const most = 10 + 4 * (await page.locator(CONTROLS).count())
  for (let presses = 0; presses < most; presses++) {
    await page.keyboard.press('Tab')
    if (await walk.evaluate(({ isRound }) => isRound())) break
  }
  return walk.evaluate(({ faults }) => faults())
}

export function runningAnimations(page: Page) {
  return page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ playState }) => playState === 'running')
      .map(({ effect }) => `moving: ${(effect as KeyframeEffect).target?.outerHTML.slice(0, 80)}`)
  )
}

const ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox']
const CONTROLS = `a[href], button, input, textarea, ${ROLES.map((role) => `[role="${role}"]`)}`
