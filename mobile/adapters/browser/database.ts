import { DatabaseUnavailableError, type DatabaseFile } from '@/lib/ports/device'
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import { DATABASE_NAME, sqliteDriver } from '../common/sqlite-driver'

export const database: DatabaseFile = {
  async open() {
    ownsFile ||= await claimFile()
    if (!ownsFile) throw new DatabaseUnavailableError('open-elsewhere')
    void navigator.storage.persist()
    opened ??= await openDatabaseAsync(DATABASE_NAME)
    // With no shared memory, only this lets SQLite keep a write-ahead log, which flushes once a commit.
    await opened.execAsync('PRAGMA locking_mode = EXCLUSIVE')
    return sqliteDriver(opened)
  },
  async destroy() {
    await opened?.closeAsync()
    opened = null
    await deleteDatabaseAsync(DATABASE_NAME)
  },
}

// A page that is being reloaded takes a moment to let go.
const CLAIM_WAIT_MS = 2000
let opened: SQLiteDatabase | null = null
let ownsFile = false

// Only one tab can open the file. The lock is held until this one closes.
function claimFile(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(CLAIM_WAIT_MS) }, () => {
        resolve(true)
        return new Promise(() => undefined)
      })
      .catch(() => resolve(false))
  })
}
