import type { Care } from '@/lib/care/context'
import type { Intent, Route } from '@/lib/intents/types'
import { replyToApp } from './app'
import { replyToAppointment } from './appointment'
import { replyToChat } from './chat'
import { replyToCheckin } from './checkin'
import { replyToEmail } from './email'
import { replyToHelp } from './help'
import { replyToMedicine } from './medicine'
import { replyToMemory } from './memory'
import { replyToSearch } from './search'
import type { Handler, Reply, Turn } from './types'

export function replyTo(care: Care, intent: Intent, turn: Turn): Promise<Reply> {
  return (handlers[intent.route] as Handler<Route>)(care, intent, turn)
}

const handlers: { [R in Route]: Handler<R> } = {
  medicine: replyToMedicine,
  appointment: replyToAppointment,
  email: replyToEmail,
  search: replyToSearch,
  memory: replyToMemory,
  checkin: replyToCheckin,
  chat: replyToChat,
  help: replyToHelp,
  app: replyToApp,
}
