import type { DeviceSettings, Settings } from '@/lib/care/settings'
import type { Runtime } from '@/lib/runtime'
import { createContext, use, type Context } from 'react'
import { useStore } from 'zustand'

export const RuntimeContext: Context<Runtime | null> = createContext<Runtime | null>(null)
export const SettingsContext: Context<Settings | null> = createContext<Settings | null>(null)

/** Available on every screen, the caregiver's too. */
export function useRuntime(): Runtime {
  return useProvided(RuntimeContext)
}

export function useSetting<K extends keyof DeviceSettings>(key: K): DeviceSettings[K] {
  return useStore(useProvided(SettingsContext).state, (settings) => settings[key])
}

export function useUpdateSettings(): Settings['update'] {
  return useProvided(SettingsContext).update
}

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context)
  if (value === null) throw new Error('A hook was used outside its provider')
  return value
}
