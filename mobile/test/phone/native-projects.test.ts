import { execFile } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

const ROOT = resolve(import.meta.dirname, '../../..')
const SERVER = { EXPO_PUBLIC_SERVER_URL: 'https://care.example.org' }
const copy = mkdtempSync(join(tmpdir(), 'clementine-prebuild-'))

beforeAll(() => {
  const paths = ['app.config.ts', 'package.json'].flatMap((file) => [
    `mobile/${file}`,
    `dev/${file}`,
  ])
  for (const path of [
    ...paths,
    'package.json',
    'mobile/index.ts',
    'mobile/plugins',
    'mobile/assets',
  ])
    cpSync(join(ROOT, path), join(copy, path), { recursive: true })
  // Scaling the full-size icons would take most of the time.
  const images = join(copy, 'mobile/assets/images')
  for (const image of ['icon', 'adaptive-icon', 'splash'])
    cpSync(join(images, 'notification-icon.png'), join(images, `${image}.png`))
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'))
})
afterAll(() => rmSync(copy, { recursive: true }))

describe.each([
  ['production', 'mobile', 'Clementine', 'care.clementine.app', 'clementine'],
  ['staging', 'mobile', 'Clementine Staging', 'care.clementine.app.staging', 'clementine-staging'],
  ['development', 'dev', 'Clementine Dev', 'care.clementine.app.dev', 'clementine-dev'],
])('the %s projects', (variant, workspace, name, id, scheme) => {
  const shipped = workspace === 'mobile'
  const target = name.replace(' ', '')
  const read = (path: string) =>
    readFileSync(join(copy, workspace, path), 'utf8').replace(/>\s+</g, '><')
  const info = () => read(`ios/${target}/Info.plist`)
  const manifest = () => read('android/app/src/main/AndroidManifest.xml')

  beforeAll(
    () =>
      expo(
        workspace,
        ['prebuild', '--no-install', '--clean', '--template', TEMPLATE],
        shipped ? { ...SERVER, APP_VARIANT: variant } : {}
      ).then(() => undefined),
    600_000
  )

  test('have their own name, identifier and link scheme', () => {
    expect(info()).toContain(`<key>CFBundleDisplayName</key><string>${name}</string>`)
    expect(info()).toContain(`<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`)
    expect(read(`ios/${target}.xcodeproj/project.pbxproj`)).toContain(`IDENTIFIER = "${id}"`)
    expect(read('android/app/build.gradle')).toContain(`applicationId '${id}'`)
    expect(manifest()).toContain(`android:scheme="${scheme}"`)
  })

  test('tell an iPhone in our own words why each permission is wanted', () => {
    const purposes = all(info(), /NS(\w+)UsageDescription<\/key><string>([^<]*)/g).filter(
      ([what]) => shipped || what !== 'LocalNetwork'
    )
    expect(Object.fromEntries(purposes)).toEqual({
      Calendars: expect.stringContaining('appointments'),
      CalendarsFullAccess: expect.stringContaining('appointments'),
      Camera: expect.stringContaining('No picture is kept or sent'),
      Microphone: expect.stringContaining('Your voice stays on this phone'),
      SpeechRecognition: expect.stringContaining('on this phone'),
    })
  })

  test('let an iPhone remind through Focus, take pushes, and alarm and catch up out of view', () => {
    expect(all(read(`ios/${target}/${target}.entitlements`), /<key>([^<]+)/g).flat()).toEqual([
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
    ])
    const [[modes]] = all(info(), /UIBackgroundModes<\/key><array>(.*?)<\/array>/g)
    expect(
      all(modes, /<string>(\w+)/g)
        .flat()
        .sort()
    ).toEqual(['audio', 'fetch', 'processing'])
    expect(info()).toContain('<string>com.expo.modules.backgroundtask.processing</string>')
  })

  test('ask Android for only what is used, with the libraries counted in', async () => {
    const libraries = (await linked(workspace)).names
      .map((library) => join(ROOT, 'node_modules', library, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'))
    const entries = all(
      manifest() + libraries.join(),
      /<uses-permission\s+android:name="(?:android\.permission\.)?([^"]+)"([^>]*)>/g
    )
    const asked = new Set(entries.map(([permission]) => permission))
    for (const [permission, rest] of entries)
      if (rest.includes('"remove"')) asked.delete(permission)
    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ])
  })

  test('encrypt the database', () => {
    expect(read('ios/Podfile.properties.json')).toContain('"expo.sqlite.useSQLCipher": "true"')
    expect(read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true')
  })

  test('keep the records out of backups and phone-to-phone copies', () => {
    expect(read(`ios/${target}/AppDelegate.swift`)).toMatch(
      /"SQLite"[^]+isExcludedFromBackup = true[^]+setResourceValues[^]+startReactNative/
    )
    expect(info()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>')
    expect(manifest()).toContain('android:allowBackup="false"')
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"')
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml')
    for (const way of ['cloud-backup', 'device-transfer'])
      expect(all(rules.split(way)[1], /<exclude domain="(\w+)" path="\."/g).flat()).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref'])
      )
  })

  test('do not register with Google until a caregiver asks for pushes', () => {
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"')
  })

  test('carry the sounds that notifications name', () => {
    for (const sound of ['chime.wav', 'alarm.wav']) {
      expect(read(`ios/${target}.xcodeproj/project.pbxproj`)).toContain(`${sound} in Resources`)
      expect(read(`android/app/src/main/res/raw/${sound}`)).toContain('WAVE')
    }
  })

  test('allow plain HTTP only on the local network or in a debug build', () => {
    expect(info()).toContain(
      '<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><true/>'
    )
    expect(manifest()).not.toContain('usesCleartextTraffic')
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain('CleartextTraffic="true"')
  })

  test('have the development launcher only in development', async () => {
    expect((await linked(workspace)).names.includes('expo-dev-launcher')).toBe(!shipped)
    expect(/exp\+clementine|_expo\._tcp/.test(info() + manifest())).toBe(!shipped)
  })
})

