import type { Care } from '@/lib/care/context'
import { createConversation } from '@/lib/conversation'
import type { Later } from '@/lib/conversation/types'
import type { Announcement } from '@/lib/replies/types'
import { fakeRecogniser, fakeSpeaker } from './voice'

/** The real conversation, with a fake speaker and recogniser. Each step returns the words spoken. */
export async function startTalk(care: Care) {
  const timers = manualTimers()
  const speaker = fakeSpeaker()
  const microphone = fakeRecogniser(timers.now)
  Object.assign(care.adapters, { speaker, recogniser: microphone })
  const conversation = createConversation(care, timers.later)
  const screens: string[] = []
  conversation.start((screen) => void screens.push(screen))

  async function settled() {
    for (let round = 0; round < 3; round++) await new Promise(setImmediate)
  }

  async function after(step: () => unknown) {
    await step()
    await settled()
    return speaker.spoken.splice(0).join(' ')
  }

  async function pass(ms: number, until = () => false) {
    for (let passed = 0; passed < ms && !until(); passed += STEP_MS) {
      timers.advance(STEP_MS)
      microphone.report()
      await settled()
    }
  }

  await settled()
  const phase = () => conversation.state.getState().phase
  return {
    conversation,
    screens,
    speaker,
    microphone,
    phase,
    /** Types. */
    say: (text: string) => after(() => conversation.submit(text)),
    /** Talks for a second, and is then quiet for `quietMs`. */
    speak: (text: string, quietMs = 2000) =>
      after(async () => {
        await pass(500)
        microphone.begin(text)
        await pass(1000)
        microphone.end()
        await pass(quietMs)
      }),
    announce: (announcement: Announcement, options?: { standing: boolean }) =>
      after(() => conversation.announce(announcement, options)),
    /** Moves the conversation's timers, but not `care.now()`. */
    pass: (ms: number) => after(() => pass(ms)),
    /** Gives no answer, until Clementine speaks again or the question has run out. */
    silence: () => after(() => pass(600_000, () => speaker.spoken.length > 0)),
    /** What has been spoken since the last step. */
    spoken: () => after(() => undefined),
  }
}

const STEP_MS = 100

function manualTimers() {
  const pending = new Set<{ at: number; work: () => void }>()
  let now = 0
  const later: Later = (ms, work) => {
    const timer = { at: now + ms, work }
    pending.add(timer)
    return () => void pending.delete(timer)
  }
  return {
    later,
    now: () => now,
    advance(ms: number) {
      now += ms
      for (const timer of [...pending]) if (timer.at <= now && pending.delete(timer)) timer.work()
    },
  }
}
