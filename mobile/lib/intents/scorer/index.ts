import { BUCKETS, type Features } from './features'

/** Chat has no weights: every other route is scored against it. */
export const SCORED_ROUTES = [
  'medicine',
  'appointment',
  'email',
  'search',
  'memory',
  'checkin',
] as const
type ScoredRoute = (typeof SCORED_ROUTES)[number]

/** One character a weight, route after route, so that loading them is no work at all. */
export type Weights = string

/** The likeliest route, unless chat is likelier than `1 - sureEnough`. */
export function scoreRoute(
  features: Features,
  weights: Weights,
  sureEnough: number
): ScoredRoute | undefined {
  const chances = chancesOf(features, (index) => (weights.charCodeAt(index) - ZERO) * STEP)
  const notChat = chances.reduce((sum, chance) => sum + chance)
  return notChat >= sureEnough ? SCORED_ROUTES[chances.indexOf(Math.max(...chances))] : undefined
}

/** The probability of each scored route. What is left over is chat's. */
export function chancesOf(features: Features, weightAt: (index: number) => number): number[] {
  const odds = SCORED_ROUTES.map((_, route) =>
    Math.exp(
      features.reduce((sum, [bucket, value]) => sum + value * weightAt(route * BUCKETS + bucket), 0)
    )
  )
  const total = odds.reduce((sum, each) => sum + each, 1)
  return odds.map((each) => each / total)
}

export function packWeights(weights: Float32Array): Weights {
  const steps = Array.from(weights, (weight) =>
    Math.max(-MOST, Math.min(MOST, Math.round(weight / STEP)))
  )
  return steps.map((step) => String.fromCharCode(ZERO + step)).join('')
}

const STEP = 0.08
const ZERO = 'O'.charCodeAt(0)
const MOST = 47