test.each(['mobile', 'dev'])('%s links every native library of the app', async (workspace) => {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'mobile/package.json'), 'utf8'))
  const native = Object.keys(dependencies).filter((name) =>
    existsSync(join(ROOT, 'node_modules', name, 'android/build.gradle'))
  )
  const { names, fromSource } = await linked(workspace)
  expect(native).toContain('react-native-vision-camera')
  expect(names).toEqual(expect.arrayContaining(native))
  // Gradle would otherwise take the library's ready-built copy, which lacks our patch.
  expect(fromSource).toContain('expo-speech')
})

test("Android's speech engine outlives the activity", () => {
  const path = 'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt'
  expect(readFileSync(join(ROOT, path), 'utf8')).not.toContain('OnActivityDestroys')
})

test.each([
  ['prebuild --no-install --platform ios', ''],
  ['prebuild --no-install --platform android', 'http://care.example.org'],
  ['export:embed --platform android --dev false --bundle-output app.js', ''],
])('expo %s refuses the server address "%s"', async (command, url) => {
  const args = [
    ...command.split(' '),
    ...(command.startsWith('pre') ? ['--template', TEMPLATE] : []),
  ]
  await expect(expo('mobile', args, { EXPO_PUBLIC_SERVER_URL: url })).rejects.toThrow(
    'A phone build cannot send alerts without its server'
  )
})

const TEMPLATE = join(ROOT, 'node_modules/expo/template.tgz')

function expo(workspace: string, args: string[], env = {}, program = 'cli') {
  return promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin', program), ...args],
    {
      cwd: join(copy, workspace),
      env: {
        PATH: process.env.PATH,
        HOME: copy,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...env,
      },
    }
  )
}

const links: Record<string, ReturnType<typeof findLinks>> = {}

function linked(workspace: string) {
  return (links[workspace] ??= findLinks(workspace))
}

async function findLinks(workspace: string) {
  const ask = async (command: string) =>
    JSON.parse(
      (await expo(workspace, [command, '--platform', 'android', '--json'], {}, 'autolinking'))
        .stdout
    )
  const { modules, configuration } = await ask('resolve')
  const names: string[] = [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys((await ask('react-native-config')).dependencies),
  ]
  return { names, fromSource: configuration?.buildFromSource ?? [] }
}

function all(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match.slice(1))
}
