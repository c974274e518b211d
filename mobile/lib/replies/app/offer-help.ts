import type { Care } from '@/lib/care/context'
import { replyToHelp } from '../help'
import { replyToOverheardCry } from '../help/overheard'
import type { Reply, Turn } from '../types'
import { askYesNo } from '../yes-no'

export function offerHelp(care: Care, turn: Turn): Reply {
  const { say, expect } = askYesNo(
    'Shall I get help for you?',
    () => replyToHelp(care, { route: 'help' }, turn),
    () => ({ say: 'All right. If that changes, just say "help".' })
  )
  return {
    say: `I'm sorry to hear that. ${say}`,
    // Someone who felt dizzy and then says nothing may have fainted.
    expect: expect && { ...expect, waitMs: 20_000, onSilence: () => replyToOverheardCry(care) },
  }
}
