/** Rows are arrays in column order. */
type Result = { rows: unknown[][]; changes: number }

export type Query = (sql: string, params: unknown[]) => Promise<Result>

/**
 * `kept` answers a repeated SELECT from memory until a table that it names is written, since every
 * routine reads again after every write. `direct` always asks SQLite.
 */
export function keepReads(query: Query): { kept: Query; direct: Query } {
  const results = new Map<string, Result>()
  let writes = 0

  const direct: Query = async (sql, params) => {
    try {
      return await query(sql, params)
    } finally {
      if (!isRead(sql)) forget(ONE_TABLE_WRITE.exec(sql)?.[1])
    }
  }

  const kept: Query = async (sql, params) => {
    if (!isRead(sql)) return direct(sql, params)
    const key = sql + JSON.stringify(params)
    const writesBefore = writes
    const result = results.get(key) ?? (await query(sql, params))
    results.delete(key)
    if (writes === writesBefore && result.rows.length <= MOST_ROWS) results.set(key, result)
    if (results.size > MOST_READS) results.delete([...results.keys()][0])
    return result
  }

  function forget(table?: string): void {
    writes++
    for (const key of results.keys()) if (!table || key.includes(table)) results.delete(key)
  }

  return { kept, direct }
}

export function isRead(sql: string): boolean {
  return /^select\s/i.test(sql)
}

// Anything else, such as a DELETE, may cascade to other tables.
const ONE_TABLE_WRITE = /^(?:insert into|update) "(\w+)"/i
const MOST_READS = 100
const MOST_ROWS = 1000
