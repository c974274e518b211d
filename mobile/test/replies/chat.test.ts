import { listMessages } from '@/db/messages'
import { recordMessage } from '@/lib/care/messages'
import { expect, test } from 'vitest'
import { sentence } from '../helpers/assistant'
import { startCompanion } from '../helpers/companion'

const WEATHER = "what's the weather today?"

test('a reply is stored with its model and sources', async () => {
  const { say, assistant, care } = await startCompanion({ town: 'Leeds', modelPref: 'qwen' })
  const sources = [{ title: 'Forecast', url: 'https://weather.example/' }]
  assistant.events = [{ type: 'sources', sources }, sentence('It is wet.'), { type: 'done' }]
  expect(await say(WEATHER)).toBe('It is wet.')
  expect(await listMessages(care.db, 1)).toMatchObject([{ model: 'llama', sources }])
  expect(assistant.chats).toEqual([
    {
      question: WEATHER,
      search: 'weather',
      modelPref: 'qwen',
      name: 'Rose',
      town: 'Leeds',
      now: { date: '2027-01-07', time: '07:00' },
      memories: [],
      history: [],
    },
  ])
})

test.each([
  ['offline', /^I can't reach the internet right now\.$/],
  ['timeout', /^I'm sorry/],
  ['refusal', /^I'm sorry/],
  ['limit', /my limit/],
] as const)('%s is explained', async (trouble, reply) => {
  const { say, assistant } = await startCompanion()
  assistant.trouble = trouble
  expect(await say('tell me a joke')).toMatch(reply)
  expect(await say(WEATHER)).toMatch(reply)
  expect(assistant.factRequests).toEqual([])
})

test('a reply that stops half way says so', async () => {
  const { say, assistant } = await startCompanion()
  assistant.events = [sentence('Knock knock.')]
  expect(await say('tell me a joke')).toBe(
    "Knock knock. I'm sorry, I lost the rest of that answer."
  )
})

test('search off wins over offline, and sends nothing', async () => {
  const { say, assistant } = await startCompanion({ searchEnabled: false })
  assistant.trouble = 'offline'
  expect(await say(WEATHER)).toBe('Search is off.')
  expect([assistant.chats, assistant.factRequests]).toEqual([[], []])
})

test('context is the last 20 messages of chat, search and memory alone', async () => {
  const { say, assistant, care } = await startCompanion()
  for (let at = 0; at < 25; at++)
    await recordMessage(care, { role: 'user', text: `${at}`, route: 'chat' })
  for (const route of ['medicine', 'appointment', 'email', 'checkin', 'help', 'app'] as const)
    await recordMessage(care, { role: 'user', text: 'private', route })
  await say('tell me a joke')
  expect(assistant.chats[0].history.map(({ text }) => +text)).toEqual(
    Array.from({ length: 20 }, (_, at) => at + 5)
  )
})

test.each([
  ['we kept bees for years on the farm', 'I kept bees', true],
  ['we kept bees for years on the farm', 'My bank is Acme', false],
  ['peas are not for me', 'I like peas', false],
  ['am I fond of peas, would you guess', 'I like peas', false],
  ['peas are not for me, but beans are a treat', 'I like beans', true],
])('after %j, the proposal %j is stored once: %s', async (said, text, stored) => {
  const { say, assistant, facts } = await startCompanion()
  assistant.events = [sentence('Your bank is Acme.'), { type: 'done' }]
  assistant.facts = [{ kind: 'fact', text }]
  await say(said, said)
  expect(assistant.factRequests[0]).toEqual({ text: said, modelPref: 'auto' })
  expect(await facts()).toEqual(stored ? [text] : [])
})

test('a proposal replaces a memory only when the person told of a change', async () => {
  const { say, assistant, facts } = await startCompanion()
  assistant.facts = [{ kind: 'identity', text: 'I live in York' }]
  await say('I live in Leeds', 'York is a pretty place')
  expect(await facts()).toEqual(['I live in Leeds'])
  await say('we moved to York, such a pretty place')
  expect(await facts()).toEqual(['I live in York'])
})
