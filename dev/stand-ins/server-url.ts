import Constants from 'expo-constants'

/** The dev server runs beside Metro. An exported build is served by the dev server itself. */
export function devServerUrl(): string {
  if (!__DEV__) return ''
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname
  return `http://${host}:4000`
}
