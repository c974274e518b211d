import type { Care } from './care/context'
import type { Conversation } from './conversation/types'
import type { Routine } from './routines/types'

export type Heartbeat = {
  start(): void
  /** Runs every routine now, once started. */
  beat(): Promise<void>
  /** Resolves when no routine is still running. */
  stop(): Promise<void>
}

export function createHeartbeat(care: Care, voice: Voice, routines: Routine[]): Heartbeat {
  let runners: Runner[] = []
  let subscriptions: (() => void)[] = []

  async function beat(): Promise<void> {
    await Promise.all(runners.map((runner) => runner.run()))
  }

  return {
    beat,
    start() {
      if (runners.length > 0) return
      runners = routines.map((routine) => createRunner(care, voice, routine))
      subscriptions = [
        care.db.onChange(
          (tables) => [...tables].some((name) => !LOGS.includes(name)) && void beat()
        ),
        care.adapters.device.onForeground(() => void beat()),
        care.adapters.device.onOnline(() => void beat()),
      ]
      void beat()
    },
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      await Promise.all(runners.splice(0).map((runner) => runner.stop()))
    },
  }
}

// No routine reads these. A retry would set off the next retry, and each reply would wait for a beat.
const LOGS = ['sent_log', 'messages']
const LONGEST_REST_MS = 30_000
const SHORTEST_REST_MS = 50
const RETRY_MS = 5000

type Voice = Pick<Conversation, 'announce' | 'withdraw'>
type Runner = { run(): Promise<void>; stop(): Promise<void> }

function createRunner(care: Care, voice: Voice, routine: Routine): Runner {
  let announced = new Set<string>()
  let current: Promise<void> | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let stale = false
  let stopped = false

  async function runOnce(): Promise<number> {
    const { prompts = [], news = [], nextAt } = await routine(care, care.now())
    const due = new Set(prompts.map((prompt) => prompt.key))
    for (const key of announced) if (!due.has(key)) voice.withdraw(key)
    for (const prompt of prompts)
      if (!announced.has(prompt.key)) voice.announce(prompt, { standing: true })
    for (const item of news) voice.announce(item)
    announced = due
    return nextAt ? nextAt.getTime() - care.now().getTime() : LONGEST_REST_MS
  }

  async function runUntilFresh(): Promise<void> {
    clearTimeout(timer)
    let rest = LONGEST_REST_MS
    while (stale && !stopped) {
      stale = false
      rest = await runOnce().catch((error: unknown) => {
        // A database error's message holds the values written, which may be private.
        console.error(
          `${routine.name} failed`,
          error instanceof Error ? (error.cause ?? error) : ''
        )
        return RETRY_MS
      })
    }
    current = null
    if (!stopped)
      timer = setTimeout(run, Math.min(Math.max(rest, SHORTEST_REST_MS), LONGEST_REST_MS))
  }

  function run(): Promise<void> {
    stale = true
    return (current ??= runUntilFresh())
  }

  return {
    run,
    async stop() {
      stopped = true
      clearTimeout(timer)
      await current
    },
  }
}
