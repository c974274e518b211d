import type {
  Recogniser,
  RecogniserEvents,
  RecogniserTrouble,
  Recognition,
  Sound,
} from '@/lib/ports/voice'
import { FRAME_MS, SAMPLE_RATE, type FromWorker, type ToRecording } from './speech/protocol'

export const recogniser: Recogniser = {
  prepare: () => startEngine().ready,
  open,
  downloadModel: null,
}

type Engine = { worker: Worker; ready: Promise<'failed' | null>; life: AbortController }

const FOLDER = '/engines/speech'
const GESTURE_MS = 2000
const STUCK_MS = 10_000
let engine: Engine | null = null

function startEngine(): Engine {
  if (engine && !engine.life.signal.aborted) return engine
  // The page's own constructor: this is a built file, which the bundler must not try to follow.
  const worker = new window.Worker(`${FOLDER}/worker.js`, { type: 'module' })
  const life = new AbortController()
  const ready = new Promise<'failed' | null>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<FromWorker>) =>
      data === 'ready' ? resolve(null) : life.abort()
    worker.onerror = (event) => {
      event.preventDefault()
      life.abort()
    }
    life.signal.addEventListener('abort', () => {
      worker.terminate()
      resolve('failed')
    })
  })
  return (engine = { worker, ready, life })
}

function open(events: RecogniserEvents): Recognition {
  const { worker, life } = startEngine()
  const { port1: port, port2 } = new MessageChannel()
  const closing = new AbortController()
  const send = (message: ToRecording): void => port.postMessage(message)
  let recorded = 0
  let heard = 0

  worker.postMessage(null, [port2])
  port.onmessage = ({ data }: MessageEvent<Sound>) => {
    heard = data.at
    events.onSound(data)
  }
  life.signal.addEventListener('abort', () => events.onEnd('failed'), { signal: closing.signal })
  record(closing.signal, events.onEnd, (frame) => {
    recorded += FRAME_MS
    send({ frame })
  }).catch(() => events.onEnd('failed'))

  return {
    now: () => recorded,
    favour: (favour) => send({ favour }),
    forget: (forget) => send({ forget }),
    close() {
      closing.abort()
      send(null)
      port.onmessage = null
      if (recorded - heard > STUCK_MS) life.abort()
    },
  }
}

async function record(
  signal: AbortSignal,
  onEnd: (trouble: RecogniserTrouble) => void,
  onFrame: (frame: Float32Array) => void
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      channelCount: 1,
      echoCancellation: true,
      autoGainControl: true,
      noiseSuppression: false,
    },
  })
  const [track] = stream.getTracks()
  if (signal.aborted) return track.stop()
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  signal.addEventListener('abort', () => {
    track.stop()
    void context.close()
  })
  track.onended = () => onEnd('failed')

  await context.audioWorklet.addModule(`${FOLDER}/capture.js`)
  const capture = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
  })
  capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onFrame(data)
  context.createMediaStreamSource(stream).connect(capture).connect(context.destination)
  setTimeout(() => {
    if (context.state === 'suspended' && !navigator.userActivation.hasBeenActive)
      onEnd('needs-touch')
  }, GESTURE_MS)
}
