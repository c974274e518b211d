import type { SqlDriver } from '@/db/connection'
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite'

export const DATABASE_NAME = 'clementine.db'

export function sqliteDriver(database: SQLiteDatabase): SqlDriver {
  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[])
        return { rows: (await result.getAllAsync()) as unknown[][], changes: result.changes }
      } finally {
        // Finalising rethrows a vaguer copy of the statement's own error.
        await statement.finalizeAsync().catch(() => undefined)
      }
    },
  }
}
