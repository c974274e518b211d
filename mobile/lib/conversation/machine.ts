import type { Care } from '@/lib/care/context'
import type { Unsubscribe } from '@/lib/ports/device'
import type { StoreApi } from 'zustand/vanilla'
import { deafBecause } from './deafness'
import { lineOf, type Line } from './line'
import { createListening } from './listening'
import { createQuestions } from './questions'
import type { Thread } from './respond'
import { createSpeaking } from './speaking'
import { createSpeechQueue, cutsIn, isBriefReply, type Floor } from './speech-queue'
import { runTurn, type RunningTurn } from './turn'
import type { Conversation, ConversationState, Later, Navigate, Utterance } from './types'
import { createWaiting } from './waiting'

export type Machine = Pick<Conversation, 'refresh' | 'tap' | 'hush' | 'announce' | 'withdraw'> & {
  /** It listens and speaks until this is undone. Until then, announcements are held. */
  run(navigate: Navigate): Unsubscribe
  hear(utterance: Utterance): Promise<void>
  forgetQueued(): void
}

/** Every event changes who has the floor and then calls `advance`, which alone sets the phase. */
export function createMachine(
  care: Care,
  later: Later,
  state: StoreApi<ConversationState>
): Machine {
  const { speaker } = care.adapters
  const questions = createQuestions(care.now)
  const queue = createSpeechQueue()
  const thread: Thread = { questions, queue, lastSaid: null, undo: null }
  let running: { navigate: Navigate } | null = null
  let thinking: RunningTurn | null = null
  let latestTurn: RunningTurn | null = null
  let typing = false

  const listening = createListening(care, later, {
    onWake: call,
    onWakeAlone: () => void speaker.play('listen'),
    onStop: hush,
    onWords: (heard) => state.setState({ heard }),
    onLevel: (level) => state.setState({ level }),
    onUtterance: (utterance) => void hear(utterance),
    onHearing(hearing) {
      state.setState({ hearing, deafBecause: deafBecause[hearing] })
      advance()
    },
  })

  const speaking = createSpeaking(care, later, {
    queue,
    onSentence(line, sentence) {
      listening.ownVoice(sentence)
      if (line.script.text() && !line.filler) state.setState({ said: line.script.text() })
    },
    onFinished({ question }) {
      if (question) {
        questions.asked(question)
        waiting.owe(question)
      }
      advance()
    },
  })

  const waiting = createWaiting(later, {
    questions,
    isBusy: () => listening.isHearing() || listening.isBehind() || isWarmingUp(),
    isTyping: () => typing || state.getState().hearing !== 'ready',
    onOver(remark) {
      if (remark) {
        const line = lineOf(care, remark)
        void line.store()
        queue.add(line)
      } else if (state.getState().phase === 'listening') void speaker.play('stop')
      advance()
    },
  })

  function isWarmingUp(): boolean {
    return state.getState().hearing === 'starting' && Boolean(waiting.now()?.called)
  }

  function floor(): Floor | null {
    const line = speaking.now()
    const wait = waiting.now()
    if (line) return { held: 'speaking', rank: line.rank, brief: isBriefReply(line) }
    if (thinking) return { held: 'thinking', rank: thinking.rank }
    if (!wait) return null
    const held = wait.called || listening.isHearing() ? 'hearing' : 'waiting'
    return { held, rank: wait.question?.rank ?? 'other', brief: !wait.question?.standing }
  }

  function advance(): void {
    const owed = waiting.owed()
    if (running && owed && !floor()) waiting.forAnswer(owed)
    const next = queue.next()
    const held = floor()
    if (running && next && (!held || cutsIn(next, held))) speak(next)
    publish()
  }

  function speak(line: Line): void {
    queue.take()
    speaking.giveWayTo(line)
    waiting.suspend()
    if (line.rank === 'safety' && line.question && line.unasked) abandonTurn()
    if (line.question) questions.ask(line.question)
    if (line.script.text() && !line.filler) thread.lastSaid = line
    if (line.unasked) state.setState({ heard: '', said: line.script.text() })
    if (!line.started && line.unasked) void line.store()
    if (!line.started && line.screen) running?.navigate(line.screen, line.route)
    line.started = true
    speaking.begin(line)
  }

  function publish(): void {
    const wait = waiting.now()
    const line = speaking.now()
    listening.follow({
      attention: wait && (wait.called ? 'called' : 'asked'),
      expect: questions.open()[0]?.expect ?? null,
      inExchange: floor() !== null,
    })
    const { deafBecause: deaf, phase: before } = state.getState()
    const quiet = wait && !deaf ? 'listening' : 'idle'
    const phase = line && !line.filler ? 'speaking' : thinking ? 'thinking' : quiet
    if (phase !== before) state.setState({ phase, level: 0, ...(phase === quiet && { heard: '' }) })
  }

  function abandonTurn(): void {
    latestTurn?.abort()
    thinking = null
  }

  function call(): void {
    speaking.giveWayToPerson()
    abandonTurn()
    waiting.forRequest()
    if (!questions.current()) state.setState({ said: '' })
    advance()
  }

  function hush(): void {
    speaking.cut()
    abandonTurn()
    waiting.suspend()
    const question = questions.current()
    waiting.owe(question?.rank === 'safety' ? question : null)
    advance()
  }

  async function hear(utterance: Utterance): Promise<void> {
    typing = utterance.via === 'typed'
    speaking.giveWayToPerson()
    abandonTurn()
    waiting.suspend()
    const turn = (thinking = latestTurn = runTurn(care, later, thread, utterance))
    state.setState({ heard: utterance.via === 'overheard' ? '' : utterance.text, said: '' })
    publish()

    const callOffFiller = later(FILLER_MS, () => {
      if (thinking === turn && !speaking.now()) speaking.begin(lineOf(care, FILLER))
    })
    const line = await turn.line
    callOffFiller()
    if (thinking === turn) {
      thinking = null
      if (speaking.now()?.filler) speaking.cut()
      if (line) waiting.owe(null)
      else if (turn.rank !== 'safety') waiting.cutShort()
    }
    if (line) queue.add(line)
    advance()
  }

  function withdraw(key: string): void {
    queue.drop((line) => line.key === key)
    if (speaking.now()?.key === key) speaking.cut()
    questions.withdraw(key)
    // Its words are no longer true, so they are neither shown nor repeated.
    if (thread.lastSaid?.key === key) {
      thread.lastSaid = null
      state.setState({ said: '' })
    }
    const wait = waiting.now()
    if (wait?.question?.key === key && !wait.called) waiting.suspend()
  }

  return {
    hear,
    hush,
    refresh: () => running && listening.refresh(),
    forgetQueued: () => queue.drop((line) => !line.standing),
    run(navigate) {
      running = { navigate }
      const stopListening = listening.start()
      advance()
      return () => {
        running = null
        stopListening()
        speaking.giveWayTo(null)
        abandonTurn()
        waiting.suspend()
        waiting.owe(null)
        publish()
      }
    },
    tap() {
      if (state.getState().phase !== 'listening') {
        call()
        void speaker.play('listen')
      } else if (!listening.finish()) {
        // Many people tap before they answer, though she is already listening.
        const meansListen = !waiting.now()?.called
        void speaker.play(meansListen ? 'listen' : 'stop')
        if (meansListen) call()
        else hush()
      }
    },
    announce(announcement, options) {
      const { key, undo, route } = announcement
      withdraw(key)
      if (undo) thread.undo = { run: undo, route, at: care.now() }
      const line = lineOf(care, { ...announcement, ...options, unasked: true })
      queue.add(line)
      // It most likely answers a tap, which shows that no spoken answer is coming.
      const held = floor()
      const free = !line.standing && held?.held === 'waiting' && held.rank !== 'safety'
      if (free && queue.next() === line) speak(line)
      advance()
    },
    withdraw(key) {
      withdraw(key)
      advance()
    },
  }
}

const FILLER_MS = 2000
const FILLER = { say: 'One moment.', route: 'app', rank: 'other', filler: true } as const
