import type { DeviceAdapters } from '@/lib/ports/device'
import { device } from '../common/device'
import { power } from '../common/power'
import { preferences } from '../common/preferences'
import { background } from './background'
import { calendar } from './calendar'
import { database } from './database'
import { permissions } from './permissions'
import { secrets } from './secrets'

export const deviceAdapters: DeviceAdapters = {
  device,
  database,
  preferences,
  secrets,
  permissions,
  power,
  calendar,
  background,
}
