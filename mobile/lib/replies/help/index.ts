import { askForHelp } from '@/lib/care/alerts/help'
import type { Handler } from '../types'
import { replyByStarting } from './countdown'

export const replyToHelp: Handler<'help'> = (care) => replyByStarting(care, askForHelp)
