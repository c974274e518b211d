import { listAlertsOf } from '@/db/alerts'
import { listFallEvents } from '@/db/fall-events'
import { alarmTimes } from '@/lib/care/alerts/alarm-times'
import { reportFall } from '@/lib/care/alerts/falls'
import { askForHelp, cancelAlert, declareAllWell, stopAlarm } from '@/lib/care/alerts/help'
import { raiseCheckInAlert } from '@/lib/care/alerts/raise'
import { HOUR, MINUTE, SECOND } from '@/lib/rules/local-time'
import { startPhone, type Phone } from '@/test/helpers/alert-phone'
import { describe, expect, test } from 'vitest'

async function fall(phone: Phone) {
  await reportFall(phone.care, 0.9)
  await phone.pass(0)
  return (await lastFall(phone)).id
}
const lastFall = async ({ care }: Phone) => (await listFallEvents(care.db))[0]
const posts = ({ server }: Phone) => server.requests.filter(({ route }) => route === 'POST /alerts')

describe('a fall', () => {
  test('is sent after 30 seconds, to those who take falls, and the answer is spoken', async () => {
    const phone = await startPhone([{}, { name: 'Ben', alertFalls: false }])
    const id = await fall(phone)
    await fall(phone)
    expect(phone.said()).toBe("Are you OK? If you don't answer, I'll tell Ana.")
    await phone.pass(29 * SECOND)
    expect(phone.server.texts()).toEqual([])

    await phone.pass(5 * SECOND)
    expect(phone.server.texts()).toMatchObject([{ id, fromHold: false, to: [{ name: 'Ana' }] }])
    expect(phone.said()).toContain('It went to Ana. Nobody has answered yet.')
    const [alert] = await listAlertsOf(phone.care.db, id)
    expect(await listFallEvents(phone.care.db)).toMatchObject([
      { outcome: 'alerted', alertIds: [alert.id] },
    ])
    expect(await alarmTimes(phone.care)).toEqual([])

    phone.server.raised[0].seenBy = 'Ana'
    await phone.pass(MINUTE)
    await phone.open()
    expect(phone.said()).toBe('Ana has seen your alert. If you need help now, call 911.')
  })

  test('cancelled in time sends nothing, also after a restart', async () => {
    const phone = await startPhone()
    const id = await fall(phone)
    await phone.pass(20 * SECOND)
    phone.said()
    await phone.open()
    expect(phone.said()).toContain('Are you OK?')
    await cancelAlert(phone.care, id)
    await phone.pass(2 * MINUTE)
    expect(phone.server.texts()).toEqual([])
    expect(await lastFall(phone)).toMatchObject({ outcome: 'cancelled', alertIds: [] })
  })

  test('goes once from its hold if the phone dies', async () => {
    const phone = await startPhone()
    await fall(phone)
    phone.kill()
    await phone.pass(44 * SECOND)
    expect(phone.server.texts()).toEqual([])
    await phone.pass(SECOND)
    expect(phone.server.texts()).toMatchObject([{ fromHold: true }])

    phone.said()
    await phone.sleep(HOUR)
    await phone.open()
    expect(phone.server.texts()).toHaveLength(1)
    expect(await lastFall(phone)).toMatchObject({ outcome: 'alerted' })
    expect(phone.said()).not.toMatch(/alarm|Are you OK/)
  })

  test('offline, is retried every 30 seconds for 10 minutes, sounds the alarm and goes late', async () => {
    const phone = await startPhone()
    phone.server.fault = 'offline'
    const id = await fall(phone)
    expect(await alarmTimes(phone.care)).toEqual([{ id, at: new Date(Date.now() + 10.5 * MINUTE) }])
    await phone.pass(30 * SECOND)
    expect(phone.said()).toContain('Your alert has not gone.')
    expect(await listAlertsOf(phone.care.db, id)).toMatchObject([{ status: 'queued' }])

    await phone.pass(10 * MINUTE - 1)
    expect(await phone.isAlarming()).toBe(false)
    await phone.pass(1)
    const times = posts(phone).map(({ at }) => at - posts(phone)[0].at)
    expect(times).toEqual(Array.from({ length: 21 }, (_, at) => at * 30 * SECOND))
    expect(await listAlertsOf(phone.care.db, id)).toMatchObject([{ status: 'failed' }])
    await phone.open()
    expect(await phone.isAlarming()).toBe(true)

    await stopAlarm(phone.care)
    await phone.sleep(HOUR)
    await phone.reconnect()
    expect(phone.server.texts()).toMatchObject([{ id, ageMs: HOUR + 10.5 * MINUTE }])
    expect(await lastFall(phone)).toMatchObject({ outcome: 'alert_failed' })
  })

  test('cancelled offline, may go out, and is followed by an all-clear', async () => {
    const phone = await startPhone()
    const id = await fall(phone)
    phone.server.fault = 'offline'
    await cancelAlert(phone.care, id)
    await phone.pass(2 * MINUTE)
    expect(phone.said()).toContain('Your alert may still go out.')

    await phone.open()
    await phone.reconnect()
    expect(phone.server.texts()).toMatchObject([{ fromHold: true, cleared: true }])
    expect(phone.said()).toContain("I'm telling Ana that you're OK.")
  })

  test('whose post arrives after its all-clear gets another', async () => {
    const phone = await startPhone()
    const id = await fall(phone)
    phone.server.fault = (route) => (route === 'POST /alerts' ? 'slow' : 'none')
    await phone.pass(31 * SECOND)
    await declareAllWell(phone.care, id)
    await phone.pass(2 * MINUTE)
    expect(phone.server.texts()).toMatchObject([{ id, cleared: true }])
  })

  test('is never called sent while the gateway fails, and sounds the alarm', async () => {
    const phone = await startPhone()
    phone.server.gatewayFails = true
    await fall(phone)
    await phone.pass(2 * MINUTE)
    await phone.sleep(9 * MINUTE)
    const said = phone.said()
    expect(said).toContain("The text isn't getting through.")
    expect(said).not.toContain('sent')
    expect(await phone.isAlarming()).toBe(true)
    expect(await lastFall(phone)).toMatchObject({ outcome: 'alert_failed' })

    phone.server.gatewayFails = false
    await phone.pass(5 * SECOND)
    expect(phone.said()).toContain('Your alert has been sent.')
    expect(await phone.isAlarming()).toBe(false)
  })

  test('is posted again if the server loses it before any text has gone', async () => {
    const phone = await startPhone()
    phone.server.gatewayFails = true
    await fall(phone)
    await phone.pass(40 * SECOND)
    phone.server.forget()
    phone.server.gatewayFails = false
    await phone.pass(MINUTE)
    expect(phone.server.texts()).toHaveLength(1)
  })

  test('is not held back by a clock that is set back', async () => {
    const phone = await startPhone()
    phone.server.fault = 'offline'
    await fall(phone)
    phone.clockErrorMs -= 5 * HOUR
    await phone.pass(MINUTE)
    expect(posts(phone)).not.toEqual([])
    phone.clockErrorMs -= 5 * HOUR
    await phone.pass(11 * MINUTE)
    expect(await phone.isAlarming()).toBe(true)
  })
})

