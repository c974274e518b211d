import type { Device } from '@/lib/ports/device'
import type { Region } from '@/lib/rules/format'
import { randomUUID } from 'expo-crypto'
import { getCalendars, getLocales } from 'expo-localization'
import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'

export const device: Device = {
  now: () => new Date(),
  newId: () => randomUUID(),
  region,
  // iOS is "inactive" under a system dialog, while the app is still in view.
  isForeground: () => AppState.currentState !== 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      known = null
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
  onOnline(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener())
    return () => subscription.remove()
  },
}

const REGION_FRESH_MS = 5000
let known: { region: Region; at: number } | null = null

// Reading it is a slow native call, and lists ask once a row.
function region(): Region {
  if (!known || Math.abs(Date.now() - known.at) > REGION_FRESH_MS) {
    const country = getLocales().find((locale) => locale.regionCode)?.regionCode ?? 'US'
    const zone = getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone
    known = { region: { zone, country, locale: `en-${country}` }, at: Date.now() }
  }
  return known.region
}
