import type { Handler } from '../types'

export const replyToChat: Handler<'chat'> = async () => ({ say: '' })
