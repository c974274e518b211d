import { DatabaseUnavailableError, type DatabaseFile } from '@/lib/ports/device'
import { getRandomBytesAsync } from 'expo-crypto'
import { File } from 'expo-file-system'
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import { DATABASE_NAME, sqliteDriver } from '../common/sqlite-driver'
import { keychain } from './keychain'

export const database: DatabaseFile = {
  async open() {
    if (!opened) {
      const key = await (databaseFile('').exists ? keychain.get(KEY_NAME) : createKey())
      if (!key) throw new DatabaseUnavailableError('key-missing')
      const fresh = await openDatabaseAsync(DATABASE_NAME)
      await fresh.execAsync(`PRAGMA key = "x'${key}'"`)
      opened = fresh
    }
    return sqliteDriver(opened)
  },
  async destroy() {
    await opened?.closeAsync()
    opened = null
    for (const file of ['-wal', '-shm', ''].map(databaseFile)) if (file.exists) file.delete()
    await keychain.remove(KEY_NAME)
  },
}

// Apart from the other secrets, so that losing their index cannot lock the records.
const KEY_NAME = 'database-key'
let opened: SQLiteDatabase | null = null

async function createKey(): Promise<string> {
  const key = Array.from(await getRandomBytesAsync(32), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('')
  await keychain.set(KEY_NAME, key)
  return key
}

function databaseFile(suffix: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix)
}
