import { readProfile } from '@/db/profiles'
import { askModel } from '../chat/ask-model'
import type { Handler } from '../types'

export const replyToSearch: Handler<'search'> = async (care, { topic }, turn) => {
  const { searchEnabled } = await readProfile(care.db)
  return searchEnabled ? askModel(care, turn, topic) : { say: 'Search is off.' }
}
