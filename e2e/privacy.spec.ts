import * as day from './privacy/day'
import { kindOf, outside, readTally, recordRequests } from './privacy/outside'
import { isIn, PLANTED } from './privacy/planted'
import { exportJson } from './support/export'
import { expect, test } from './support/test'

test(
  'a word planted in each private field goes only where the disclosure says',
  { tag: '@privacy' },
  async ({ app, backend }) => {
    test.setTimeout(360_000)
    const sent = recordRequests(app)
    // Chat comes last, so that its context could hold all that went before.
    for (const part of [
      day.setUp,
      day.tryAppointments,
      day.tryEmail,
      day.tryMedicines,
      day.tryCheckIn,
      day.tryHelp,
      day.tryFallWatch,
      day.tryMemory,
      day.tryChatAndSearch,
    ])
      await test.step(part.name, () => part(app))

    await test.step('"What did you send today?" agrees with the requests', async () => {
      const kinds = sent.flatMap((request) => kindOf(request) ?? [])
      await app.type('What did you send today?')
      await expect.poll(() => app.spoken()).toContain('Your voice never leaves this device.')
      const told = readTally(app.spoken())
      expect(Object.keys(told).sort()).toEqual([...new Set(kinds)].sort())
      for (const [kind, times] of Object.entries(told)) {
        const seen = kinds.filter((each) => each === kind).length
        if (MAY_BE_CUT_SHORT.includes(kind)) expect(times, kind).toBeGreaterThanOrEqual(seen - 1)
        else expect(times, kind).toBe(seen)
      }
    })

    const exported = await exportJson(app)
    await backend.settle()
    const pieces = await outside(app, sent)
    const placesOf = (planted: string) =>
      [...new Set(pieces.filter(([, text]) => isIn(text, planted)).map(([place]) => place))].sort()

    await test.step('each word is on the device, and outside it only where allowed', () => {
      for (const [field, [planted, allowed]] of Object.entries(PLANTED)) {
        expect.soft(placesOf(planted), field).toEqual([...allowed].sort())
        expect.soft(isIn(exported, planted), `${field} exported`).toBe(field !== 'forgottenMemory')
      }
    })

    await test.step('secrets stay out of logs, the database and the export', async () => {
      const stored = await app.page.evaluate(() => Object.entries<string>(localStorage))
      const secret = (name: string) => stored.find(([key]) => key.includes(name))![1]
      const mailToken = secret('mail-token')
      const deviceToken = JSON.parse(secret('device-credential')).token
      expect(placesOf(mailToken).join()).toMatch(/^(POST \/mail\/[\w-]+,?)+$/)
      expect(placesOf(deviceToken).join()).toMatch(/^((GET|PUT|POST) [\w/-]+,?)+$/)
      for (const token of [mailToken, deviceToken]) expect(exported).not.toContain(token)
      expect(backend.logs.join()).toContain('/assistant/chat')
    })

    await test.step('nothing goes to another origin, and no body could hold sound or pictures', () => {
      expect([...new Set(sent.map(({ origin }) => origin))]).toEqual([backend.url])
      for (const { route, body } of sent) expect(body.length, route).toBeLessThan(2000)
    })
  }
)

// One that is called off is logged though it never left. And the page leaves for the mail
// provider's sign-in, which can lose the entry that it was writing.
const MAY_BE_CUT_SHORT = ['Standby alerts', 'Medicine name lookup', 'Connection checks', 'Email']
