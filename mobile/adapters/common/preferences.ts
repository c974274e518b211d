import type { KeyValueStore } from '@/lib/ports/device'
import AsyncStorage from '@react-native-async-storage/async-storage'

/** The keys of AsyncStorage that start with `prefix`. */
export function storageUnder(prefix: string): KeyValueStore {
  return {
    get: (key) => AsyncStorage.getItem(prefix + key),
    set: (key, value) => AsyncStorage.setItem(prefix + key, value),
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    keys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  }
}

export const preferences: KeyValueStore = storageUnder('preference.')
