import { connect } from '@/db/connection'
import { findProfile } from '@/db/profiles'
import { insertSentEntry } from '@/db/sent-log'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Care } from './care/context'
import { finishWipe } from './care/records/wipe'
import { loadSettings, type Settings } from './care/settings'
import { SETUP_STEPS } from './care/setup'
import { createConversation } from './conversation'
import { rehearse } from './conversation/rehearse'
import type { Conversation } from './conversation/types'
import { createHeartbeat } from './heartbeat'
import type { Adapters } from './ports'
import { routines } from './routines'

export type Services = { care: Care; conversation: Conversation }

type RuntimeState = {
  settings?: Settings
  services?: Services
  failure?: unknown
  /** The device was wiped, and the server has not heard yet. */
  wipeUnfinished?: boolean
}

export type Runtime = {
  adapters: Adapters
  state: StoreApi<RuntimeState>
  /** Opens the client's records and starts the routines. The caregiver view never calls it. */
  open(): Promise<void>
  /** Stops everything, runs `work`, and starts afresh. */
  restartAround(work: () => Promise<void>): Promise<void>
  /** Runs every routine once, for a background task. */
  catchUp(): Promise<void>
}

export function createRuntime(adapters: Adapters): Runtime {
  const state = createStore<RuntimeState>(() => ({}))
  let settings = readSettings()
  let running: Promise<Running | null> | null = null

  let wipeRetry: ReturnType<typeof setTimeout> | undefined

  // Not a routine, because a wiped device has none running.
  async function clearServer(): Promise<void> {
    const done = await finishWipe(adapters.secrets, adapters.connectBackend(() => undefined).client)
    state.setState({ wipeUnfinished: !done })
    clearTimeout(wipeRetry)
    if (!done) wipeRetry = setTimeout(clearServer, WIPE_RETRY_MS)
  }
  void clearServer()
  adapters.device.onOnline(clearServer)

  async function readSettings(): Promise<Settings> {
    const loaded = await loadSettings(adapters.preferences)
    state.setState({ settings: loaded })
    return loaded
  }

  async function launch(): Promise<Running | null> {
    try {
      const started = await startServices(adapters, await settings)
      state.setState({ services: started.services, failure: undefined })
      return started
    } catch (failure) {
      state.setState({ services: undefined, failure })
      running = null
      return null
    }
  }

  return {
    adapters,
    state,
    async open() {
      await (running ??= launch())
    },
    async restartAround(work) {
      state.setState({ services: undefined })
      await (await running)?.stop()
      try {
        await work()
      } finally {
        settings = readSettings()
        await Promise.all([(running = launch()), clearServer()])
      }
    },
    async catchUp() {
      await clearServer()
      if ((await settings).state.getState().role === 'caregiver') return
      await (await (running ??= launch()))?.beat()
    },
  }
}

const WIPE_RETRY_MS = 30_000

type Running = { services: Services; beat(): Promise<void>; stop(): Promise<void> }

async function startServices(adapters: Adapters, settings: Settings): Promise<Running> {
  const { now, newId, region } = adapters.device
  const db = await connect(await adapters.database.open())
  // A log that cannot be written must not hold an alert back.
  const api = adapters.connectBackend(
    (kind) => void insertSentEntry(db, kind, now()).catch(() => undefined)
  )
  const care: Care = { db, adapters, api, settings, now, newId, region }
  const conversation = createConversation(care)
  const heartbeat = createHeartbeat(care, conversation, routines)

  async function startOnceSetUp(): Promise<void> {
    if (!(await findProfile(db))?.setupFinishedAt) return
    heartbeat.start()
    // The caregiver view cannot read the profile, and must not take over a client's device.
    await settings.update({ role: 'client', setupStep: SETUP_STEPS })
  }
  const stopWaiting = db.onChange((tables) => tables.has('profiles') && void startOnceSetUp())
  await startOnceSetUp()
  const stopRehearsing = rehearse(care)

  return {
    services: { care, conversation },
    beat: heartbeat.beat,
    async stop() {
      stopWaiting()
      stopRehearsing()
      await heartbeat.stop()
      conversation.stop()
    },
  }
}
