import type { Care } from '@/lib/care/context'
import { understand } from '@/lib/intents'
import { toWords } from '@/lib/intents/normalise'
import { withoutCourtesy } from '@/lib/intents/request'
import { findWhen, readWhen } from '@/lib/intents/spoken-time'
import { template, without } from '@/lib/intents/template'
import { toTitle } from '@/lib/intents/title'
import type { SpokenWhen } from '@/lib/intents/types'
import { toLocal } from '@/lib/rules/local-time'

export type SaidDetails = SpokenWhen & { title?: string; isOtherRequest: boolean }

/** The title, day and time in an answer. When a time was asked for, a bare "two" is an hour. */
export function readDetails(care: Care, text: string, askedForTime: boolean = false): SaidDetails {
  const { zone, country } = care.region()
  const context = { now: toLocal(care.now(), zone), country, medicines: [] }
  const { when, rest } = findWhen(without(toWords(text), CORRECTING), context)
  const intent = understand(text, context)
  return {
    ...(askedForTime ? readWhen(text, context.now, country) : when),
    title: toTitle(text, withoutCourtesy(rest)),
    isOtherRequest:
      intent.route === 'search' ||
      ('action' in intent && !['unclear', 'add', 'move'].includes(intent.action)),
  }
}

const CORRECTING = template(
  '^ [no] [no] [sorry] (no | make it | make that | i said | i meant | it is | change it to)'
)
