import type { MailSettings } from '../../mail/settings'
import type { MailAdapters } from '../../mail/types'

export function createMailAdapters(_settings: MailSettings, _publicUrl: string): MailAdapters {
  return {}
}
