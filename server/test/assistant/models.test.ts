import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { proposeFacts } from '../../src/assistant/facts'
import { startAssistant } from '../helpers/assistant'
import { fails, streams, type Script } from '../helpers/providers'

const fine = streams(['Very ', 'well. And', ' you?'])

describe.each(['claude', 'deepseek', 'qwen'] as const)('%s', (name) => {
  const start = (script: Script, llama = fine) =>
    startAssistant({ [name]: script, llama } as Record<typeof name | 'llama', Script>)

  test('answers without its reasoning, even when a tag is split between pieces', async () => {
    const { ask, providers } = await start(
      streams(['<thi', 'nk>She greets me. Be', ' kind.</th', 'ink>\n\nHello, Rose.'])
    )
    expect(await ask()).toEqual({ said: 'Hello, Rose.', model: name, outcome: 'done' })
    expect(providers.llama.requests).toEqual([])
  })

  test.each<[string, Script]>([
    ['429', fails(429, 'Slow down')],
    ['529', fails(529, 'Overloaded')],
    ['a 400 from moderation', fails(400, 'Content Exists Risk')],
    ['a refusal inside a 200', streams(['I cannot'], 'refusal')],
    ['an error inside a 200', streams(['Well'], 'error')],
    ['an empty reply', streams([' '])],
    ['thoughts and nothing else', streams(['<think>Hmm. Let me see.'])],
    ['running out of tokens', streams(['You should'], 'length')],
    ['a stream cut short', streams(['You should'], 'cut')],
    ['a broken connection', streams(['You should'], 'reset')],
  ])('hands over to the next model after %s', async (_, script) => {
    const { ask, providers } = await start(script)
    expect(await ask()).toEqual({ said: 'Very well. And you?', model: 'llama', outcome: 'done' })
    expect(providers[name].requests).toHaveLength(1)
  })

  test('is given 15 seconds, however many keep-alives it sends', async () => {
    const { ask, providers, logs } = await start(streams([], 'keep-alive'))
    const timers = vi.spyOn(globalThis, 'setTimeout')
    onTestFinished(() => timers.mockRestore())
    const asking = ask()
    await expect.poll(() => providers[name].requests, { timeout: 10_000 }).toHaveLength(1)
    timers.mock.calls.find(([, ms]) => ms === 15_000)![0]()
    expect(await asking).toMatchObject({ model: 'llama', outcome: 'done' })
    expect(logs.join()).toContain('"code":"timeout"')
    await expect.poll(() => providers[name].requests[0].closed, { timeout: 10_000 }).toBe(true)
  })
})

test('each family is called in its own way', async () => {
  const { ask, providers } = await startAssistant({
    claude: fine,
    deepseek: fine,
    qwen: fine,
    llama: fine,
  })
  async function sentTo(modelPref: keyof typeof providers) {
    expect((await ask({ modelPref })).model).toBe(modelPref)
    const [request] = providers[modelPref].requests
    return { ...request, body: JSON.parse(request.body) }
  }
  expect(await sentTo('claude')).toMatchObject({
    path: '/v1/messages',
    headers: { 'x-api-key': 'claude-key' },
    body: { model: 'claude-id', stream: true },
  })
  expect(await sentTo('deepseek')).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: 'Bearer deepseek-key' },
    body: { model: 'deepseek-id', thinking: { type: 'disabled' } },
  })
  expect((await sentTo('qwen')).body.enable_thinking).toBe(false)
  expect(Object.keys((await sentTo('llama')).body).sort()).toEqual([
    'max_tokens',
    'messages',
    'model',
    'stream',
  ])
})

