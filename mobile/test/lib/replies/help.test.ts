import { listIncidents } from '@/db/incidents'
import { readProfile } from '@/db/profiles'
import { saveCoordinator } from '@/lib/care/alerts/coordinators'
import { endCountdowns } from '@/lib/care/alerts/deadlines'
import { reportFall } from '@/lib/care/alerts/falls'
import { listStandings } from '@/lib/care/alerts/standing'
import { announceCountdown } from '@/lib/replies/help/countdown'
import { announceAlarm } from '@/lib/replies/help/progress'
import { isAlarming } from '@/lib/rules/alerts/incident'
import { ANA } from '@/test/helpers/alert-phone'
import { createTestCare } from '@/test/helpers/care'
import { startTalk } from '@/test/helpers/talk'
import { expect, test } from 'vitest'

async function start(coordinators = [ANA]) {
  const { care, world } = await createTestCare()
  for (const details of coordinators) await saveCoordinator(care, details)
  const latest = async () => (await listIncidents(care.db))[0]
  const talk = await startTalk(care)
  const prompt = async () =>
    talk.announce(await announceCountdown(care, await latest()), { standing: true })
  return { care, world, latest, talk, prompt }
}

test('help waits five seconds from the end of its prompt, and "cancel" stops it', async () => {
  const { care, talk, latest, prompt } = await start()
  expect(await talk.say("I've fallen")).toBe("I'm going to tell Ana. Say cancel to stop me.")
  expect(+(await latest()).dueAt - +care.now()).toBe(5000)
  expect(await prompt()).toBe('')
  await talk.say('maybe cancel it later')
  await talk.say('What time is it?')
  expect(await latest()).toMatchObject({ stage: 'countdown' })
  await talk.say('Cancel.')
  expect(await latest()).toMatchObject({ stage: 'dropped', allClear: 'owed' })
})

test('an overheard cry gets the 30-second question', async () => {
  const { care, talk, latest } = await start()
  expect(await talk.speak('Help me')).toContain('Are you OK?')
  expect(+(await latest()).dueAt - +care.now()).toBe(30_000)
  await talk.speak("I'm fine")
  expect(await latest()).toMatchObject({ stage: 'dropped' })
})

test.each([
  ["I'm OK", 'dropped'],
  ['help', 'queued'],
  ["I'm not OK", 'queued'],
  ['what was that', 'countdown'],
  ['stop', 'countdown'],
])('%j to "Are you OK?" leaves the alert %s', async (answer, stage) => {
  const { care, talk, prompt } = await start()
  await reportFall(care, 0.9)
  await prompt()
  await talk.say(answer)
  expect(await listIncidents(care.db)).toMatchObject([{ stage }])
})

test.each(['Stop', 'Turn off the alarm'])(
  '%j stops the alarm minutes later, without the wake phrase',
  async (words) => {
    const { care, world, talk, latest } = await start([])
    await reportFall(care, 0.9)
    world.advance(30_000)
    await endCountdowns(care)
    await talk.announce(announceAlarm(care, (await listStandings(care, isAlarming))[0]), {
      standing: true,
    })
    await talk.pass(130_000)
    expect(await talk.speak(words)).toBe('The alarm is off.')
    expect(await latest()).toMatchObject({ alarmStopped: true, allClear: null })
  }
)

test('going away asks for the day, and is read back before it is saved', async () => {
  const { care, talk } = await start()
  expect(await talk.say("I'm going away")).toBe('Which day will you be back?')
  expect(await talk.say('on Monday')).toContain('until Monday, January 11?')
  expect((await readProfile(care.db)).awayUntil).toBeNull()
  await talk.say('yes')
  expect((await readProfile(care.db)).awayUntil).toBe('2027-01-11')
  await talk.say("I'm back")
  expect((await readProfile(care.db)).awayUntil).toBeNull()
})
