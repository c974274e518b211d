import { findEmailAccount } from '@/db/email-accounts'
import { listMailDrafts } from '@/db/mail-drafts'
import { connectMail, disconnectMail, finishConnecting } from '@/lib/care/mail/account'
import { endDictation, typeIntoDraft } from '@/lib/care/mail/drafts'
import { listUnread } from '@/lib/care/mail/inbox'
import { holdDraft, sendDraft } from '@/lib/care/mail/send'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { fakeAssistant } from '../helpers/assistant'
import { createTestCare } from '../helpers/care'
import { fakeMail } from '../helpers/mail'
import { startTalk } from '../helpers/talk'

async function connected(...said: string[]) {
  const { mail, gateway, signInBrowser } = fakeMail()
  const assistant = fakeAssistant()
  const { care, driver } = await createTestCare({
    adapters: { signInBrowser },
    api: { mail: gateway, assistant },
  })
  await connectMail(care, 'test')
  const talk = await startTalk(care)
  for (const words of said) await talk.say(words)
  const restart = async () =>
    (await createTestCare({ driver, adapters: care.adapters, api: care.api })).care
  return { care, mail, assistant, talk, restart }
}

const drafted = () => connected('read the one from Ana', 'reply', 'noon is lovely')

describe('reading', () => {
  test('goes through the inbox, and marks each message once it has been heard', async () => {
    const { talk, mail } = await connected()
    expect(await talk.say('any new email?')).toContain(
      '3 unread emails, from Ana Ruiz, Montana Bank and Tom Alder'
    )
    expect(await talk.say('read the one from Anna')).toMatch(
      /^An email from Ana Ruiz. Shall we say noon\? There is more/
    )
    expect(mail.unread).toHaveLength(2)
    expect(await talk.say('read the rest')).toContain('Would Sunday suit you?')
    expect(await talk.say('again')).toContain('Shall we say noon?')
    expect(await talk.say('next')).toMatch(/^A gentle warning. An email from Montana Bank/)
    expect(await talk.say('Next, please.')).toContain('Attached is a picture.')
    expect(await talk.say('next')).toBe('That was the last of your new email.')
  })

  test('"stop" leaves a message unread', async () => {
    const { talk, mail } = await connected()
    talk.speaker.mode = 'held'
    await talk.say('read the one from Ana')
    talk.speaker.mode = 'instant'
    expect(await talk.say('stop')).not.toContain('noon')
    expect(mail.unread).toHaveLength(3)
  })

  test('mail and dictation never reach a model', async () => {
    const { talk, assistant } = await connected('read the second one', 'again', 'reply')
    expect(await talk.say('my daughter is called Ana')).toContain('Your reply to Montana Bank')
    await talk.say('cancel')
    await talk.say('tell me a story about the sea')
    expect(assistant.chats).toHaveLength(1)
    expect(JSON.stringify([assistant.chats, assistant.factRequests])).not.toMatch(
      /Montana|Taken|daughter/
    )
  })

  test('says when it is offline or not connected', async () => {
    const { talk, mail, care } = await drafted()
    mail.offline = true
    expect(await talk.say('any new email?')).toBe("I can't reach the internet right now.")
    await disconnectMail(care)
    expect(await talk.say('any new email?')).toContain("isn't connected")
    expect([await care.adapters.secrets.keys(), await listMailDrafts(care.db)]).toEqual([[], []])
  })
})

