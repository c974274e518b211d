import { listMessages } from '@/db/messages'
import { updateProfile } from '@/db/profiles'
import { afterWakePhrase } from '@/lib/conversation/listening/wake-phrase'
import { replyTo } from '@/lib/replies'
import type { Expectation } from '@/lib/replies/types'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { createTestCare } from '../helpers/care'
import { startTalk } from '../helpers/talk'

vi.mock('@/lib/replies', () => ({ replyTo: vi.fn() }))
vi.mock('@/lib/replies/help/overheard', () => ({
  replyToOverheardCry: async () => ({ say: 'Cry.' }),
}))
vi.mocked(replyTo).mockImplementation(async (_, __, { text }) => ({ say: `[${text}]` }))

async function begin() {
  const { care } = await createTestCare()
  const talk = await startTalk(care)
  const answer = vi.fn<Expectation['answer']>(async ({ text }) => ({ say: `<${text}>` }))
  async function startSaying(say: string) {
    talk.speaker.mode = 'held'
    const expect = { kind: 'dose', again: 'Again?', answer } as const
    await talk.announce({ key: 'prompt', rank: 'other', route: 'medicine', say, expect })
    talk.speaker.mode = 'instant'
  }
  return { care, talk, answer, startSaying }
}

describe('the wake phrase', () => {
  test.each([
    ['Hey, Clementine. What time is it?', 'What time is it?'],
    ['oh dear hey Clementine', ''],
    ['hay clement tine read my email', 'read my email'],
    ['I ate a clementine', null],
    ['oh my darling Clementine', null],
    ['hey Valentine', null],
    ['hey come on time to go', null],
  ])('in %j leaves %j', (text, request) => expect(afterWakePhrase(text)).toBe(request))

  test('works alone or in one breath, and nothing else is answered or stored', async () => {
    const { care, talk } = await begin()
    expect(await talk.speak('what time is it')).toBe('')
    expect([await listMessages(care.db, 9), talk.conversation.state.getState().heard]).toEqual([
      [],
      '',
    ])
    expect(await talk.speak('hey Clementine what time is it')).toBe('[what time is it]')
    await talk.speak('hey Clementine', 4000)
    expect([talk.phase(), talk.speaker.cues]).toEqual(['listening', ['listen']])
    expect(await talk.speak('read my email')).toBe('[read my email]')
  })

  test('when off, leaves the microphone closed between turns', async () => {
    const { care, talk } = await begin()
    await updateProfile(care.db, { wakeEnabled: false })
    await talk.spoken()
    expect(talk.microphone.isOpen()).toBe(false)
    talk.conversation.tap()
    expect(await talk.speak('what time is it')).toBe('[what time is it]')
    expect(talk.microphone.isOpen()).toBe(false)
  })
})

test('an overheard cry counts only when it is all that was said', async () => {
  const { talk } = await begin()
  expect(await talk.speak('the charity says that it could not manage without your', 100)).toBe('')
  expect(await talk.speak('help')).toBe('')
  expect(await talk.speak('help')).toBe('Cry.')
})

