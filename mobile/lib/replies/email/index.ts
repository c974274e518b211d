import type { Handler } from '../types'

export const replyToEmail: Handler<'email'> = async () => ({ say: '' })
