import { jest } from '@jest/globals'
import { AppState, NativeModules, Platform } from 'react-native'
import 'react-native-gesture-handler/jestSetup'
import 'react-native/Libraries/Core/setUpNavigator'
import * as sound from './native/sound'
import { ExpoSQLite } from './native/sqlite'
import * as system from './native/system'

// Of these only the native halves are replaced, so each library's own JavaScript runs.
Object.assign(globalThis.expo.modules, sound, system, {
  ExpoSQLite,
  ExpoNetwork: {},
  ExpoIntentLauncher: {},
  ExpoNotificationChannelGroupManager: {},
  ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'clementine' } },
})

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }))
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}))
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } =
    jest.requireActual<typeof import('node:crypto')>('node:crypto')
  return { randomUUID, getRandomBytesAsync: async (count: number) => randomBytes(count) }
})
jest.mock('react-native-reanimated', () => ({}))
jest.mock('react-native-worklets', () => ({}))
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: async () => ({}) }))
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useFrameOutput: (options: object) => options,
}))

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = {}
// React records a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10
AppState.currentState = 'active'
Object.defineProperty(Platform, 'Version', { value: Platform.OS === 'ios' ? '26.0' : 36 })
process.env.EXPO_PUBLIC_SERVER_URL = 'https://care.example.org'

// Node has these and a phone may not, so a library that leans on them should fail here.
const NOT_ON_PHONES: [object, string[]][] = [
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
]
for (const [owner, names] of NOT_ON_PHONES)
  for (const name of names) Reflect.deleteProperty(owner, name)
