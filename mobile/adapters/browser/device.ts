import type { DeviceAdapters } from '@/lib/ports/device'
import { device } from '../common/device'
import { power } from '../common/power'
import { preferences, storageUnder } from '../common/preferences'
import { database } from './database'
import { permissions } from './permissions'

export const deviceAdapters: DeviceAdapters = {
  device,
  database,
  preferences,
  // A page has no keychain. Only this origin can read its storage.
  secrets: storageUnder('secret.'),
  permissions,
  power,
  calendar: null,
  background: null,
}
