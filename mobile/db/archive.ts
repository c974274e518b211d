import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Queries } from './connection'
import { alerts, coordinators, fallEvents } from './schema/alerts'
import { checkIns } from './schema/check-ins'
import { appointments, profiles, reminders } from './schema/core'
import { emailAccounts } from './schema/mail'
import { doseEvents, medicines } from './schema/medicines'
import { memories, messages } from './schema/memory'

/** What an export holds, parents first. The other tables only mean something on this device. */
export const entities = {
  Profile: profiles,
  Medicine: medicines,
  DoseEvent: doseEvents,
  Appointment: appointments,
  Reminder: reminders,
  CheckIn: checkIns,
  Coordinator: coordinators,
  FallEvent: fallEvents,
  Alert: alerts,
  Message: messages,
  Memory: memories,
  EmailAccount: emailAccounts,
}

export type Entity = keyof typeof entities
export type Records = { [E in Entity]: (typeof entities)[E]['$inferSelect'][] }

/** From 0 to 1. */
export type OnProgress = (done: number) => void

export const entityNames = Object.keys(entities) as Entity[]

/** Rows come in the order they were stored, which is the order of messages. */
export async function readRecords(tx: Queries, onProgress: OnProgress): Promise<Records> {
  const records: Partial<Record<Entity, unknown[]>> = {}
  for (const [at, name] of entityNames.entries()) {
    records[name] = await selectAll(tx, entities[name])
    onProgress((at + 1) / entityNames.length)
  }
  return records as Records
}

export async function replaceRecords(
  tx: Queries,
  records: Records,
  onProgress: OnProgress
): Promise<void> {
  for (const name of [...entityNames].reverse()) await tx.delete(entities[name])
  const total = entityNames.reduce((sum, name) => sum + records[name].length, 0)
  let written = 0
  for (const name of entityNames) {
    for (let from = 0; from < records[name].length; from += BATCH) {
      const rows = records[name].slice(from, from + BATCH)
      await insertMany(tx, entities[name], rows)
      written += rows.length
      onProgress(written / total)
    }
  }
}

const BATCH = 5000

// As JSON a batch at a time, because fetching cell by cell is several times slower.
async function selectAll(tx: Queries, table: SQLiteTable): Promise<unknown[]> {
  const columns = Object.entries(getTableColumns(table))
  // SQLite's JSON rounds fractions. The tables that have any are small.
  if (columns.some(([, { columnType }]) => columnType === 'SQLiteReal'))
    return tx
      .select()
      .from(table)
      .orderBy(sql`rowid`)

  const rows: Record<string, unknown>[] = []
  for (let last = 0; ;) {
    // Led by WITH, which keeps these large results out of the read cache.
    const [[end, batch]] = await tx.values<[number | null, string]>(sql`
      with batch as (select rowid as place, * from ${table} where rowid > ${last} order by rowid limit ${BATCH})
      select max(place), json_group_array(json_array(${namesOf(table)})) from batch`)
    if (end === null) return rows
    last = end
    for (const cells of JSON.parse(batch) as unknown[][]) {
      const row: Record<string, unknown> = {}
      columns.forEach(([key, column], at) => {
        row[key] = cells[at] === null ? null : column.mapFromDriverValue(cells[at])
      })
      rows.push(row)
    }
  }
}

// As one JSON value, because binding a parameter for each cell is many times slower.
async function insertMany(
  tx: Queries,
  table: SQLiteTable,
  rows: Record<string, unknown>[]
): Promise<void> {
  const columns = Object.entries(getTableColumns(table))
  const cells = rows.map((row) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])))
  )
  const values = sql.raw(columns.map((_, at) => `json_extract(cells, '$[${at}]')`).join(', '))
  // Materialised, or SQLite would parse each row again for each of its columns.
  await tx.run(sql`insert into ${table} (${namesOf(table)})
    with given as materialized (select jsonb(value) as cells from json_each(${JSON.stringify(cells)}))
    select ${values} from given`)
}

function namesOf(table: SQLiteTable): SQL {
  return sql.join(
    Object.values(getTableColumns(table)).map(({ name }) => sql.identifier(name)),
    sql`, `
  )
}
