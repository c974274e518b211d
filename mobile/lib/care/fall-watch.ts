import { conclude, detect, NEW_DETECTOR, STILL_MS, type Detector } from '@/lib/rules/falls/detector'
import type { Pose, Sighting, View } from '@/lib/rules/pose/types'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { reportFall } from './alerts/falls'
import type { Care } from './context'

export type Sight = 'paused' | 'starting' | 'person' | 'nobody' | 'broken' | Exclude<View, 'clear'>

type FallWatchState = {
  sight: Sight
  pose: Pose | null
  aspect: number
  /** Changes when the camera should be started afresh. */
  attempt: number
  /** A fall was seen, and its countdown could not be started yet. */
  unreported: boolean
}

export type FallWatch = {
  state: StoreApi<FallWatchState>
  /** Watches until the function that it returns is called. */
  start: () => () => void
  see: (sighting: Sighting) => void
  fail: () => void
}

export function createFallWatch(care: Care): FallWatch {
  const state = createStore<FallWatchState>(() => ({
    sight: 'paused',
    pose: null,
    aspect: 4 / 3,
    attempt: 0,
    unreported: false,
  }))
  let detector = NEW_DETECTOR
  let camera = newCamera()

  function advance(next: Detector): void {
    detector = next
    if (next.fell) report(next.confidence, REPORT_TRIES)
  }

  function report(confidence: number, tries: number): void {
    reportFall(care, confidence).then(
      () => state.setState({ unreported: false }),
      () => {
        state.setState({ unreported: true })
        if (tries > 1) setTimeout(() => report(confidence, tries - 1), TICK_MS)
      }
    )
  }

  // Counts ticks, so that a change to the device's clock can neither hide nor fake a dead camera.
  function checkCamera(): void {
    camera.silentMs += TICK_MS
    camera.uselessMs += TICK_MS
    if (camera.sightings === 0 && !camera.failed && camera.silentMs < LONGEST_START_MS) return
    if (camera.silentMs >= DEAD_AFTER_MS) state.setState({ sight: 'broken', pose: null })
    if (camera.uselessMs >= STILL_MS) advance(conclude(detector))
    if (camera.uselessMs < RESTART_AFTER_MS) return
    camera = newCamera()
    state.setState(({ attempt }) => ({ attempt: attempt + 1 }))
  }

  return {
    state,
    start() {
      camera = newCamera()
      state.setState({ sight: 'starting' })
      const letSleep = care.adapters.power.keepAwake('fall-watch')
      const timer = setInterval(checkCamera, TICK_MS)
      return () => {
        clearInterval(timer)
        letSleep()
        advance(conclude(detector))
        state.setState({ sight: 'paused', pose: null })
      }
    },
    see(sighting) {
      const { t, view, pose, aspect } = sighting
      if (state.getState().sight === 'paused') return
      advance(detect(detector, sighting))
      camera.sightings++
      camera.silentMs = 0
      if (pose) camera.personAt = t
      // Every picture counts as frozen until it first changes.
      const tooSoonToTell = view === 'frozen' && camera.sightings < FIRST_SIGHTINGS
      if (view !== 'frozen' || tooSoonToTell) camera.uselessMs = 0
      if (tooSoonToTell) return
      const who = t - camera.personAt < GONE_AFTER_MS ? 'person' : 'nobody'
      state.setState({ sight: view === 'clear' ? who : view, pose, aspect })
    },
    fail() {
      if (state.getState().sight === 'paused') return
      camera.failed = true
      state.setState({ sight: 'broken', pose: null })
    },
  }
}

const TICK_MS = 1000
const DEAD_AFTER_MS = 3000
const RESTART_AFTER_MS = 10_000
const LONGEST_START_MS = 60_000
const GONE_AFTER_MS = 3000
const FIRST_SIGHTINGS = 10
const REPORT_TRIES = 60

type CameraHealth = {
  sightings: number
  failed: boolean
  silentMs: number
  /** Time without a picture that changes. */
  uselessMs: number
  personAt: number
}

function newCamera(): CameraHealth {
  return { sightings: 0, failed: false, silentMs: 0, uselessMs: 0, personAt: -Infinity }
}
