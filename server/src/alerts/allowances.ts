import { isUrgent } from '@clementine/contract/alerts'
import type { NoticeKind } from '../adapters/gateway/types'
import type { Allowance } from '../limiter'

/** Falls and help are counted apart, so no other kind can use up their allowance. */
export function allowanceFor(counted: keyof typeof AN_HOUR, kind: NoticeKind): Allowance {
  const lane = isUrgentNotice(kind) ? 'urgent' : 'other'
  return { name: `${lane} alerts by ${counted}`, points: AN_HOUR[counted][lane], seconds: 3600 }
}

export function isUrgentNotice(kind: NoticeKind): boolean {
  return kind !== 'all_clear' && kind !== 'monitoring_ended' && isUrgent(kind)
}

// A care home has many devices behind one address, and one duty phone for all of them.
const AN_HOUR = {
  device: { urgent: 60, other: 30 },
  address: { urgent: 1000, other: 1000 },
  phone: { urgent: 300, other: 100 },
}
