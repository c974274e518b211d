import type { Handler } from '../types'

export const replyToSearch: Handler<'search'> = async () => ({ say: '' })
