import type { Handler } from '../types'

export const replyToMedicine: Handler<'medicine'> = async () => ({ say: '' })
