import type { DeviceAdapters } from '@/lib/ports/device'
import { device } from '../common/device'
import { power } from '../common/power'
import { preferences, storageUnder } from '../common/preferences'
import { background } from './background'
import { calendar } from './calendar'
import { chunkedStore } from './chunked-store'
import { database } from './database'
import { keychain } from './keychain'
import { permissions } from './permissions'

export const deviceAdapters: DeviceAdapters = {
  device,
  database,
  preferences,
  secrets: chunkedStore(keychain, storageUnder('keychain.')),
  permissions,
  power,
  calendar,
  background,
}
