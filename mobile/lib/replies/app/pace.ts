import { readProfile, updateProfile } from '@/db/profiles'
import type { Care } from '@/lib/care/context'
import type { Reply } from '../types'

export async function replyToPace(care: Care, wanted: 'slower' | 'faster'): Promise<Reply> {
  const { speechRate: before } = await readProfile(care.db)
  const tenths = Math.round(before * 10) + (wanted === 'slower' ? -STEP : STEP)
  const speechRate = Math.min(FASTEST, Math.max(SLOWEST, tenths / 10))
  if (speechRate === before) return { say: `I can't speak any ${wanted} than this.` }

  await updateProfile(care.db, { speechRate })
  return {
    say: `I'll speak ${wanted}, like this.`,
    async undo() {
      await updateProfile(care.db, { speechRate: before })
      return { say: "I'll speak as I did before." }
    },
  }
}

// In tenths. One tenth is too little to hear.
const STEP = 2
const SLOWEST = 0.5
const FASTEST = 1.5
