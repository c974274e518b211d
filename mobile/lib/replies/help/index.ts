import type { Handler } from '../types'

export const replyToHelp: Handler<'help'> = async () => ({ say: '' })
