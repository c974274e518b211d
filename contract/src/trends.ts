import { z } from 'zod'

export const TREND_DAYS = 30

const trendPoint = z.object({
  /** The client's local date. */
  date: z.iso.date(),
  pain: z.int().min(0).max(10),
  mood: z.int().min(1).max(5),
})
export type TrendPoint = z.infer<typeof trendPoint>

/**
 * `PUT /device/checkin-trends` → 204. Turns sharing on and replaces every point. Points older than
 * 30 days are not kept. `DELETE` there → 204 turns sharing off and removes them.
 */
export const trendsRequest = z.object({ points: z.array(trendPoint).max(2 * TREND_DAYS) })

/** `GET /clients/{id}/checkin-trends`, for a linked caregiver. Oldest first. */
export const trendsResponse = z.object({ shared: z.boolean(), points: z.array(trendPoint) })
export type Trends = z.infer<typeof trendsResponse>
