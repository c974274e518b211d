import { expect, jest } from '@jest/globals'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { AppRegistry, Platform } from 'react-native'
import { phone } from './native/phone'

/** Runs the phone's entry file, and mounts what it registers. */
export async function openApp() {
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  jest.requireActual('@/index')
  const App = register.mock.calls.findLast(([name]) => name === 'main')![1]()
  render(<App />)
  await pass(STEP_MS)
}

export function pass(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms))
}

/** Moves the clock on until `check` stops throwing. */
export async function until<T>(check: () => T, stepMs = 1000): Promise<T> {
  for (let steps = 0; ; steps++) {
    try {
      return check()
    } catch (error) {
      if (steps === MOST_STEPS) throw new Error(`${error}\nOn screen: ${shownText().join(' | ')}`)
      await pass(steps < 5 ? STEP_MS : stepMs)
    }
  }
}

export function sees(words: string | RegExp) {
  return until(() => found(screen.queryAllByText(words), words))
}

export async function tap(name: string | RegExp, role = 'button') {
  const control = await until(() => found(screen.queryAllByRole(role, { name }), name))
  // Far from the last tap, which would otherwise make this one a tremor.
  fireEvent.press(control, { nativeEvent: { pageX: 0, pageY: (taps += 100) } })
  await pass(STEP_MS)
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await until(() => found(screen.queryAllByLabelText(label), label)), text)
  await pass(STEP_MS)
}

/** Chooses in the system's picker, which is a wheel on iOS and a dialog on Android. */
export async function pick(label: string, moment: string) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue()
  await tap(new RegExp(`^${label}:`))
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getAllByType(DateTimePicker).at(-1)!.props
      : dialog.mock.lastCall![0]
  act(() => picker.onValueChange({}, new Date(moment)))
  await pass(STEP_MS)
}

export async function hears(words: string | RegExp) {
  await until(() => expect(phone.spoken.join(' ')).toMatch(words))
  phone.spoken = []
}

export async function says(transcript: string) {
  await pass(3000)
  await until(() => expect(phone.microphone).not.toBeNull())
  act(() => phone.microphone!.emit('result', { results: [{ transcript }], isFinal: true }))
  await pass(2000)
}

const STEP_MS = 200
const MOST_STEPS = 25
let taps = 0

function found<T>([first]: T[], wanted: string | RegExp): T {
  if (!first) throw new Error(`There is no "${wanted}"`)
  return first
}

function shownText() {
  return screen.queryAllByText(/./).map(({ props }) => [props.children].flat().join(''))
}
