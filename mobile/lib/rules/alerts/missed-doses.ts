import { after, DAY } from '../local-time'

type Unconfirmed = { scheduledAt: Date; missedAt: Date }

type DoseAlert = { at: Date; count: number; oneRound: boolean }

type DoseAlertLimits = {
  /** Doses missed by then have been reported, or are not to be. */
  countAfter: Date
  /** Moments up to this one have been dealt with. */
  checkedTo: Date
  lastAlertAt: Date | null
}

/** The first moment, past or future, with three doses missed in 24 hours and no alert in that time. */
export function nextDoseAlert(doses: Unconfirmed[], limits: DoseAlertLimits): DoseAlert | null {
  const counted = doses.filter(({ missedAt }) => missedAt > limits.countAfter)
  const quietUntil = limits.lastAlertAt ? +after(limits.lastAlertAt, DAY) : 0
  const moments = [...new Set([quietUntil, ...counted.map(({ missedAt }) => +missedAt)])]
    .filter((moment) => moment >= quietUntil && moment > +limits.checkedTo)
    .sort((a, b) => a - b)

  for (const moment of moments) {
    // Both ends count, or a twice-daily medicine could never reach three.
    const missed = counted.filter(
      ({ missedAt }) => +missedAt <= moment && +missedAt >= moment - DAY
    )
    if (missed.length < 3) continue
    const oneRound = missed.every(({ scheduledAt }) => +scheduledAt === +missed[0].scheduledAt)
    return { at: new Date(moment), count: missed.length, oneRound }
  }
  return null
}
