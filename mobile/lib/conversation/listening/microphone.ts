import type { Adapters } from '@/lib/ports'
import type { RecogniserTrouble, Recognition, Sound } from '@/lib/ports/voice'
import type { Hearing, HearingTrouble, Later } from '../types'

/** Keeps the recogniser running while it is wanted, and says why when it cannot. */
export type Microphone = {
  /** Reads the permissions and gets the recogniser ready. */
  check(): Promise<void>
  want(open: boolean): void
  /** Closes it and stops trying, until the next `check`. */
  rest(): void
}

type MicrophoneEvents = {
  onOpen(recognition: Recognition | null): void
  onSound(sound: Sound): void
  onHearing(hearing: Hearing): void
}

export function createMicrophone(
  adapters: Pick<Adapters, 'permissions' | 'recogniser'>,
  later: Later,
  events: MicrophoneEvents
): Microphone {
  let recognition: Recognition | null = null
  let usable = false
  let wanted = false
  let checks = 0
  let failures = 0
  let mustProve = false
  let callOff = (): void => {}

  async function check(): Promise<void> {
    const mine = ++checks
    const trouble = await findTrouble(mine).catch(() => 'failed' as const)
    if (mine !== checks) return
    if (trouble) return fail(trouble)
    usable = true
    if (!mustProve || !wanted) events.onHearing('ready')
    follow()
  }

  async function findTrouble(mine: number): Promise<HearingTrouble | null> {
    const microphone = await adapters.permissions.check('microphone')
    if (microphone !== 'granted')
      return microphone === 'unavailable' ? 'no-microphone' : 'microphone-off'
    const speech = await adapters.permissions.check('speech')
    if (speech !== 'granted') return speech === 'unavailable' ? 'unsupported' : 'speech-off'
    if (mine === checks && !usable && !mustProve) events.onHearing('starting')
    return adapters.recogniser.prepare()
  }

  function fail(trouble: HearingTrouble): void {
    usable = false
    close()
    if (trouble !== 'failed' || ++failures >= FAILURES_TO_TELL) {
      mustProve = ONLY_FOUND_BY_TRYING.includes(trouble)
      events.onHearing(trouble)
    }
    // A download may finish, or a permission be given, without the app being told.
    const restMs =
      trouble === 'failed' ? Math.min(125 * 2 ** failures, LONGEST_REST_MS) : RECHECK_MS
    if (trouble !== 'unsupported') callOff = later(restMs, () => void check())
  }

  function open(): void {
    let sounds = 0
    const opened = adapters.recogniser.open({
      onSound(sound) {
        if (recognition !== opened) return
        if (++sounds === STEADY_SOUNDS) {
          failures = 0
          mustProve = false
          events.onHearing('ready')
        }
        events.onSound(sound)
      },
      onEnd: (trouble: RecogniserTrouble) => recognition === opened && fail(trouble),
    })
    // Counted in beats, so that a device that has just woken is not taken for a dead recogniser.
    function watch(seen: number, silentBeats: number): void {
      if (silentBeats === DEAD_BEATS) return fail('failed')
      callOff = later(BEAT_MS, () => watch(sounds, sounds === seen ? silentBeats + 1 : 0))
    }
    callOff()
    watch(0, 0)
    events.onOpen((recognition = opened))
  }

  function close(): void {
    callOff()
    const closing = recognition
    if (!closing) return
    events.onOpen((recognition = null))
    closing.close()
  }

  function follow(): void {
    if (recognition && !wanted) close()
    else if (!recognition && wanted && usable) open()
  }

  return {
    check,
    want(next) {
      wanted = next
      follow()
    },
    rest() {
      checks++
      usable = false
      close()
    },
  }
}

const ONLY_FOUND_BY_TRYING: HearingTrouble[] = ['failed', 'needs-touch', 'dictation-off']
const FAILURES_TO_TELL = 3
const STEADY_SOUNDS = 20
const LONGEST_REST_MS = 30_000
const RECHECK_MS = 5000
const BEAT_MS = 5000
const DEAD_BEATS = 3
