import type { SqlDriver } from '@/db/connection'
import initSqlJs, { type BindParams } from 'sql.js'

/** Real SQLite in WebAssembly. `bytes` gives the database file. */
export async function openSqlite(file?: Uint8Array): Promise<SqlDriver & { bytes(): Uint8Array }> {
  const sqlite = new (await initSqlJs()).Database(file)
  return {
    async query(sql, params) {
      const rows = sqlite.exec(sql, params as BindParams)[0]?.values ?? []
      return { rows, changes: sqlite.getRowsModified() }
    },
    exec: async (sql) => void sqlite.exec(sql),
    bytes: () => sqlite.export(),
  }
}
