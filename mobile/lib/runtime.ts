import { connect } from '@/db/connection'
import { findProfile } from '@/db/profiles'
import { insertSentEntry } from '@/db/sent-log'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Care } from './care/context'
import { loadSettings, type Settings } from './care/settings'
import { createConversation } from './conversation'
import type { Conversation } from './conversation/types'
import { createHeartbeat } from './heartbeat'
import type { Adapters } from './ports'
import { routines } from './routines'

export type Services = { care: Care; conversation: Conversation }

export type RuntimeState = { settings?: Settings; services?: Services; failure?: unknown }

export type Runtime = {
  adapters: Adapters
  state: StoreApi<RuntimeState>
  /** Opens the client's records and starts the routines. The caregiver view never calls it. */
  open(): Promise<void>
  /** Stops everything, runs `work`, and starts afresh: for wiping and restoring. */
  restartAround(work: () => Promise<void>): Promise<void>
  /** Runs every routine once, for a background task. */
  catchUp(): Promise<void>
}

export function createRuntime(adapters: Adapters): Runtime {
  const state = createStore<RuntimeState>(() => ({}))
  let settings = readSettings()
  let running: Promise<Running | null> | null = null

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
      await (await running)?.stop()
      try {
        await work()
      } finally {
        settings = readSettings()
        await (running = launch())
      }
    },
    async catchUp() {
      await (await (running ??= launch()))?.beat()
    },
  }
}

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
    if ((await findProfile(db))?.setupFinishedAt) heartbeat.start()
  }
  const stopWaiting = db.onChange((tables) => tables.has('profiles') && void startOnceSetUp())
  await startOnceSetUp()

  return {
    services: { care, conversation },
    beat: heartbeat.beat,
    async stop() {
      stopWaiting()
      await heartbeat.stop()
      conversation.stop()
    },
  }
}
