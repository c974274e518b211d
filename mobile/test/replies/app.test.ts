import { readProfile } from '@/db/profiles'
import { understand } from '@/lib/intents'
import { EXAMPLES } from '@/lib/replies/app/examples'
import { createTestCare } from '@/test/helpers/care'
import { context, rowsOf } from '@/test/helpers/sentences'
import { startTalk } from '@/test/helpers/talk'
import { expect, it } from 'vitest'

async function start(options?: Parameters<typeof createTestCare>[0]) {
  const { care } = await createTestCare(options)
  return { care, talk: await startTalk(care) }
}

it.each(Object.values(EXAMPLES).flat())('the example "%s" is understood', (text, _, means) => {
  const intent = understand(text, { ...context, medicines: [] })
  expect('action' in intent ? `${intent.route} ${intent.action}` : intent.route).toBe(means)
})

it('opens every screen by name, and says so', async () => {
  const { talk } = await start()
  const requests = rowsOf({
    '/': 'go home | take me to the home screen',
    '/today': 'open Today | show me today',
    '/settings': 'open settings | make the text bigger',
    '/medicines': 'open my medications | go to the pills page',
    '/appointments': 'open appointments | open my diary',
    '/check-in': 'open check-ins',
    '/email': 'go to e-mail',
    '/memory': 'open memory',
    '/fall-watch': 'start fall watch | open full watch',
    '/coordinators': 'open contacts | who are my coordinators',
    '/phrases': 'what can I say?',
    '/protection': 'open protection',
    back: 'go back',
  })
  for (const [text, screen] of requests) {
    expect(await talk.say(text), text).toMatch(/\w/)
    expect(talk.screens.splice(0), text).toEqual([screen])
  }
})

it("tells the time and date of the device's zone", async () => {
  const { talk } = await start({ now: '2027-01-08T03:30:00Z' })
  expect(await talk.say('what time is it')).toBe("It's 10:30 PM on Thursday, January 7.")
  expect(await talk.say('what day is it')).toBe('Today is Thursday, January 7, 2027.')
})

it('changes the speech rate within its limits, and can undo that', async () => {
  const { care, talk } = await start({ profile: { speechRate: 0.8 } })
  const rateAfter = async (text: string) => {
    await talk.say(text)
    return (await readProfile(care.db)).speechRate
  }
  expect(await rateAfter('slower')).toBe(0.6)
  expect(await rateAfter('slower')).toBe(0.5)
  expect(await talk.say('slower')).toBe("I can't speak any slower than this.")
  expect(await rateAfter('faster')).toBe(0.7)
  expect(await rateAfter('undo')).toBe(0.5)
})

it('pauses alerts only once that is confirmed, and starts them again', async () => {
  const { care, talk } = await start()
  const awayUntil = async () => (await readProfile(care.db)).awayUntil
  await talk.say("I'm away until Monday")
  expect(await awayUntil()).toBeNull()
  await talk.say('yes')
  expect(await awayUntil()).toBe('2027-01-11')
  await talk.say("I'm back")
  expect(await awayUntil()).not.toBe('2027-01-11')
})

it.each([
  ['yes', /cancel|call/i],
  ['no', /just say "help"/],
])('offers help to someone who feels unwell, and follows their %s', async (answer, reply) => {
  const { talk } = await start()
  expect(await talk.say('I feel dizzy')).toContain('Shall I get help')
  expect(await talk.say(answer)).toMatch(reply)
})

it('asks "Are you OK?" when they then say nothing', async () => {
  const { talk } = await start()
  await talk.say('I feel dizzy')
  expect(await talk.silence()).toContain('Are you OK?')
})
