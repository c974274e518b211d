import { deliver } from '../alerts/deliver'
import { releaseHeld } from '../alerts/held'
import { repeatAlert } from '../alerts/repeat'
import { mailCode } from '../auth/codes'
import { sendFarewell } from '../devices/erase'
import type { Services } from '../services'
import { cleanUp } from './clean-up'
import type { Payloads } from './queue'

export const tasks: {
  [Task in keyof Payloads]: (services: Services, payload: Payloads[Task]) => Promise<void>
} = {
  deliver,
  send_farewell: sendFarewell,
  release_held: releaseHeld,
  repeat_alert: repeatAlert,
  mail_code: mailCode,
  clean_up: cleanUp,
}
