import type { Handler } from '../types'

export const replyToCheckin: Handler<'checkin'> = async () => ({ say: '' })
