import type { TrendPoint } from '@clementine/contract/trends'
import { average, moodWord, type Scores } from './check-in'
import { formatCount } from './format'
import { daysBetween, type LocalDate } from './local-time'

export type Measure = keyof Scores
export type Period = { today: LocalDate; days: number }

export type Plot = {
  rules: { y: number; label: string }[]
  dots: { x: number; y: number }[]
  /** An SVG path, broken where a day has no check-in. */
  line: string
  left: number
}

export const measures: Record<Measure, { title: string; ticks: number[] }> = {
  pain: { title: 'Pain', ticks: [0, 5, 10] },
  mood: { title: 'Mood', ticks: [1, 3, 5] },
}

export function describeTrend(points: TrendPoint[], measure: Measure, period: Period): string {
  const values = within(points, period).map((point) => point[measure])
  const { title } = measures[measure]
  if (values.length === 0) return `No check-ins in the last ${period.days} days.`
  const mean = average(values)
  const level = measure === 'pain' ? `${Number(mean.toFixed(1))} out of 10` : moodWord(mean)
  if (values.length === 1) return `${title} was ${level} at the one check-in.`
  return `${title} was ${level} on average, over ${formatCount(values.length, 'check-in')}${direction(values, measure)}.`
}

export function plotTrend(
  points: TrendPoint[],
  measure: Measure,
  period: Period,
  width: number,
  height: number
): Plot {
  const { ticks } = measures[measure]
  const y = (value: number): number =>
    height - INSET - ((value - ticks[0]) / (ticks[2] - ticks[0])) * (height - 2 * INSET)
  const x = (date: LocalDate): number =>
    width -
    INSET -
    (daysBetween(date, period.today) / (period.days - 1)) * (width - LEFT - 2 * INSET)
  const shown = within(points, period)
  const dots = shown.map((point) => ({ x: x(point.date), y: y(point[measure]) }))
  const joined = (at: number): boolean =>
    at > 0 && daysBetween(shown[at - 1].date, shown[at].date) === 1
  return {
    rules: ticks.map((tick) => ({ y: y(tick), label: String(tick) })),
    dots,
    line: dots.map((dot, at) => `${joined(at) ? 'L' : 'M'}${dot.x} ${dot.y}`).join(' '),
    left: LEFT,
  }
}

const INSET = 12
const LEFT = 30

function within(points: TrendPoint[], { today, days }: Period): TrendPoint[] {
  return points
    .filter(({ date }) => date <= today && daysBetween(date, today) < days)
    .sort((a, b) => a.date.localeCompare(b.date))
}

function direction(values: number[], measure: Measure): string {
  if (values.length < 4) return ''
  const half = Math.floor(values.length / 2)
  const change = average(values.slice(-half)) - average(values.slice(0, half))
  if (Math.abs(change) < (measure === 'pain' ? 1 : 0.5))
    return ', and about the same lately as before'
  return `, and ${change > 0 === (measure === 'pain') ? 'worse' : 'better'} lately`
}
