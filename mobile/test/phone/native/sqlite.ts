import { File } from 'expo-file-system'
import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js'

/** The native half of expo-sqlite on real SQLite. Like SQLCipher, it wants the file's key first. */
export const ExpoSQLite = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase: class {
    file: File
    unlocked?: Database
    constructor(path: string) {
      this.file = new File(`file://${path}`)
    }
    async initAsync() {
      if (this.file.exists) return
      this.file.create({ intermediates: true })
      stored = { contents: new (await initSqlJs()).Database() }
    }
    async execAsync(sql: string) {
      const key = /^PRAGMA key = "x'([\da-f]{64})'"$/.exec(sql)?.[1]
      if (!key) this.contents().exec(sql)
      else if ((stored.key ??= key) === key) this.unlocked = stored.contents
    }
    async prepareAsync(native: { statement: Statement }, sql: string) {
      native.statement = this.contents().prepare(sql)
    }
    async closeAsync() {
      this.unlocked = undefined
    }
    contents() {
      if (!this.unlocked) throw new Error('file is not a database')
      return this.unlocked
    }
  },
  NativeStatement: class {
    statement = {} as Statement
    async runAsync(_: unknown, params: Record<number, SqlValue>) {
      this.statement.bind(Object.values(params))
      const firstRowValues = this.statement.step() ? this.statement.get() : []
      return { firstRowValues, changes: stored.contents.getRowsModified() }
    }
    async getAllAsync() {
      const rows = []
      while (this.statement.step()) rows.push(this.statement.get())
      return rows
    }
    async getColumnNamesAsync() {
      return this.statement.getColumnNames()
    }
    async finalizeAsync() {
      this.statement.free()
    }
  },
}

let stored: { contents: Database; key?: string }
