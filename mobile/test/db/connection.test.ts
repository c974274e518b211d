import { connect, NewerDatabaseError } from '@/db/connection'
import { findProfile, updateProfile } from '@/db/profiles'
import { getTableColumns, getTableName, is, Table } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import { createTestCare } from '../helpers/care'

test('the migrations make exactly the tables of the schema', async () => {
  const { driver } = await createTestCare()
  const modules = Object.values(import.meta.glob<object>('../../db/schema/*.ts', { eager: true }))
  const tables = modules.flatMap(Object.values).filter((value) => is(value, Table))
  const made = await driver.query("SELECT name FROM sqlite_master WHERE type = 'table'", [])
  expect(made.rows.flat().sort()).toEqual(tables.map(getTableName).sort())
  for (const table of tables) {
    const { rows } = await driver.query('SELECT name, "notnull" OR pk FROM pragma_table_info(?)', [
      getTableName(table),
    ])
    const declared = Object.values(getTableColumns(table)).map(({ name, notNull }) => [
      name,
      Number(notNull),
    ])
    expect(Object.fromEntries(rows)).toEqual(Object.fromEntries(declared))
  }
})

test('a failed transaction undoes only its own writes, and tells nobody', async () => {
  const { db } = (await createTestCare()).care
  const changed = vi.fn()
  db.onChange(changed)
  const failing = db.atomically(async (tx) => {
    await updateProfile(tx, { name: 'Lost' })
    throw new Error('No room')
  })
  await Promise.all([
    expect(failing).rejects.toThrow('No room'),
    updateProfile(db, { town: 'Leeds' }),
  ])
  expect(await findProfile(db)).toMatchObject({ name: 'Rose Alder', town: 'Leeds' })
  expect(changed.mock.calls).toEqual([[new Set(['profiles'])]])
})

test('a database from a newer release is left alone', async () => {
  const { driver } = await createTestCare()
  await driver.exec('PRAGMA user_version = 999')
  await expect(connect(driver)).rejects.toThrow(NewerDatabaseError)
})
