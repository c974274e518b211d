import type { Care } from '@/lib/care/context'
import { sentOn } from '@/lib/care/sent-log'
import { disclosures } from '@/lib/rules/disclosure'
import { toLocal } from '@/lib/rules/local-time'
import type { Reply } from './types'

export async function replyToSentToday(care: Care): Promise<Reply> {
  const sent = await sentOn(care, toLocal(care.now(), care.region().zone).date)
  if (sent.length === 0) return { say: 'Nothing has left this device today.' }
  const lines = sent.map(
    ({ kind, times }) =>
      `${disclosures[kind].title}, ${timesInWords(times)}, to ${disclosures[kind].to}.`
  )
  return {
    say: `Here is what I sent today. ${lines.join(' ')} Your voice never leaves this device.`,
  }
}

export function timesInWords(times: number): string {
  return ['once', 'twice'][times - 1] ?? `${times} times`
}
