import { listMessages } from '@/db/messages'
import { readAnswer } from '@/lib/intents/answers'
import type { Expecting } from '@/lib/intents/types'
import { replyTo } from '@/lib/replies'
import type { Announcement, Expectation, Reply } from '@/lib/replies/types'
import { beforeEach, describe, expect, test, vi } from 'vitest'
import { createTestCare } from '../helpers/care'
import { startTalk } from '../helpers/talk'

vi.mock('@/lib/replies', () => ({ replyTo: vi.fn() }))
const handler = vi.mocked(replyTo)
const standing = { standing: true }

beforeEach(() => {
  handler.mockReset().mockImplementation(async (_, { route }) => ({ say: `About ${route}.` }))
  vi.spyOn(console, 'error').mockImplementation(() => {})
})

async function begin() {
  const { care, world } = await createTestCare({ profile: { speechRate: 0.8 } })
  let setForeground = (_: boolean) => {}
  care.adapters.device.onForeground = (listener) => ((setForeground = listener), () => {})
  const talk = await startTalk(care)
  const stored = async () =>
    (await listMessages(care.db, 50)).reverse().map(({ route, text }) => `${route}: ${text}`)
  return { care, world, talk, stored, setForeground }
}

function asking(kind: Expecting, more: Partial<Expectation> = {}): Expectation {
  return {
    kind,
    again: `Again ${kind}?`,
    async answer({ text }) {
      const answer = kind === 'dictation' ? text : readAnswer(text, kind)
      return answer === null ? null : { say: `Got ${answer}.` }
    },
    ...more,
  }
}

function reminder(more: Partial<Announcement> = {}): Announcement {
  return { key: 'dose', rank: 'dose', route: 'medicine', say: 'Pills.', ...more }
}

const fall = (more: Partial<Announcement> = {}) =>
  reminder({
    key: 'fall',
    rank: 'safety',
    route: 'help',
    say: 'Are you OK?',
    expect: asking('fall'),
    ...more,
  })
const replyOnce = (reply: Reply) => handler.mockResolvedValueOnce(reply)

describe('a turn', () => {
  test('is routed, stored, spoken at the person’s rate, and opens its screen', async () => {
    const { talk, stored } = await begin()
    replyOnce({ say: 'Nothing is booked.', screen: '/appointments' })
    expect(await talk.say('Hey Clementine, when is my next appointment?')).toBe(
      'Nothing is booked.'
    )
    expect(await stored()).toEqual([
      'appointment: when is my next appointment?',
      'appointment: Nothing is booked.',
    ])
    expect([talk.screens, talk.speaker.manner?.rate, talk.phase()]).toEqual([
      ['/appointments'],
      0.8,
      'idle',
    ])
  })

  test('whose handler throws is apologised for', async () => {
    const { talk } = await begin()
    handler.mockRejectedValueOnce(new Error('disk full'))
    expect(await talk.say('read my email')).toMatch(/^Sorry, something went wrong/)
  })

  test('says one moment, streams by sentence and stores the whole reply once', async () => {
    const { talk, stored } = await begin()
    let release = () => {}
    async function* answer() {
      for (const sentence of ['First.', 'Second.']) {
        await new Promise<void>((resolve) => (release = resolve))
        yield sentence
      }
    }
    replyOnce({ say: answer() })
    void talk.conversation.submit('tell me a joke')
    expect([await talk.pass(1900), await talk.pass(200), talk.phase()]).toEqual([
      '',
      'One moment.',
      'thinking',
    ])
    release()
    expect(await talk.spoken()).toBe('First.')
    release()
    expect(await talk.spoken()).toBe('Second.')
    expect(await stored()).toEqual(['chat: tell me a joke', 'chat: First. Second.'])
  })

  test('is aborted by the next, and given up when it never ends', async () => {
    const { talk } = await begin()
    handler.mockImplementation(() => new Promise(() => {}))
    for (const text of ['tell me a joke', 'tell me a story']) {
      void talk.conversation.submit(text)
      await talk.spoken()
    }
    expect(handler.mock.calls.map(([, , turn]) => turn.signal.aborted)).toEqual([true, false])
    expect(await talk.pass(61_000)).toMatch(/^One moment. Sorry[^S]*$/)
    expect(talk.phase()).toBe('idle')
  })

  test('can be repeated and undone, once', async () => {
    const { talk } = await begin()
    replyOnce({ say: 'Saved.', undo: async () => ({ say: 'Undone.' }) })
    await talk.say('remember that I like tea')
    expect(await talk.say('say that again')).toBe('Saved.')
    expect(await talk.say('undo')).toBe('Undone.')
    expect(await talk.say('undo')).toBe('There is nothing to undo.')
    await talk.announce(reminder({ undo: async () => ({ say: 'Tap undone.' }) }))
    expect(await talk.say('undo')).toBe('Tap undone.')
  })
})

