import { findCheckIn } from '@/db/check-ins'
import { insertCoordinator } from '@/db/coordinators'
import { updateProfile } from '@/db/profiles'
import { saveCheckIn } from '@/lib/care/check-ins'
import { shareTrends } from '@/lib/care/trend-sharing'
import type { ClientApi } from '@/lib/ports/client'
import { checkInRoutines } from '@/lib/routines/check-ins'
import { concernsOf } from '@/lib/rules/check-in'
import { DAY, HOUR } from '@/lib/rules/local-time'
import { newProfile } from '@/lib/rules/profile'
import { describeTrend } from '@/lib/rules/trends'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createTestCare } from '../helpers/care'
import { startTalk } from '../helpers/talk'

async function begin(alertCheckins = true) {
  const client = { putTrends: vi.fn(), withdrawTrends: vi.fn() }
  const { care, world } = await createTestCare({ api: { client: client as unknown as ClientApi } })
  await insertCoordinator(care.db, {
    id: care.newId(),
    name: 'Ana',
    phone: '+12025550123',
    email: null,
    alertFalls: true,
    alertCheckins,
    alertMissedDoses: true,
    alertSilence: false,
    linkedAccountId: null,
    linkEnded: false,
  })
  const alerts = async (pain: number, mood: number) =>
    (await saveCheckIn(care, { pain, mood })).raisedAlert
  return { care, world, client, alerts }
}

test('the three rules', () => {
  const mood = fc.integer({ min: 1, max: 5 })
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 }),
      mood,
      fc.array(mood, { maxLength: 3 }),
      (pain, today, earlier) => {
        const total = earlier.reduce((sum, each) => sum + each, 0)
        const fell = earlier.length > 0 && total >= (today + 2) * earlier.length
        const concerns = concernsOf({ pain, mood: today }, earlier, newProfile('', new Date()))
        expect(concerns).toEqual(
          [pain >= 7 && 'pain', today <= 2 && 'mood', fell && 'mood_drop'].filter(Boolean)
        )
      }
    ),
    { seed: 1, numRuns: 500 }
  )
})

test('an edit alerts again only for a threshold that was not yet crossed', async () => {
  const { care, alerts } = await begin()
  expect([
    await alerts(8, 4),
    await alerts(9, 4),
    await alerts(2, 4),
    await alerts(8, 4),
    await alerts(8, 2),
  ]).toEqual([true, false, false, false, true])
  expect(await findCheckIn(care.db, '2027-01-07')).toMatchObject({
    pain: 8,
    mood: 2,
    alerted: true,
  })
})

test('the average is of the three days before, and no older', async () => {
  const { world, alerts } = await begin()
  await alerts(0, 5)
  world.advance(3 * DAY)
  expect(await alerts(0, 3)).toBe(true)
  await alerts(0, 5)
  world.advance(4 * DAY)
  expect(await alerts(0, 3)).toBe(false)
})

test('with nobody to tell, it is not marked as alerted', async () => {
  const { care, alerts } = await begin(false)
  expect(await alerts(9, 1)).toBe(false)
  expect(await findCheckIn(care.db, '2027-01-07')).toMatchObject({ alerted: false })
})

test('a spoken check-in is read back, saved, and takes a note', async () => {
  const { care } = await begin()
  const { say } = await startTalk(care)
  expect(await say("let's do my check-in")).toContain('How is your pain')
  expect(await say('eleven')).toContain('from 0 to 10')
  expect(await say('about an eight')).toContain('your mood')
  expect(await say('four')).toBe('Pain 8 out of 10, and mood good. Is that right?')
  expect(await say('yes')).toContain('sending word to your coordinator')
  await say('yes')
  await say('My hip kept me awake')
  await say('yes')
  expect(await findCheckIn(care.db, '2027-01-07')).toMatchObject({
    pain: 8,
    mood: 4,
    note: 'My hip kept me awake',
  })
})

test('it is spoken at its time only when proactive, and not once done', async () => {
  const { care, world, alerts } = await begin()
  const spoken = async () => (await checkInRoutines[0](care, world.now)).prompts?.length ?? 0
  expect(await spoken()).toBe(0)
  world.advance(2 * HOUR)
  expect(await spoken()).toBe(1)
  await updateProfile(care.db, { proactive: false })
  expect(await spoken()).toBe(0)
  await updateProfile(care.db, { proactive: true })
  await alerts(1, 4)
  expect(await spoken()).toBe(0)
})

test('scores leave only while shared, without the note, and are taken back', async () => {
  const { care, client } = await begin()
  await saveCheckIn(care, { pain: 3, mood: 4, note: 'Private' })
  await shareTrends(care)
  expect(client.putTrends).not.toHaveBeenCalled()

  Object.assign(care.api, { transport: { clientId: async () => 'c' } })
  for (const wanted of [true, true, false, false]) {
    await updateProfile(care.db, { shareTrends: wanted })
    await shareTrends(care)
  }
  expect(client.putTrends.mock.calls).toEqual([[[{ date: '2027-01-07', pain: 3, mood: 4 }]]])
  expect(client.withdrawTrends).toHaveBeenCalledOnce()
})

test('a trend in words', () => {
  const points = [2, 2, 5, 6].map((pain, day) => ({ date: `2027-01-0${day + 4}`, pain, mood: 4 }))
  const period = { today: '2027-01-07', days: 7 }
  expect(describeTrend(points, 'pain', period)).toBe(
    'Pain was 3.8 out of 10 on average, over 4 check-ins, and worse lately.'
  )
  expect(describeTrend(points, 'mood', { ...period, today: '2027-02-07' })).toBe(
    'No check-ins in the last 7 days.'
  )
})
