import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

type Received = { path: string; headers: IncomingHttpHeaders; body: string; closed: boolean }
export type Script = (response: ServerResponse, request: Received) => unknown

/** A local HTTP server that answers as `script` says, which may be changed between calls. */
export async function startProvider(script: Script) {
  const server = createServer(async (request, response) => {
    const received = {
      path: request.url!,
      headers: request.headers,
      body: await text(request),
      closed: false,
    }
    response.on('close', () => (received.closed = true))
    provider.requests.push(received)
    await provider.script(response, received)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const provider = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    script,
    requests: [] as Received[],
    close: () => server.close().closeAllConnections(),
  }
  return provider
}

export function answers(status: number, body: unknown): Script {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

export function fails(status: number, message: string): Script {
  return answers(status, { type: 'error', error: { type: 'api_error', message } })
}

type Ending = 'stop' | 'refusal' | 'length' | 'error' | 'cut' | 'reset' | 'keep-alive'

/** Streams in Anthropic's protocol or OpenAI's, whichever was asked for. */
export function streams(
  pieces: Iterable<string> | AsyncIterable<string>,
  ending: Ending = 'stop'
): Script {
  return async (response, { path }) => {
    const protocol = path.endsWith('/messages') ? anthropic : openAi
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).write(protocol.start)
    for await (const piece of pieces) response.write(protocol.text(piece))
    if (ending === 'cut') return response.end()
    if (ending === 'reset') return response.write('\n', () => response.destroy())
    if (ending !== 'keep-alive') return response.end(protocol[ending])
    const timer = setInterval(() => response.write(protocol.keepAlive), 5)
    response.on('close', () => clearInterval(timer))
  }
}

const event = (type: string, data: object = {}) =>
  `event: ${type}\ndata: ${JSON.stringify({ type, ...data })}\n\n`
const stopFor = (stop_reason: string) =>
  event('content_block_stop', { index: 1 }) +
  event('message_delta', { delta: { stop_reason }, usage: { output_tokens: 1 } }) +
  event('message_stop')

const anthropic = {
  start:
    event('message_start', {
      message: { id: 'msg_1', role: 'assistant', usage: { input_tokens: 1 } },
    }) +
    event('content_block_start', { index: 0, content_block: { type: 'thinking', thinking: '' } }) +
    event('content_block_delta', {
      index: 0,
      delta: { type: 'thinking_delta', thinking: 'Private thoughts. ' },
    }) +
    event('content_block_stop', { index: 0 }) +
    event('content_block_start', { index: 1, content_block: { type: 'text', text: '' } }),
  text: (text: string) =>
    event('content_block_delta', { index: 1, delta: { type: 'text_delta', text } }),
  stop: stopFor('end_turn'),
  refusal: stopFor('refusal'),
  length: stopFor('max_tokens'),
  error: event('error', { error: { type: 'overloaded_error', message: 'Overloaded' } }),
  keepAlive: event('ping'),
}

const chunk = (delta: object, finish_reason: string | null = null) =>
  `data: ${JSON.stringify({ id: 'chat_1', choices: [{ index: 0, delta, finish_reason }] })}\n\n`
const finishFor = (reason: string) => `${chunk({}, reason)}data: [DONE]\n\n`

const openAi = {
  start:
    chunk({ role: 'assistant', reasoning_content: 'Private thoughts. ' }) +
    chunk({ reasoning: 'More of them. ' }),
  text: (content: string) => chunk({ content }),
  stop: finishFor('stop'),
  refusal: finishFor('content_filter'),
  length: finishFor('length'),
  error: finishFor('insufficient_system_resource'),
  keepAlive: ': keep-alive\n\n',
}
