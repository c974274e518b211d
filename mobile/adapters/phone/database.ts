import { DatabaseUnavailableError, type DatabaseFile } from '@/lib/ports/device'
import { getRandomBytesAsync } from 'expo-crypto'
import { File } from 'expo-file-system'
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import { DATABASE_NAME, sqliteDriver } from '../common/sqlite-driver'
import { secrets } from './secrets'

export const database: DatabaseFile = {
  async open() {
    if (!opened) {
      const key = (await secrets.get(KEY_NAME)) ?? (await createKey())
      const fresh = await openDatabaseAsync(DATABASE_NAME)
      await fresh.execAsync(`PRAGMA key = "x'${key}'"`)
      opened = fresh
    }
    return sqliteDriver(opened)
  },
  async destroy() {
    await opened?.closeAsync()
    opened = null
    for (const file of ['', '-wal', '-shm'].map(databaseFile)) if (file.exists) file.delete()
    await secrets.remove(KEY_NAME)
  },
}

const KEY_NAME = 'database-key'
let opened: SQLiteDatabase | null = null

async function createKey(): Promise<string> {
  if (databaseFile('').exists) throw new DatabaseUnavailableError('key-missing')
  const key = Array.from(await getRandomBytesAsync(32), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('')
  await secrets.set(KEY_NAME, key)
  return key
}

function databaseFile(suffix: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix)
}
