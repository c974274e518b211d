import { reportFall } from '@/lib/care/alerts/falls'
import { setDismissed } from '@/lib/care/alerts/help'
import { startHousehold } from '@/test/helpers/household'
import { describe, expect, test } from 'vitest'

async function afterAskingForHelp() {
  const home = await startHousehold()
  await home.say('help')
  expect(await home.goTo('07:01')).toContain('Your alert has been sent')
  return home
}

describe('during a countdown', () => {
  test('no other request is taken up, and the alert still goes', async () => {
    const home = await startHousehold()
    await home.say('help')
    for (const words of ["don't cancel", 'stop', 'hurry up'])
      expect(await home.say(words)).toBe("Say cancel if you don't need help.")
    await home.goTo('07:01')
    expect(home.server.texts()).toMatchObject([{ kind: 'help' }])
    expect(home.assistant.chats).toEqual([])
  })

  test('"yes" is not passed to the dose prompt beneath it', async () => {
    const home = await startHousehold()
    expect(await home.goTo('08:00')).toContain('Please say taken')
    await reportFall(home.care, 0.9)
    expect(await home.goTo('08:00:05')).toContain('Are you OK?')
    for (const words of ['yes', 'yes I have'])
      expect(await home.say(words)).toBe("Please say I'm OK, or say help.")
    expect(await home.taken()).toEqual([])
  })
})

test('a dose prompt does not displace the offer of help to someone unwell', async () => {
  const home = await startHousehold()
  expect(await home.say('I feel dizzy')).toContain('Shall I get help for you?')
  await home.goTo('08:00')
  await home.goTo('08:01')
  expect(home.server.texts()).toMatchObject([{ kind: 'help' }])
})

describe('after an alert has gone', () => {
  test('questions are answered from its state, and not by a model', async () => {
    const home = await afterAskingForHelp()
    expect(await home.say('is anyone coming?')).toContain('It went to Ana. Nobody has answered')
    home.server.raised[0].seenBy = 'Ana'
    await home.goTo('07:10')
    for (const words of ['did you call Ana?', 'how long will she be', "I'm cold"])
      expect(await home.say(words)).toContain('Ana has seen your alert')
    expect(await home.say('what time is it?')).toContain('7:10')
    expect(home.assistant.chats).toEqual([])
  })

  test('"I\'m all right" sends the all-clear minutes later, and chat then works again', async () => {
    const home = await afterAskingForHelp()
    await home.goTo('09:10')
    expect(await home.say("I'm all right now")).toContain("I'm telling Ana that you're OK")
    expect(home.server.texts()).toMatchObject([{ cleared: true }])
    await home.say('tell me about robins')
    expect(home.assistant.chats).toMatchObject([{ history: [] }])
  })

  test('once it is closed, chat works, and "I\'m fine" is asked about', async () => {
    const home = await afterAskingForHelp()
    await setDismissed(home.care, [home.server.raised[0].id], true)
    await home.goTo('07:10')
    expect(await home.say('tell me about robins')).toBe('How nice.')
    expect(await home.say("I'm fine")).toContain("Shall I say that you don't need help?")
  })

  test('a "cancel" that comes too late is asked about', async () => {
    const home = await afterAskingForHelp()
    expect(await home.say('cancel')).toContain("Shall I say that you don't need help?")
    expect(home.server.texts()).toMatchObject([{ cleared: false }])
    await home.say('yes')
    expect(home.server.texts()).toMatchObject([{ cleared: true }])
  })
})

test('"phone my daughter" offers help', async () => {
  const home = await startHousehold()
  expect(await home.say('phone my daughter')).toContain('Shall I get help for you?')
  await home.say('yes')
  await home.goTo('07:01')
  expect(home.server.texts()).toMatchObject([{ kind: 'help' }])
})

test('a cancelled alert is withdrawn at once', async () => {
  const home = await startHousehold()
  expect(await home.say('help', 'cancel')).toContain('Nothing was sent.')
})

test('news that one alert is cancelled is not given during the next', async () => {
  const home = await startHousehold()
  home.server.fault = 'offline'
  await home.say('help', 'cancel')
  home.server.fault = 'none'
  expect(await home.say('help')).toBe("I'm going to tell Ana. Say cancel to stop me.")
})