test('the model is told the name, date, time, town, memories and history, in turns', async () => {
  const { ask, providers } = await startAssistant({ llama: fine })
  await ask({
    memories: ['I like roses'],
    history: [
      { role: 'assistant', text: 'Stray.' },
      { role: 'user', text: 'One.' },
      { role: 'user', text: 'Two.' },
      { role: 'assistant', text: 'Three.' },
    ],
  })
  const [system, ...turns] = JSON.parse(providers.llama.requests[0].body).messages
  for (const part of ['Rose', 'Thursday', '7 January 2027', '09:30', 'Leeds', 'I like roses'])
    expect(system.content).toContain(part)
  expect(turns).toEqual([
    { role: 'user', content: 'One.\n\nTwo.' },
    { role: 'assistant', content: 'Three.' },
    { role: 'user', content: 'How are you?' },
  ])
})

test('only one more model is tried, and nothing said is logged or printed', async () => {
  const printed = vi.spyOn(console, 'error')
  onTestFinished(() => printed.mockRestore())
  const quoting = fails(400, 'Bad input: my secret')
  const { ask, providers, logs } = await startAssistant({
    claude: quoting,
    deepseek: quoting,
    qwen: fine,
  })
  expect(await ask({ question: 'my secret' })).toEqual({ said: '', outcome: 'models-failed' })
  expect(providers.qwen.requests).toEqual([])
  expect(logs.join()).toContain('http_400')
  expect(logs.join()).not.toContain('secret')
  expect(printed).not.toHaveBeenCalled()
})

test('the first sentence is given while the model is still writing', async () => {
  const { stream } = await startAssistant({ llama: streams(['Good morning', '.'], 'keep-alive') })
  const events = stream()
  expect((await events.next()).value).toEqual({
    type: 'sentence',
    text: 'Good morning.',
    model: 'llama',
  })
  await events.return(null)
})

test('a reply cut after a sentence is carried on, and nothing is said twice', async () => {
  const { ask, providers } = await startAssistant({
    claude: streams(['Very well. I was'], 'cut'),
    llama: fine,
  })
  expect((await ask()).said).toBe('Very well. And you?')
  expect(providers.llama.requests[0].body).toContain('cut off after')
})

test('auto avoids a model that failed lately, but a fixed preference still goes first', async () => {
  const { ask, providers, clock } = await startAssistant({
    claude: fails(529, 'Overloaded'),
    llama: fine,
  })
  await ask()
  await ask()
  expect(providers.claude.requests).toHaveLength(1)
  await ask({ modelPref: 'claude' })
  expect(providers.claude.requests).toHaveLength(2)

  providers.claude.script = fine
  clock.ms += 11 * 60_000
  expect((await ask()).model).toBe('claude')
  expect((await ask({ modelPref: 'qwen' })).outcome).toBe('done')
})

test('auto settles on the quicker model', async () => {
  const taking =
    (ms: number): Script =>
    (...exchange) => {
      clock.ms += ms
      return fine(...exchange)
    }
  const { ask, clock } = await startAssistant({ claude: taking(4000), llama: taking(500) })
  const chosen = []
  for (let turn = 0; turn < 4; turn++) chosen.push((await ask()).model)
  expect(chosen).toEqual(['claude', 'llama', 'llama', 'llama'])
})

test('hanging up ends the call to the provider and tries no other', async () => {
  const { ask, providers, logs } = await startAssistant({
    claude: streams([], 'keep-alive'),
    llama: fine,
  })
  const caller = new AbortController()
  const asking = ask({}, caller.signal)
  await expect.poll(() => providers.claude.requests, { timeout: 10_000 }).toHaveLength(1)
  caller.abort()
  await asking
  await expect.poll(() => providers.claude.requests[0].closed, { timeout: 10_000 }).toBe(true)
  expect([providers.llama.requests, logs]).toEqual([[], []])
})

test('proposed facts are read out of prose, and malformed ones are dropped', async () => {
  const { pool } = await startAssistant({
    claude: streams(['[not json]']),
    llama: streams([
      'Here:\n```json\n[{"kind":"person","text":"My son is Tom"},{"kind":"spy"},7]\n```',
    ]),
  })
  const facts = await proposeFacts(
    pool,
    { text: 'Tom, my son, rang', modelPref: 'auto' },
    new AbortController().signal
  )
  expect(facts).toEqual([{ kind: 'person', text: 'My son is Tom' }])
})
