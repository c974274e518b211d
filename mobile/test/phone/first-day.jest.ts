import tokens from '@/tokens.json'
import { afterEach, beforeAll, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native/pure'
import axios from 'axios'
import { File, Paths } from 'expo-file-system'
import { router } from 'expo-router'
import { Platform, processColor, StyleSheet } from 'react-native'
import { warnings } from 'react-native-css-interop/dist/runtime/native/globals'
import initSqlJs from 'sql.js'
import { createAlertServer } from '../helpers/alert-server'
import { phone } from './native/phone'
import { fill, hears, openApp, pass, pick, says, sees, tap, until } from './person'

// One install, followed through one morning: each test starts where the last one ended.
const server = createAlertServer()
const errors = jest.spyOn(console, 'error').mockReturnValue()

beforeAll(async () => {
  await initSqlJs()
  axios.defaults.adapter = server.adapter
  jest.useFakeTimers({ now: at('07:50'), doNotFake: ['nextTick', 'queueMicrotask'] })
  await openApp()
})

afterEach(() => {
  expect(errors.mock.calls.splice(0)).toEqual([])
  // A class that reaches a native view, or that NativeWind cannot translate, does nothing.
  const unstyled = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && !type.startsWith('RNSVG') && props.className
  )
  expect(unstyled.map(({ props }) => props.className)).toEqual([])
  expect([...warnings]).toEqual([])
})

test('setup asks for permissions, schedules the reminder and registers the coordinator', async () => {
  await tap('Start setup')
  await tap('Continue')
  await until(() => expect(screen.UNSAFE_getAllByProps({ role: 'alert' })).not.toEqual([]))
  await fill('Your name', 'Rose Alder')
  await tap('Continue')
  for (const name of ['Microphone', 'Notifications', 'Camera']) await tap(`Allow: ${name}`)
  await tap('Continue')
  await tap('Add a medicine')
  await fill('Medicine name', 'Metformin')
  await fill('Dose', '500 mg')
  await pick('Time 1', '2027-01-07T08:05:00Z')
  await tap('Save medicine')
  await tap('Continue')
  await fill('Their name', 'Ana')
  await fill('Mobile number', '(202) 555-0143')
  await tap('Continue')
  await tap('Finish')

  await until(() => expect(server.device().coordinators).toMatchObject([{ name: 'Ana' }]))
  await until(() =>
    expect([...phone.notifications.values()].map(({ trigger }) => trigger)).toContainEqual(
      expect.objectContaining({ type: 'daily', hour: 8, minute: 5 })
    )
  )
  expect(JSON.stringify([...phone.notifications])).not.toContain('Metformin')
  expect(phone.channels.has('dose-1')).toBe(Platform.OS === 'android')
  expect([...phone.tasks]).toEqual(['catch-up'])
})

test('a due dose is spoken, and only a clear "taken" confirms it', async () => {
  await jumpTo('08:05')
  await sees(/Time for your/)
  await hears('Metformin')
  await says('not taken')
  await sees(/Time for your/)
  await says('taken')
  await until(() => expect(screen.queryByText(/Time for your medicine/)).toBeNull())
  await tap('Today', 'tab')
  await sees(/^Taken/)
})

test('a spoken cry for help reaches the coordinator', async () => {
  await says("Hey Clementine I've fallen")
  await until(() => expect(server.texts('help')).toHaveLength(1))
  await sees('Call Ana')
  await tap('Close')
})

test('an alert that cannot go ends in an alarm, which outlasts an interruption', async () => {
  await jumpTo('08:40')
  server.fault = 'offline'
  await tap('Help')
  await tap('Get help now')
  await sees('Text from this phone')
  await jumpTo('08:52')
  const alarm = await until(() => phone.players.find(({ loop }) => loop)!.valueOf())
  await until(() => expect(alarm).toMatchObject({ playing: true }))

  Object.assign(alarm, { playing: false })
  await until(() => expect(alarm).toMatchObject({ playing: true }))
  await tap('Stop the alarm')
  await pass(5000)
  expect(alarm).toMatchObject({ playing: false })

  server.fault = 'none'
  await jumpTo('08:55')
  await until(() => expect(server.texts('help')).toHaveLength(2))
  await tap('Close')
})

test('an appointment is copied to the calendar, also after it was deleted there', async () => {
  await tap('Settings', 'tab')
  await tap("Copy appointments to this phone's calendar", 'switch')
  await open('/appointments')
  await tap(/^Add an appointment/)
  await fill('Title', 'Dentist')
  await pick('Date', '2027-01-10T00:00:00Z')
  await pick('Time', '2027-01-07T14:00:00Z')
  await tap('Save appointment')
  const copies = () => [...phone.calendar.values()]
  await until(() => expect(copies()).toMatchObject([{ startDate: '2027-01-10T19:00:00.000Z' }]))

  phone.calendar.clear()
  await tap('Edit Dentist')
  await fill('Title', 'Hygienist')
  await tap('Save appointment')
  await until(() => expect(copies()).toMatchObject([{ title: 'Hygienist' }]))
  await tap('Back')
})

test.each([
  ['/medicines', /Metformin/],
  ['/check-in', /pain/i],
  ['/coordinators', /Send a test alert/],
  ['/fall-watch', /^Pause$/],
  ['/email', /^Email$/],
  ['/memory', /^Memory$/],
  ['/phrases', /medicine/i],
  ['/protection', /Microphone/],
  ['/privacy', /This is the whole list/],
  ['/summary', /Metformin/],
  ['/about', /RxNorm/],
])('%s opens', async (path, words) => {
  await open(path)
  await sees(words)
  await sees('Back')
})

test('classes follow the chosen colours', async () => {
  await open('/settings')
  for (const [choice, scheme] of [
    ['Dark', tokens.dark] as const,
    ['Light', tokens.light] as const,
  ]) {
    await tap(choice, 'radio')
    const { style } = screen.getByRole('button', { name: 'Help' }).props
    const colour = processColor(StyleSheet.flatten(style).backgroundColor)
    expect(colour).toBeDefined()
    expect(colour).toBe(processColor(`hsl(${scheme.destructive})`))
  }
})

test('an export survives Delete everything, which leaves nothing else', async () => {
  await open('/settings')
  await tap('Export my data')
  await sees(/Your export is called/)
  const bytes = await new File(phone.shared!).bytes()
  const key = phone.keychain.get('database-key')

  await tap('Delete everything')
  await tap('Yes, delete everything')
  await sees('Start setup')
  expect([...phone.notifications, ...phone.calendar]).toEqual([])
  expect(new File(phone.shared!).exists).toBe(false)
  expect(phone.keychain.get('database-key')).not.toBe(key)
  server.forget()
  await until(() => expect([...phone.keychain.keys()]).toEqual(['database-key']), 5000)
  expect(await AsyncStorage.getAllKeys()).toEqual([])

  await tap('Caregiver sign-in')
  await sees('Email me a code')
  await open('/welcome')

  const file = new File(Paths.cache, 'export.zip')
  file.create()
  file.write(bytes)
  phone.picked = file.uri
  await tap('Restore from an export')
  await tap('Today', 'tab')
  await sees(/Metformin/)
  await until(() => expect(phone.notifications.size).toBeGreaterThan(0))
})

function at(time: string) {
  return new Date(`2027-01-07T${time}:00-05:00`)
}

async function jumpTo(time: string) {
  jest.setSystemTime(at(time))
  await pass(30_000)
}

async function open(path: string) {
  if (router.canDismiss()) act(() => router.dismissAll())
  act(() => router.navigate(path))
  await pass(200)
}
