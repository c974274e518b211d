import { entities, entityNames, type Entity, type Records } from '@/db/archive'
import { getTableColumns, type Column } from 'drizzle-orm'
import { z } from 'zod'

/** Its message is for the screen. */
export class ExportRefused extends Error {}

export const EXPORT_LIMIT_BYTES = 200 * 1024 * 1024

export const refusals = {
  damaged: 'This file is damaged or incomplete. Please make a new export on the old device.',
  foreign: 'This is not a Clementine export. Look for a file whose name starts with “clementine”.',
  newer: 'This export was made by a newer Clementine. Update the app, then try again.',
  tooLarge: 'This file is over 200 MB unpacked, which is more than I can restore.',
}

export function writeExport(records: Records, exportedAt: Date): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, records })
}

export function readExport(text: string): Records {
  const { data: file } = envelope.safeParse(parseJson(text))
  if (!file) throw new ExportRefused(refusals.foreign)
  if (Number(file.version) > VERSION) throw new ExportRefused(refusals.newer)
  if (file.version !== VERSION) throw new ExportRefused(refusals.damaged)
  const { data, error } = recordsSchema().safeParse(file.records)
  if (!error) return data as Records
  const [entity, row, field] = error.issues[0].path.map(String)
  throw new ExportRefused(
    field
      ? `${refusals.damaged} (${entity} ${Number(row) + 1} has a bad “${field}”.)`
      : refusals.damaged
  )
}

const FORMAT = 'clementine-export'
const VERSION = 1

const envelope = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
  records: z.unknown().optional(),
})

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ExportRefused(text.includes(FORMAT) ? refusals.damaged : refusals.foreign)
  }
}

function recordsSchema(): z.ZodType {
  const rules = fieldRules()
  const lists = entityNames.map((name) => {
    const fields = Object.entries<Column>(getTableColumns(entities[name])).map(([key, column]) => {
      const rule = rules[name]?.[key] ?? ruleOf(column)
      return [key, column.notNull ? rule : rule.nullable().default(null)]
    })
    const rows = z.array(z.object(Object.fromEntries(fields)))
    return [
      name,
      name === 'Profile' ? rows.length(1).refine(([profile]) => profile?.setupFinishedAt) : rows,
    ]
  })
  return z.object(Object.fromEntries(lists))
}

function ruleOf({ dataType, columnType, enumValues, name }: Column): z.ZodType {
  if (dataType === 'date')
    return z.iso.datetime({ offset: true }).transform((text) => new Date(text))
  if (dataType === 'boolean') return z.boolean()
  if (dataType === 'number') return columnType === 'SQLiteReal' ? z.number() : z.int()
  if (dataType === 'string') return enumValues?.length ? z.enum(enumValues) : z.string()
  throw new Error(`The export has no rule for ${name}`)
}

// Where a column's type says too little.
function fieldRules(): Partial<Record<Entity, Record<string, z.ZodType>>> {
  const date = z.iso.date()
  const time = z.iso.time({ precision: -1 })
  const limit = z.number().positive().nullable()
  const schedule = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily') }),
    z.object({ kind: z.literal('weekdays'), weekdays: z.array(z.int().min(0).max(6)).min(1) }),
    z.object({ kind: z.literal('interval'), everyDays: z.int().positive() }),
    z.object({ kind: z.literal('as-needed'), minGapHours: limit, dailyMax: limit }),
  ])
  return {
    Profile: { checkinTime: time, awayUntil: date, speechRate: z.number().min(0.5).max(1.5) },
    Medicine: {
      times: z.array(time).max(6),
      startDate: date,
      endDate: date,
      generatedThrough: date,
      dayLimit: z.object({ date, doses: z.int() }),
      schedule,
    },
    DoseEvent: { date, time },
    Reminder: { offsetMin: z.literal([1440, 120, 30]) },
    CheckIn: {
      date,
      pain: z.int().min(0).max(10),
      mood: z.int().min(1).max(5),
      alertedFor: z.array(z.enum(['pain', 'mood', 'mood_drop'])),
    },
    Coordinator: { id: z.guid(), phone: z.e164() },
    EmailAccount: { tokenRef: z.string().regex(/^mail-token-[\w-]+$/) },
    FallEvent: { alertIds: z.array(z.string()) },
    Message: {
      sources: z.array(z.object({ title: z.string(), url: z.string().regex(/^https?:\/\//i) })),
    },
  }
}
