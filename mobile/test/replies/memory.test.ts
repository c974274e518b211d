import { listMessages } from '@/db/messages'
import { readProfile } from '@/db/profiles'
import { clearHistory, forgetEverything, forgetMemories } from '@/lib/care/memory/forget'
import type { ChatEvent, ProposedFact } from '@clementine/contract/assistant'
import { describe, expect, test } from 'vitest'
import { sentence } from '../helpers/assistant'
import { startCompanion } from '../helpers/companion'

const ANA = 'my daughter is called Ana'

describe('remembering', () => {
  test.each([
    ['my daughter is called ana', 'who is my daughter?', 'your daughter is called Ana'],
    ['My daughter’s name is Zoë.', 'what did I tell you about zoe', "your daughter's name is Zoë"],
    [
      'remember that the spare key is under the blue pot',
      'where is the spare key',
      'under the blue pot',
    ],
    ['my doctor is Dr. Lee', 'who is my GP?', 'Dr. Lee'],
    ["I'm allergic to penicillin", 'what am I allergic to', "you're allergic to penicillin"],
    ['I like gardening', 'what do you know about me?', 'You like gardening.'],
  ])('%j answers %j without the server', async (statement, question, answer) => {
    const { say, assistant } = await startCompanion()
    expect(await say(statement, question)).toContain(answer)
    expect([assistant.chats, assistant.factRequests]).toEqual([[], []])
  })

  test.each([
    [[ANA, 'Ana is my daughter', "my daughter's name is Ana"], ['My daughter is called Ana']],
    [[ANA, 'actually, my daughter is called Anna'], ['My daughter is called Anna']],
    [[ANA, "no, she's called Anna"], ['My daughter is called Anna']],
    [[ANA, 'my daughter is called Anna, not Ana'], ['My daughter is called Anna']],
    [
      [ANA, 'my daughter is called Jo'],
      ['My daughter is called Ana', 'My daughter is called Jo'],
    ],
    [[ANA, 'my daughter is called Jo', 'no'], ['My daughter is called Jo']],
    [
      [ANA, 'actually my daughter lives in York'],
      ['My daughter is called Ana', 'My daughter lives in York'],
    ],
    [['my son is Tom', 'actually my son is Tim'], ['My son is Tim']],
    [
      ['I like tea', 'I like jazz'],
      ['I like tea', 'I like jazz'],
    ],
    [
      ['I like tea', 'I like jazz', "I don't like tea"],
      ['I like jazz', "I don't like tea"],
    ],
    [
      ['I live in Leeds', 'I live in a flat', 'I live in York'],
      ['I live in a flat', 'I live in York'],
    ],
    [['I live in Leeds', 'I live in York', 'undo'], ['I live in Leeds']],
    [
      ['I am allergic to nuts', 'I am allergic to eggs'],
      ['I am allergic to nuts', 'I am allergic to eggs'],
    ],
    [['my name is Sam', 'call me Bob'], ['My name is Bob']],
    [
      ['my dog is called rex and my cat is called tibbs'],
      ['My dog is called Rex', 'My cat is called Tibbs'],
    ],
    [['remember something', 'the bins go out weekly'], ['The bins go out weekly']],
    [
      ['I love you', 'I hate my life', 'is my daughter called Ana?', 'they keep calling me stupid'],
      [],
    ],
  ])('%j leaves %j', async (said, expected) => {
    const { say, facts } = await startCompanion()
    await say(...said)
    expect(await facts()).toEqual(expected)
  })

  test('a note is never passed off as a recorded dose or a reminder', async () => {
    const { say, facts } = await startCompanion()
    expect(await say('remember something', 'I took my pills')).not.toContain("I'll remember")
    expect(await facts()).toEqual([])
    expect(await say('remember that I need to buy stamps')).toContain("it won't ring")
  })

  test('the name in alerts changes only after a yes', async () => {
    const { say, care } = await startCompanion()
    expect(await say('call me Sam')).toContain('Shall I call you Sam')
    expect((await readProfile(care.db)).preferredName).toBe('Rose')
    expect(await say('yes', "what's my name?")).toBe('I call you Sam.')
  })
})

describe('forgetting', () => {
  test('is read back first', async () => {
    const { say, facts } = await startCompanion()
    expect(await say(ANA, 'I like tea', 'forget what I said about my daughter')).toBe(
      'You told me that your daughter is called Ana. Shall I forget that?'
    )
    await say('no')
    expect(await facts()).toHaveLength(2)
    expect(await say('forget about Ana', 'yes', 'who is my daughter?')).toContain("I don't know")
    expect(await facts()).toEqual(['I like tea'])
    await say('forget everything', 'yes')
    expect(await facts()).toEqual([])
  })

  test('keeps every mention from later requests, and the rest of the conversation in them', async () => {
    const { say, care, assistant, memories } = await startCompanion()
    await say(ANA, 'tell me a joke', "ANA's cake was lovely", 'who is my daughter?')
    await forgetMemories(care, await memories())
    assistant.chats.length = 0
    await say('tell me a story', "what's the news today?")
    expect(assistant.chats).toHaveLength(2)
    expect(JSON.stringify(assistant.chats)).not.toMatch(/\bana\b/i)
    expect(assistant.chats[0].history).toContainEqual({ role: 'user', text: 'tell me a joke' })
  })

  test('beats a proposal that is still on its way', async () => {
    const { say, care, assistant, memories, facts, talk } = await startCompanion()
    let propose!: (facts: ProposedFact[]) => void
    assistant.facts = new Promise((resolve) => (propose = resolve))
    await say(ANA, 'what a good cook my daughter Ana has become')
    expect(assistant.factRequests).toHaveLength(1)
    await forgetMemories(care, await memories())
    propose([{ kind: 'person', text: 'My daughter is called Ana' }])
    await talk.spoken()
    expect(await facts()).toEqual([])
  })

  test('beats a reply that is still on its way', async () => {
    const { say, care, assistant, memories, talk } = await startCompanion()
    let finish!: (event: ChatEvent) => void
    assistant.events = [sentence('Ring Ana.'), new Promise((resolve) => (finish = resolve))]
    await say(ANA)
    void talk.conversation.submit('tell me a joke')
    expect(await talk.spoken()).toBe('Ring Ana.')
    await forgetMemories(care, await memories())
    finish({ type: 'done' })
    await talk.spoken()
    await say('tell me a story')
    expect(JSON.stringify(assistant.chats[1])).not.toContain('Ana')
  })

  test('takes the text out of the database file', async () => {
    const { say, care, memories, file, facts } = await startCompanion()
    await say(
      'my daughter is called Perpetua',
      'who is my daughter?',
      'I like marzipan',
      'tell me about zebras'
    )
    expect(await file()).toMatch(/Perpetua/)
    await forgetMemories(care, (await memories()).slice(0, 1))
    expect(await file()).not.toMatch(/perpetua/i)
    await clearHistory(care)
    expect(await file()).not.toMatch(/zebra/)
    expect([await listMessages(care.db, 1), await facts()]).toEqual([[], ['I like marzipan']])
    await forgetEverything(care)
    expect(await file()).not.toMatch(/marzipan/)
  })
})
