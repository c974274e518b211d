import type { App } from '../support/app'
import { expect as usualExpect } from '../support/test'

// A request that a jump of the clock cuts off is tried again after 30 seconds.
export const expect = usualExpect.configure({ timeout: 45_000 })

/** "Sun 08:00" in New York, from Wednesday 10 March 2027. Its clocks go forward on Sunday at 02:00. */
export function instant(when: string): Date {
  const [day, time] = when.split(' ')
  const wall = `2027-03-${10 + DAYS.indexOf(day)}T${time}`
  return new Date(`${wall}${wall < '2027-03-14T02:00' ? '-05:00' : '-04:00'}`)
}

export function wallClock(at: unknown): string {
  return WALL_CLOCK.format(new Date(at as string))
}

/** A client's days, told by the wall clock. */
export function diary(app: App) {
  const { backend } = app
  const holds = async () => (await backend.dump()).held_alerts ?? []

  /** Lived hours would give the phone time to put its held alerts off. A jump must wait for that. */
  async function at(when: string) {
    const dueBefore = async () =>
      (await holds()).filter(
        ({ due_at }) => +new Date(due_at as string) <= +instant(when) + MARGIN_MS
      )
    await expect.poll(dueBefore, { intervals: [50], message: `held before ${when}` }).toEqual([])
    await app.jumpTo(instant(when))
  }

  return {
    at,
    /** For a phone that is closed or offline, and so can put nothing off. */
    outOfTouchAt: (when: string) => app.jumpTo(instant(when)),

    async untilHeld(alert: RegExp) {
      await expect
        .poll(async () => (await holds()).map((held) => `${held.kind} ${wallClock(held.due_at)}`))
        .toContainEqual(expect.stringMatching(alert))
    },

    untilTexts: (count: number) => expect.poll(() => backend.gateway.texts()).toHaveLength(count),

    async takePills() {
      await app.hears('Please say taken, skip or snooze.')
      await app.say('taken', 'as taken.')
    },

    async checkIn(pain: string = 'two') {
      await app.hears('How is your pain today')
      await app.say(pain, 'And your mood')
      await app.say('four', 'Is that right?')
      await app.say('yes', 'Would you like to add a note?')
    },
  }
}

const MARGIN_MS = 10 * 60_000
const DAYS = ['Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue']

const WALL_CLOCK = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
})
