import type { Delivery, NoticeKind } from '../adapters/gateway/types'
import type { Services } from '../services'
import { DAY, HOUR, MINUTE, msBetween, SECOND } from '../time'
import { allowanceFor } from './allowances'

type Outgoing = {
  coordinatorId: string
  kind: NoticeKind
  text: string
  delivery: Delivery
  createdAt: Date
  tries: number
  phoneConfirmed: boolean
}

type Outcome = { sent: boolean; retry: { tries: number; delayMs: number } | null }

/** One try at the gateway. A text over its number's limit is not dropped: it waits its turn. */
export async function attempt(
  { adapters, limiter, clock, log }: Services,
  outgoing: Outgoing
): Promise<Outcome> {
  const { coordinatorId, kind, text, delivery, tries } = outgoing
  const facts = { delivery: delivery.id, channel: delivery.channel, tries }
  const ageMs = msBetween(outgoing.createdAt, clock.now())
  const later = (retry: Outcome['retry']): Outcome => {
    if (ageMs < DAY) return { sent: false, retry }
    log.error(facts, 'gave up on a delivery')
    return { sent: false, retry: null }
  }

  // Anyone can name any number, so one that has answered this client is outside the shared count:
  // otherwise a stranger could use up a real coordinator's allowance.
  if (delivery.channel === 'sms' && tries === 0 && !outgoing.phoneConfirmed) {
    const waitMs = await limiter.waitFor(allowanceFor('phone', kind), delivery.address)
    if (waitMs > 0) {
      log.warn(facts, 'a number is over its limit')
      return later({ tries, delayMs: Math.min(waitMs, MINUTE) })
    }
  }

  try {
    if ((await adapters.gateway.send(coordinatorId, kind, text, delivery)) === 'sent')
      return { sent: true, retry: null }
    log.warn(facts, 'the gateway refused a delivery')
  } catch (err) {
    log.warn({ ...facts, err }, 'the gateway could not be reached')
  }
  const longest = ageMs < HOUR ? 30 * SECOND : 5 * MINUTE
  return later({ tries: tries + 1, delayMs: Math.min(2 ** tries * SECOND, longest) })
}