describe('a question', () => {
  test('gives its route to the answer, and asks again when there is none', async () => {
    const { talk, stored } = await begin()
    await talk.announce(reminder({ route: 'checkin', say: 'Pain?', expect: asking('pain') }))
    expect(await talk.say('purple')).toBe('Again pain?')
    expect(await talk.say('three')).toBe('Got 3.')
    expect((await stored()).every((line) => line.startsWith('checkin'))).toBe(true)
  })

  test('does not capture a yes after another request, or minutes later', async () => {
    const { talk, world } = await begin()
    for (const moveOn of [() => talk.say('what time is it'), () => world.advance(180_000)]) {
      replyOnce({ say: 'Delete it?', expect: asking('yes-no') })
      await talk.say('cancel my dentist appointment')
      await moveOn()
      expect(await talk.say('yes')).not.toContain('Got')
    }
  })

  test('of a prompt stays open until it is withdrawn, but a late yes is checked', async () => {
    const { talk, world } = await begin()
    await talk.announce(reminder({ expect: asking('dose') }), standing)
    world.advance(1_800_000)
    expect(await talk.say('tell me a joke')).toBe('About chat.')
    expect(await talk.say('yes')).toBe('Again dose?')
    expect(await talk.say('taken')).toBe('Got taken.')
    talk.conversation.withdraw('dose')
    expect(await talk.say('taken')).not.toContain('Got')
  })

  test('that is withdrawn is no longer shown or repeated', async () => {
    const { talk } = await begin()
    await talk.announce(reminder({ expect: asking('dose') }), standing)
    talk.conversation.withdraw('dose')
    expect(talk.conversation.state.getState()).toMatchObject({ said: '', phase: 'idle' })
    expect(await talk.say('say that again')).toBe('I have nothing to repeat just now.')
  })

  test('is answered aloud without the wake phrase only just after it was asked', async () => {
    const { talk, stored } = await begin()
    await talk.announce(reminder({ expect: asking('dose') }), standing)
    expect(talk.microphone.favoured).toContainEqual({ phrase: 'taken', meaning: 'taken' })
    await talk.pass(9000)
    expect(await talk.speak('taken')).toBe('')
    expect(await stored()).toEqual(['medicine: Pills.'])
    expect(await talk.speak('hey Clementine taken')).toBe('Got taken.')
    await talk.announce(reminder({ key: 'later', expect: asking('dose') }), standing)
    expect(await talk.speak('skip')).toBe('Got skip.')
  })

  test('stores none of the talk around it, and soon stops asking', async () => {
    const { talk, stored } = await begin()
    const onSilence = async () => ({ say: 'Left it.' })
    await talk.announce(reminder({ expect: asking('dose', { onSilence }) }), standing)
    const replies = []
    for (let time = 0; time < 4; time++) replies.push(await talk.speak('a large latte', 5500))
    expect(replies).toEqual(['Again dose?', 'Again dose?', 'Left it.', ''])
    expect((await stored()).join()).not.toContain('latte')
  })

  test('gives up after its wait, or much later for someone who types', async () => {
    const { talk } = await begin()
    const onSilence = async () => ({ say: 'Left it.' })
    handler.mockResolvedValue({ say: 'Delete it?', expect: asking('yes-no', { onSilence }) })
    await talk.speak('hey Clementine cancel my dentist appointment', 3500)
    expect(await talk.pass(9000)).toBe('Left it.')
    await talk.say('cancel my dentist appointment')
    expect(await talk.pass(60_000)).toBe('')
    expect(await talk.silence()).toBe('Left it.')
  })
})