describe('the end of a turn', () => {
  test('comes at once after a whole request, and waits after an unfinished one', async () => {
    const { talk } = await begin()
    expect(await talk.speak('hey Clementine what time is it', 300)).toBe('[what time is it]')
    expect(await talk.speak('hey Clementine add the dentist on', 4000)).toBe('')
    expect(talk.conversation.state.getState().heard).toBe('add the dentist on')
    expect(await talk.speak('Friday at two')).toBe('[add the dentist on Friday at two]')
    expect(await talk.speak('hey Clementine add the dentist on', 5200)).toBe('[add the dentist on]')
  })

  test('comes later for someone who often pauses, and only timings are kept', async () => {
    const { care, talk } = await begin()
    for (let time = 0; time < 5; time++) {
      await talk.speak('hey Clementine add the dentist on', 2500)
      await talk.speak('Friday at two', 5200)
    }
    expect(await care.adapters.preferences.get('pauses')).toBe('[3000,3000,3000,3000,3000]')
    expect(await talk.speak('hey Clementine tell me about roses', 3000)).toBe('')
    expect(await talk.pass(2200)).toBe('[tell me about roses]')
  })

  test('comes sooner for someone who never pauses', async () => {
    const { talk } = await begin()
    expect(await talk.speak('hey Clementine tell me about roses', 3000)).toBe('')
    for (let time = 0; time < 16; time++) await talk.speak('hey Clementine what time is it')
    expect(await talk.speak('hey Clementine tell me about roses', 1300)).toBe(
      '[tell me about roses]'
    )
  })

  test('comes with a second tap, or when talk never stops', async () => {
    const { talk } = await begin()
    talk.conversation.tap()
    await talk.speak('add the dentist on', 300)
    talk.conversation.tap()
    expect(await talk.pass(100)).toBe('[add the dentist on]')
    talk.conversation.tap()
    await talk.pass(1000)
    talk.microphone.begin('and now the news')
    expect(await talk.pass(33_000)).toBe('[and now the news]')
  })
})

describe('her own voice', () => {
  const prompt = "Say taken, skip, stop, cancel, I'm OK, Hey Clementine, or help."

  test('changes nothing, whichever part of it is heard back', async () => {
    const { talk, answer, startSaying } = await begin()
    await fc.assert(
      fc.asyncProperty(fc.subarray(prompt.split(' '), { minLength: 1 }), async (words) => {
        await startSaying(prompt)
        expect([await talk.speak(words.join(' '), 1000), talk.phase()]).toEqual(['', 'speaking'])
      }),
      { seed: 1, examples: prompt.split(', ').map((part) => [[part]]) }
    )
    expect(answer).not.toHaveBeenCalled()
  })

  test('is no answer when its last word arrives late', async () => {
    const { talk, startSaying } = await begin()
    await startSaying('Say skip or taken.')
    talk.speaker.release()
    await talk.pass(200)
    talk.microphone.begin('taken')
    await talk.pass(400)
    talk.microphone.end()
    expect(await talk.pass(1000)).toBe('')
    expect(await talk.speak('taken')).toBe('<taken>')
  })

  test.each([
    ['is it done yet not taken', '<not taken>'],
    ['is it dunno taken', 'Again?'],
  ])('running into an answer, as in %j, never loses its start', async (heard, reply) => {
    const { talk, startSaying } = await begin()
    await startSaying('Is it done yet?')
    talk.microphone.begin(heard)
    await talk.pass(1000)
    talk.speaker.release()
    await talk.pass(1000)
    talk.microphone.end()
    expect(await talk.pass(5500)).toBe(reply)
  })

  test.each([
    ['the roses are stop', '', 'idle'],
    ['the roses hey Clementine', '', 'listening'],
    ["I can't breathe", 'Cry.', 'idle'],
    ['taken', '', 'speaking'],
  ])('with %j over it', async (heard, reply, phase) => {
    const { talk, startSaying } = await begin()
    await startSaying('I think the roses are out.')
    expect([await talk.speak(heard), talk.phase()]).toEqual([reply, phase])
  })
})

test('a recogniser that dies is restarted, and one that keeps dying is reported', async () => {
  const { talk } = await begin()
  const deafBecause = () => talk.conversation.state.getState().deafBecause
  talk.microphone.die()
  await talk.pass(500)
  expect([talk.microphone.isOpen(), deafBecause()]).toEqual([true, null])
  talk.microphone.trouble = 'failed'
  talk.microphone.die()
  await talk.pass(5000)
  expect(deafBecause()).toContain('stopped working')
  talk.microphone.trouble = null
  await talk.pass(35_000)
  expect([talk.microphone.isOpen(), deafBecause()]).toEqual([true, null])
})
