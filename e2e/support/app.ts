import { expect, type Locator, type Page } from '@playwright/test'
import type { Backend } from './backend'
import { installVoiceBox } from './voice-box'

type Step = (app: App) => Promise<unknown>

/** A person using the client's app. */
export class App {
  private speech: string[] = []

  constructor(
    public page: Page,
    readonly backend: Backend
  ) {}

  static async attach(page: Page, backend: Backend, now: Date): Promise<App> {
    const app = new App(page, backend)
    await page.context().clock.install({ time: now })
    await installVoiceBox(page.context(), (text) => void app.speech.push(text))
    return app
  }

  /** Goes through setup. A step's function fills that step in before it is left. */
  async setUp(
    steps: { profile?: Step; medicines?: Step; coordinator?: Step; checkIn?: Step } = {}
  ) {
    await this.page.goto('/')
    await this.tap('Start setup')
    await this.field('Your name').fill('Rose Alder')
    await steps.profile?.(this)
    await this.tap('Continue')
    await expect(this.text('Step 2 of 5')).toBeVisible()
    await this.tap('Continue')
    await expect(this.text('Step 3 of 5')).toBeVisible()
    await steps.medicines?.(this)
    await this.tap('Continue')
    await expect(this.text('Step 4 of 5')).toBeVisible()
    await steps.coordinator?.(this)
    await this.tap(steps.coordinator ? 'Continue' : 'Skip')
    await expect(this.text('Step 5 of 5')).toBeVisible()
    await steps.checkIn?.(this)
    await this.tap('Finish')
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible()
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  field(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true })
  }

  text(words: string | RegExp): Locator {
    return this.page.getByText(words).filter({ visible: true }).first()
  }

  tap(name: string | RegExp) {
    return this.button(name).click()
  }

  /** Types a request on Home, or in the dock of another screen. */
  async type(request: string) {
    const box = this.field('Type to Clementine')
    await expect(box.or(this.button('Type instead')).first()).toBeVisible()
    if (!(await box.isVisible())) await this.tap('Type instead')
    await box.fill(request)
    await box.press('Enter')
  }

  /** All that was spoken since the last `hears`. */
  spoken(): string {
    return this.speech.join(' ')
  }

  /** Waits until these words are spoken, and forgets the speech up to them. */
  async hears(words: string | RegExp) {
    await expect.poll(() => this.spoken(), { intervals: [50] }).toMatch(words)
    const all = this.spoken()
    const heard = typeof words === 'string' ? words : words.exec(all)![0]
    this.speech = [all.slice(all.indexOf(heard) + heard.length)]
  }

  /** Types, and waits for the reply. */
  async say(words: string, reply: string | RegExp) {
    await this.type(words)
    await this.hears(reply)
  }

  async now(): Promise<Date> {
    return new Date(await this.page.evaluate(() => Date.now()))
  }

  /** Jumps the browser's and the server's clocks, as if the device had slept until then. */
  async jumpTo(time: string | Date) {
    const target = new Date(time)
    const { clock } = this.page.context()
    // The server first, or a delay that the app files just after its jump would be jumped again.
    await this.backend.setTime(target)
    if (this.page.isClosed()) await clock.setSystemTime(target)
    else await clock.fastForward(Math.max(0, target.getTime() - (await this.now()).getTime()))
  }

  /** Lets time pass in steps, so that everything on the way has its turn. */
  async pass(ms: number, stepMs: number = ms) {
    for (let passed = 0; passed < ms; passed += stepMs) {
      await this.jumpTo(new Date((await this.now()).getTime() + Math.min(stepMs, ms - passed)))
      await this.page.waitForTimeout(100)
    }
  }

  close() {
    return this.page.close()
  }

  async reopen(path: string = '/') {
    if (this.page.isClosed()) this.page = await this.page.context().newPage()
    await this.page.goto(path)
  }
}
