import type { KeyValueStore } from '@/lib/ports/device'
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'
import { chunkedStore } from './chunked-store'
import { storageUnder } from '../common/preferences'

// Readable while locked, for background runs; never restored to another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: KeyValueStore = chunkedStore(
  {
    get: (key) => getItemAsync(key, options),
    set: (key, value) => setItemAsync(key, value, options),
    remove: (key) => deleteItemAsync(key, options),
  },
  storageUnder('keychain.')
)
