import type { AlertKind } from '@clementine/contract/alerts'

export const ALERT_NAMES: Record<AlertKind, string> = {
  fall: 'fall alert',
  help: 'call for help',
  checkin: 'check-in alert',
  missed_doses: 'alert about unconfirmed doses',
  silence: 'alert about not hearing from you',
  test: 'test alert',
}