describe('help', () => {
  test('goes to everyone five seconds after its prompt has been spoken', async () => {
    const phone = await startPhone([{}, { name: 'Ben', alertFalls: false }])
    await askForHelp(phone.care)
    await phone.pass(4 * SECOND)
    await phone.announced[0].afterSpoken!('finished')
    await phone.pass(5 * SECOND - 1)
    expect(phone.server.texts()).toEqual([])
    await phone.pass(1)
    await askForHelp(phone.care)
    await phone.pass(MINUTE)
    expect(phone.server.texts()).toMatchObject([
      { kind: 'help', to: [{ name: 'Ana' }, { name: 'Ben' }] },
    ])
  })

  test.each(['speech never ends', 'the app is closed'])('still goes if %s', async (mishap) => {
    const phone = await startPhone()
    await askForHelp(phone.care)
    await phone.pass(SECOND)
    if (mishap === 'the app is closed') phone.kill()
    await phone.pass(30 * SECOND)
    expect(phone.server.texts('help')).toMatchObject([{ fromHold: !phone.isOpen() }])
  })

  test.each([
    [true, { kind: 'fall', askedForHelp: true }],
    [false, { kind: 'help' }],
  ])(
    'skips a fall countdown and reaches everyone (Ben takes falls: %s)',
    async (alertFalls, details) => {
      const phone = await startPhone([{}, { name: 'Ben', alertFalls }])
      await fall(phone)
      await askForHelp(phone.care)
      await phone.pass(0)
      expect(phone.server.texts()).toMatchObject([{ details, to: [{}, {}] }])
      await phone.pass(MINUTE)
      expect(phone.server.texts()).toHaveLength(1)
      expect(await lastFall(phone)).toMatchObject({ outcome: 'alerted' })
    }
  )

  test('is held and posted while earlier requests hang', async () => {
    const phone = await startPhone()
    phone.server.fault = (_, body) => (body.includes('"help"') ? 'none' : 'hang')
    await phone.care.db.atomically((tx) => raiseCheckInAlert(phone.care, tx, ['pain']))
    await phone.open()
    const { id } = await askForHelp(phone.care)
    await phone.pass(0)
    expect(phone.server.device().held.has(id)).toBe(true)
    await askForHelp(phone.care)
    await phone.pass(0)
    expect(phone.server.texts()).toMatchObject([{ id }])
  })

  test('is reported as not gone when a request has hung for 10 seconds', async () => {
    const phone = await startPhone()
    phone.server.fault = 'hang'
    await askForHelp(phone.care)
    await askForHelp(phone.care)
    await phone.pass(10 * SECOND - 1)
    expect(phone.said()).not.toContain('has not gone')
    await phone.pass(1)
    expect(phone.said()).toContain(
      "has not gone. I can't connect just now. I'll keep trying. If you need help now, call Ana or 911."
    )
  })

  test('with no coordinator says so and sounds the alarm, without any request', async () => {
    const phone = await startPhone([])
    await askForHelp(phone.care)
    await phone.pass(MINUTE)
    expect(phone.said()).toContain("I have nobody to tell, so I'm sounding the alarm.")
    expect(await phone.isAlarming()).toBe(true)
    expect(phone.server.requests).toEqual([])
  })
})
