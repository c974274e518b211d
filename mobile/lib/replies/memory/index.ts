import type { Handler } from '../types'

export const replyToMemory: Handler<'memory'> = async () => ({ say: '' })
