/** Rows are arrays in column order. */
type Result = { rows: unknown[][]; changes: number }

export type Query = (sql: string, params: unknown[]) => Promise<Result>

/**
 * `kept` answers a repeated SELECT from memory until a table that it names is written, since every
 * routine reads again after every write. `direct` always asks SQLite.
 */
export function keepReads(query: Query): { kept: Query; direct: Query } {
  const results = new Map<string, Result>()

  const direct: Query = async (sql, params) => {
    try {
      return await query(sql, params)
    } finally {
      if (!SELECT.test(sql)) forget(ONE_TABLE_WRITE.exec(sql)?.[1])
    }
  }

  const kept: Query = async (sql, params) => {
    if (!SELECT.test(sql)) return direct(sql, params)
    const key = sql + JSON.stringify(params)
    const result = results.get(key) ?? (await query(sql, params))
    results.delete(key)
    if (result.rows.length <= MOST_ROWS) results.set(key, result)
    if (results.size > MOST_READS) results.delete([...results.keys()][0])
    return result
  }

  function forget(table?: string): void {
    for (const key of results.keys()) if (!table || key.includes(table)) results.delete(key)
  }

  return { kept, direct }
}

const SELECT = /^select\s/i
// Anything else, such as a DELETE, may cascade to other tables.
const ONE_TABLE_WRITE = /^(?:insert into|update) "(\w+)"/i
const MOST_READS = 100
const MOST_ROWS = 1000
