import type { Handler } from '../types'

export const replyToApp: Handler<'app'> = async () => ({ say: '' })