describe('replying', () => {
  test('is edited by voice, read back with its recipient, and sent on "send"', async () => {
    const { talk, mail } = await drafted()
    await talk.say('start again')
    expect(await talk.say('dear Ana comma yes')).toContain(
      'Your reply to Ana Ruiz, at ana@ruiz.example, says: Dear Ana, yes.'
    )
    for (const words of [
      'add more',
      'bring a hat',
      'delete the last sentence',
      'add more',
      'Send my love',
    ])
      await talk.say(words)
    expect(mail.sent).toEqual([])
    expect(await talk.say('send')).toBe('Your reply to Ana Ruiz has been sent.')
    expect(await talk.say('send')).toBe('No reply is waiting to be sent.')
    expect(mail.sent).toMatchObject([
      { text: 'Dear Ana, yes. Send my love.', to: { inReplyTo: '<1-3@a>' } },
    ])
  })

  test('dictation waits through a long pause', async () => {
    const { talk } = await connected('read the one from Ana')
    talk.conversation.tap()
    await talk.speak('reply')
    expect(await talk.speak('I will bring', 3500)).toBe('')
    expect(await talk.speak('the photos', 8000)).toContain('says: I will bring the photos.')
  })

  test.each(['cancel', "don't send", 'yes', 'send?', 'send my love', 'no', 'not yet', 'stop'])(
    '%j sends nothing and loses nothing',
    async (words) => {
      const { talk, mail, care } = await drafted()
      await talk.say(words)
      expect(mail.sent).toEqual([])
      expect(await listMailDrafts(care.db)).toMatchObject([{ text: 'Noon is lovely.' }])
    }
  )

  test('an edit, a read-back cut short and a restart each need a new read-back', async () => {
    const { talk, mail, care, restart } = await drafted()
    expect(await sendDraft(await restart(), '1-3')).toEqual({ status: 'unheard' })
    await typeIntoDraft(care, '1-3', 'Make it one.')
    talk.speaker.mode = 'held'
    await talk.say('send')
    talk.speaker.mode = 'instant'
    expect(await talk.say('send')).toContain('says: Make it one.')
    expect(mail.sent).toEqual([])
    await talk.say('send')
    expect(mail.sent).toMatchObject([{ text: 'Make it one.' }])
  })

  test('leaving the reply ends its dictation', async () => {
    const { talk, care } = await connected('read the one from Ana', 'reply')
    endDictation(care, '1-3')
    expect(await talk.say('any new email?')).toContain('2 unread emails')
    expect(await listMailDrafts(care.db)).toEqual([])
  })

  test('a double tap sends once, and a quick "cancel" not at all', async () => {
    const { care, mail, talk } = await drafted()
    await Promise.all([sendDraft(care, '1-3'), holdDraft(care, '1-3')])
    expect(mail.sent).toEqual([])
    await talk.say('read it back')
    await Promise.all([sendDraft(care, '1-3'), sendDraft(care, '1-3')])
    expect(await talk.say('send')).toBe('That reply has already been sent.')
    expect(mail.sent).toHaveLength(1)
  })

  test('after a timeout it claims nothing, and settles the doubt without sending again', async () => {
    const { talk, mail, care, restart } = await drafted()
    mail.losesAnswer = true
    expect(await talk.say('send')).toContain("I couldn't tell whether your reply went")
    expect(await talk.say('cancel')).toContain('may have gone')
    await typeIntoDraft(care, '1-3', 'Changed.')
    mail.offline = false
    const later = await startTalk(await restart())
    expect(await later.say('reply')).toContain('Noon is lovely.')
    expect(await later.say('send')).toContain('has been sent')
    expect(mail.sent).toHaveLength(1)
  })

  test('whatever is said, only words just read back go, and only on "send"', async () => {
    const words = fc.constantFrom(
      'send',
      'cancel',
      'add more',
      'start again',
      'delete the last sentence',
      'reply',
      'yes',
      'undo',
      'again',
      'send my love'
    )
    await fc.assert(
      fc.asyncProperty(fc.array(words, { maxLength: 8 }), async (script) => {
        const { talk, mail } = await connected('read the one from Ana', 'reply')
        let readBack = await talk.say('noon is lovely')
        for (const said of script) {
          const spoken = await talk.say(said)
          for (const { text } of mail.sent.splice(0)) {
            expect(said).toBe('send')
            expect(readBack).toContain(`says: ${text} Say`)
          }
          if (spoken.includes(', says:') || said === 'cancel') readBack = spoken
        }
      }),
      { seed: 9, numRuns: 40 }
    )
  })
})

describe('the token', () => {
  test('is kept only in the secure store, and calls share one quiet refresh', async () => {
    const { care, mail } = await connected()
    await finishConnecting(care, { ticket: 'ticket-0' })
    mail.token = 'expired'
    await Promise.all([listUnread(care), listUnread(care)])
    const account = (await findEmailAccount(care.db))!
    expect(mail.refreshes).toBe(1)
    expect(await care.adapters.secrets.keys()).toEqual([account.tokenRef])
    expect(await care.adapters.secrets.get(account.tokenRef)).toBe('secret-2')
    expect(JSON.stringify(account)).not.toContain('secret')
  })

  test('when it cannot be refreshed, the draft waits for a reconnect', async () => {
    const { care, mail, talk } = await drafted()
    Object.assign(mail, { token: 'expired', revoked: true })
    expect(await talk.say('send')).toMatch(/reconnect.*saved/)
    await connectMail(care, 'test')
    expect(await talk.say('reply')).toContain('says: Noon is lovely.')
    expect(await talk.say('send')).toContain('has been sent')
  })
})
