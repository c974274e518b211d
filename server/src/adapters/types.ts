import type { AssistantAdapters } from '../assistant/types'
import type { MailAdapters } from '../mail/types'
import type { NotificationGateway } from './gateway/types'
import type { Mailer } from './mailer/types'

/** All that an entry point hands in. */
export type Adapters = {
  gateway: NotificationGateway
  mailer: Mailer
  assistant: AssistantAdapters
  mail: MailAdapters
}
