import { loadModels, type Models } from './models'
import { read, transcribe } from './moonshine'
import {
  SAMPLE_RATE,
  type FromWorker,
  type Input,
  type ModelName,
  type ToRecording,
} from './protocol'
import { followRecording, type Source } from './transcriber'

const tell = (message: FromWorker): void => postMessage(message)

let idle: Promise<Models> = loadModels(download).then(async (models) => {
  // The first use of a model is several times slower than the rest.
  await transcribe(await read(models, new Float32Array(SAMPLE_RATE / 2), async () => {}))
  tell('ready')
  return models
})
idle.catch(() => tell('failed'))

// One recording at a time, since a model cannot be run twice at once.
addEventListener('message', ({ ports: [port] }) => {
  const source = sourceOf(port)
  idle = idle.then(async (models) => {
    await followRecording(models, source, (sound) => port.postMessage(sound))
    port.close()
    return models
  })
  idle.catch(() => tell('failed'))
})

async function download(name: ModelName): Promise<Uint8Array> {
  const response = await fetch(`${name}.onnx`)
  return new Uint8Array(await response.arrayBuffer())
}

function sourceOf(port: MessagePort): Source {
  const arrived: ToRecording[] = []
  let resume = (): void => {}
  port.onmessage = ({ data }: MessageEvent<ToRecording>) => {
    arrived.push(data)
    resume()
  }
  return async (wait) => {
    if (arrived.length === 0)
      await (wait ? new Promise<void>((resolve) => (resume = resolve)) : nextTask())
    return arrived.includes(null) ? null : (arrived.splice(0) as Input[])
  }
}

const loop = new MessageChannel()

// Lets waiting messages in. A timer would add 4 ms to every token.
function nextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    loop.port1.onmessage = resolve
    loop.port2.postMessage(null)
  })
}
