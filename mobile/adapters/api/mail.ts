import type { MailGateway } from '@/lib/ports/mail'
import type { Transport } from '@/lib/ports/transport'

export function createMailGateway(_transport: Transport): MailGateway {
  return {}
}
