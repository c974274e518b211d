import type { ChatEvent, ChatRequest, ModelName } from '@clementine/contract/assistant'
import { onTestFinished } from 'vitest'
import { createAssistantAdapters } from '../../src/adapters/assistant'
import { answer } from '../../src/assistant/answer'
import { createModelPool } from '../../src/assistant/model-pool'
import { assistantSettings } from '../../src/assistant/settings'
import { createLogger } from '../../src/log'
import { startProvider, type Script } from './providers'

export const hello: ChatRequest = {
  question: 'How are you?',
  search: null,
  modelPref: 'auto',
  history: [],
  memories: [],
  name: 'Rose',
  town: 'Leeds',
  now: { date: '2027-01-07', time: '09:30' },
}

/** The real adapters, each pointed at a scripted server. */
export async function startAssistant<Name extends ModelName | 'searxng'>(
  scripts: Record<Name, Script>
) {
  const providers = {} as Record<Name, Awaited<ReturnType<typeof startProvider>>>
  const env: Record<string, string> = {}
  for (const name of Object.keys(scripts) as Name[]) {
    providers[name] = await startProvider(scripts[name])
    onTestFinished(providers[name].close)
    env[`${name.toUpperCase()}_URL`] = providers[name].url + (name === 'searxng' ? '' : '/v1')
    env[`${name.toUpperCase()}_KEY`] = `${name}-key`
    env[`${name.toUpperCase()}_MODEL`] = `${name}-id`
  }
  const { models, search } = createAssistantAdapters(assistantSettings.parse(env))
  const logs: string[] = []
  const log = createLogger('debug', { write: (line) => void logs.push(line) })
  const clock = { ms: 0, now: () => new Date(clock.ms) }
  const pool = createModelPool(models, clock, log)

  function stream(request: Partial<ChatRequest> = {}, signal = new AbortController().signal) {
    return answer({ pool, search, log }, { ...hello, ...request }, signal)
  }

  async function ask(request?: Partial<ChatRequest>, signal?: AbortSignal) {
    const events: ChatEvent[] = []
    for await (const event of stream(request, signal)) events.push(event)
    const sentences = events.filter((event) => event.type === 'sentence')
    const last = events.at(-1)
    return {
      said: sentences.map(({ text }) => text).join(' '),
      model: sentences.findLast(({ model }) => model)?.model,
      sources: events.find((event) => event.type === 'sources')?.sources,
      outcome: last?.type === 'failed' ? last.reason : last?.type,
    }
  }

  return { providers, pool, clock, logs, stream, ask }
}