describe('help', () => {
  test('comes before any question but a countdown', async () => {
    const { talk } = await begin()
    await talk.announce(reminder({ expect: asking('dose') }), standing)
    expect(await talk.say("I've fallen")).toBe('About help.')
    await talk.announce(fall(), standing)
    expect(await talk.say('help')).toBe('Got help.')
  })

  test('keeps listening through talk in the room, but is not asked again once it is over', async () => {
    const { talk } = await begin()
    await talk.announce(fall())
    expect(await talk.speak('read my email')).toBe('Again fall?')
    await talk.announce(fall({ key: 'news', say: 'Sent.', expect: undefined }))
    expect(await talk.speak('read my email')).toBe('')
    expect(await talk.speak("I'm OK")).toBe('Got ok.')
  })

  test('in dictation must be the whole utterance', async () => {
    const { talk } = await begin()
    const dictate = () => talk.announce(reminder({ rank: 'other', expect: asking('dictation') }))
    await dictate()
    expect(await talk.say("tell Ana that I've fallen and she should visit")).toContain('Got tell')
    await dictate()
    expect(await talk.say('help me')).toBe('About help.')
  })

  test('gets through when messages cannot be stored, and a tap does not abort it', async () => {
    const { talk, care } = await begin()
    await care.db.run('drop table messages')
    const asked = talk.say('help')
    talk.conversation.tap()
    expect(await asked).toBe('About help.')
    expect(handler.mock.calls[0][2].signal.aborted).toBe(false)
  })
})

describe('the speech queue', () => {
  test('holds announcements in the background, then says them by rank after a chime', async () => {
    const { talk, setForeground } = await begin()
    setForeground(false)
    await talk.announce(reminder({ key: 'a', rank: 'other', say: 'News.' }))
    await talk.announce(reminder({ key: 'b', rank: 'appointment', say: 'Dentist.' }))
    await talk.announce(reminder({ key: 'c', say: 'Withdrawn.' }))
    expect([await talk.announce(reminder()), talk.microphone.isOpen()]).toEqual(['', false])
    talk.conversation.withdraw('c')
    setForeground(true)
    expect(await talk.spoken()).toBe('Pills. Dentist. News.')
    expect(talk.speaker.cues).toEqual(['chime', 'chime'])
  })

  test('says a reminder again after a fall or the person interrupted it, but not after stop', async () => {
    const { talk } = await begin()
    const interrupted = async () => {
      talk.speaker.mode = 'held'
      await talk.announce(reminder())
      talk.speaker.mode = 'instant'
    }
    await interrupted()
    expect(await talk.announce(fall())).toBe('Are you OK?')
    expect(await talk.say("I'm OK")).toBe('Got ok. Pills.')
    await interrupted()
    expect(await talk.say('read my email')).toBe('About email. Pills.')
    await interrupted()
    expect(await talk.say('stop')).toBe('')
  })

  test('lets a person finish before a reminder', async () => {
    const { talk } = await begin()
    talk.conversation.tap()
    expect(await talk.announce(reminder())).toBe('')
    expect(await talk.speak('read my email')).toBe('About email. Pills.')
  })

  test.each(['held', 'broken'] as const)('goes on when the voice is %s', async (mode) => {
    const { talk } = await begin()
    const afterSpoken = vi.fn(async () => {})
    talk.speaker.mode = mode
    await talk.announce(fall({ afterSpoken }))
    await talk.pass(mode === 'held' ? 8000 : 100)
    expect(afterSpoken).toHaveBeenCalledTimes(1)
    expect(talk.conversation.state.getState()).toMatchObject({
      phase: 'listening',
      said: 'Are you OK?',
    })
  })
})
