import type { ExpoConfig } from 'expo/config'

export default function appConfig(): ExpoConfig {
  const config = configFor(process.env.APP_VARIANT || 'production')
  return { ...config, plugins: [...config.plugins, plugin('release-build')] }
}

export function configFor(variantName: string): ExpoConfig & Required<Pick<ExpoConfig, 'plugins'>> {
  const variant = VARIANTS[variantName]
  if (!variant) throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`)
  return {
    name: variant.name,
    slug: 'clementine',
    version: '1.0.0',
    scheme: variant.scheme,
    icon: asset('images/icon.png'),
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    ios: {
      bundleIdentifier: variant.id,
      supportsTablet: true,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: variant.id,
      allowBackup: false,
      // Android gives a caregiver no push token without it.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: asset('images/adaptive-icon.png'), backgroundColor: PAPER },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
      // Expo's template and libraries ask for these, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { bundler: 'metro', output: 'single', favicon: asset('images/favicon.png') },
    plugins: [
      'expo-font',
      'expo-asset',
      'expo-localization',
      'expo-background-task',
      '@react-native-community/datetimepicker',
      ['expo-router', { sitemap: false }],
      plugin('no-backups'),
      plugin('push-on-request'),
      // VisionCamera's pixel buffers need Android 8.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-sqlite', { useSQLCipher: true }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: asset('images/splash.png'),
          imageWidth: 200,
          backgroundColor: PAPER,
          dark: { backgroundColor: INK },
        },
      ],
      [
        'expo-notifications',
        {
          icon: asset('images/notification-icon.png'),
          sounds: [asset('sounds/chime.wav'), asset('sounds/alarm.wav')],
        },
      ],
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE,
          speechRecognitionPermission:
            'Clementine turns your speech into words on this phone, so that she can answer.',
        },
      ],
      ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: true }],
      [
        'expo-camera',
        {
          cameraPermission:
            'Fall watch looks for a fall while its screen is open. No picture is kept or sent.',
          microphonePermission: MICROPHONE,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission:
            'Clementine copies your appointments to the calendar if you ask her to.',
          remindersPermission: false,
        },
      ],
    ],
  }
}

const VARIANTS: Record<string, { name: string; id: string; scheme: string } | undefined> = {
  development: { name: 'Clementine Dev', id: 'care.clementine.app.dev', scheme: 'clementine-dev' },
  staging: {
    name: 'Clementine Staging',
    id: 'care.clementine.app.staging',
    scheme: 'clementine-staging',
  },
  production: { name: 'Clementine', id: 'care.clementine.app', scheme: 'clementine' },
}

const PAPER = '#f6f0e4'
const INK = '#1c1612'
const MICROPHONE = 'Clementine listens so that you can talk to her. Your voice stays on this phone.'

// Through the parent folder, so that the same path works from the dev workspace.
function asset(name: string): string {
  return `../mobile/assets/${name}`
}

function plugin(name: string): string {
  return `../mobile/plugins/${name}.ts`
}
