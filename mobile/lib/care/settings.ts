import type { KeyValueStore } from '@/lib/ports/device'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** The device's own settings. What belongs to the person is in Profile. */
export type DeviceSettings = z.infer<typeof deviceSettings>

export type Settings = {
  state: StoreApi<DeviceSettings>
  update(change: Partial<DeviceSettings>): Promise<void>
}

export async function loadSettings(preferences: KeyValueStore): Promise<Settings> {
  const stored: unknown = JSON.parse((await preferences.get(KEY)) ?? '{}')
  const state = createStore(() => deviceSettings.parse(stored))
  return {
    state,
    update(change) {
      state.setState(change)
      return preferences.set(KEY, JSON.stringify(state.getState()))
    },
  }
}

const KEY = 'settings'

const deviceSettings = z.object({
  voice: z.string().nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  textScale: z.number().min(1).max(2).catch(1),
  setupStep: z.number().int().min(0).max(5).catch(0),
  /** Lets a caregiver's phone open on their view without touching the client database. */
  role: z.enum(['client', 'caregiver']).catch('client'),
})
