import type { Medicine, Schedule } from '@/db/schema/medicines'
import { z } from 'zod'
import type { LocalDate } from '../local-time'
import { optionalLine, optionalText, requiredLine } from '../typed-text'
import { pillsLeft } from './supply'

export type MedicineDetails = Omit<
  Medicine,
  'id' | 'active' | 'refillWarned' | 'savedAt' | 'generatedThrough' | 'dayLimit'
>

export type MedicineFields = Record<
  'name' | 'dose' | 'nickname' | 'startDate' | 'endDate' | 'notes' | 'pillCount' | 'pillsPerDose',
  string
> & {
  rxcui: string | null
  /** Holds what was typed for every kind, so that trying another kind loses nothing. */
  when: Record<'everyDays' | 'minGapHours' | 'dailyMax', string> & {
    kind: Schedule['kind']
    times: string[]
    weekdays: number[]
  }
}

export const MOST_TIMES = 6

export function medicineForm(): z.ZodType<MedicineDetails, MedicineFields> {
  return z
    .object({
      name: requiredLine("Please type the medicine's name.", 120),
      rxcui: z.string().nullable(),
      dose: requiredLine('Please type the dose, such as 500 mg or 1 tablet.', 80),
      nickname: optionalLine(40),
      when: z.transform((typed: MedicineFields['when']): unknown => typed).pipe(whenFields()),
      startDate: date('Please choose the first day.'),
      endDate: blankOr(date('Please choose the last day, or leave it empty.')),
      notes: optionalText(500),
      pillCount: blankOr(amount(PILLS, [0, 9999], 'Please type how many are left, such as 28.')),
      pillsPerDose: blankOr(
        amount(PILLS, [0.1, 200], 'Please type how many make a dose, such as 1 or 1/2.')
      ),
    })
    .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
      path: ['endDate'],
      message: 'The last day cannot be before the first.',
    })
    .transform(({ when: { times, ...schedule }, pillsPerDose, ...details }) => ({
      ...details,
      times,
      schedule,
      pillsPerDose: pillsPerDose ?? 1,
    }))
}

export function medicineFields(medicine: Medicine | null, today: LocalDate): MedicineFields {
  const schedule: Schedule = medicine?.schedule ?? { kind: 'daily' }
  const limits = schedule.kind === 'as-needed' ? schedule : null
  return {
    name: medicine?.name ?? '',
    rxcui: medicine?.rxcui ?? null,
    dose: medicine?.dose ?? '',
    nickname: medicine?.nickname ?? '',
    when: {
      kind: schedule.kind,
      times: medicine?.times.length ? medicine.times : ['08:00'],
      weekdays: schedule.kind === 'weekdays' ? schedule.weekdays : [],
      everyDays: schedule.kind === 'interval' ? String(schedule.everyDays) : '',
      minGapHours: String(limits?.minGapHours ?? ''),
      dailyMax: String(limits?.dailyMax ?? ''),
    },
    startDate: medicine?.startDate ?? today,
    endDate: medicine?.endDate ?? '',
    notes: medicine?.notes ?? '',
    pillCount: String((medicine && pillsLeft(medicine)) ?? ''),
    pillsPerDose: String(medicine?.pillsPerDose ?? 1),
  }
}

const PILLS = 'pill|tablet|tab|capsule|cap'

function whenFields(): z.ZodType<Schedule & { times: string[] }> {
  const times = z
    .array(z.string())
    .min(1, 'Please add a time.')
    .max(MOST_TIMES, `A medicine can have up to ${MOST_TIMES} times a day.`)
    .refine(
      (all) => all.every((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time)),
      'Please choose each time, or remove it.'
    )
    .refine((all) => new Set(all).size === all.length, 'Two of these times are the same.')
    .transform((all) => [...all].sort())
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), times }),
    z.object({
      kind: z.literal('weekdays'),
      times,
      weekdays: z
        .array(z.number())
        .min(1, 'Please choose at least one day.')
        .transform((days) => [...days].sort()),
    }),
    z.object({
      kind: z.literal('interval'),
      times,
      everyDays: wholeAmount('day', [2, 365], 'Please type a number of days from 2 to 365.'),
    }),
    z.object({
      kind: z.literal('as-needed'),
      times: z.unknown().transform((): string[] => []),
      minGapHours: blankOr(
        amount('hour|hr|h', [0.05, 168], 'Please type a number of hours up to 168, such as 4.')
      ),
      dailyMax: blankOr(
        wholeAmount('dose|time', [1, 48], 'Please type a number of doses from 1 to 48.')
      ),
    }),
  ])
}

function date(message: string): z.ZodType<LocalDate, string> {
  return z.iso
    .date(message)
    .refine((day) => day >= '1900' && day < '2200', 'Please check the year.')
}

function blankOr<T>(filled: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(filled.nullable())
}

type Range = [least: number, most: number]

function amount(unit: string, [least, most]: Range, message: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => readAmount(typed, unit))
    .pipe(z.number(message).min(least, message).max(most, message))
}

function wholeAmount(unit: string, range: Range, message: string): z.ZodType<number, string> {
  return amount(unit, range, message).refine(Number.isInteger, message)
}

// "28 tablets", "1,000", "0,5", "1/2" and "1½". Any other unit is refused: 72 hours is not 72 days.
function readAmount(typed: string, unit: string): number {
  const text = typed
    .replace(new RegExp(`(${unit})s?\\.?\\s*$`, 'i'), '')
    .replace('½', ' 1/2')
    .replace(/([1-9]),(\d{3})/, '$1$2')
    .replace(',', '.')
    .trim()
  const fraction = /^(?:(\d+) +)?(\d)\/(\d)$/.exec(text)
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
  return /^\d*\.?\d+$/.test(text) ? Number(text) : NaN
}
