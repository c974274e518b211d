import { connect, NewerDatabaseError, type Queries } from '@/db/connection'
import { findProfile, updateProfile } from '@/db/profiles'
import { appointments, reminders } from '@/db/schema/core'
import { eq, getTableColumns, getTableName, is, Table } from 'drizzle-orm'
import fc from 'fast-check'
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

test('a repeated read reaches SQLite again only once its table has been written', async () => {
  const { care, driver } = await createTestCare()
  await findProfile(care.db)
  await care.db.insert(appointments).values({ id: 'a', title: 'Dentist', startAt: care.now() })
  const query = vi.spyOn(driver, 'query')
  await findProfile(care.db)
  expect(query).not.toHaveBeenCalled()
  await updateProfile(care.db, { town: 'Leeds' })
  expect(await findProfile(care.db)).toMatchObject({ town: 'Leeds' })
})

test('an insert or update changes no table but its own, as kept reads assume', async () => {
  const { driver } = await createTestCare()
  const { rows } = await driver.query('SELECT sql FROM sqlite_master', [])
  expect(rows.join('\n')).not.toMatch(/\b(trigger|view|on update|on conflict)\b/i)
})

test('no read is stale after any writes, cascades and rollbacks', async () => {
  const { care, driver } = await createTestCare()
  const at = care.now()
  const reminder = { offsetMin: 30, fireAt: at, notificationId: '', status: 'scheduled' } as const
  const writes: ((db: Queries, id: string) => Promise<unknown>)[] = [
    (db, id) => db.insert(appointments).values({ id, title: 'New', startAt: at }),
    (db, id) => db.update(appointments).set({ title: care.newId() }).where(eq(appointments.id, id)),
    (db, id) => db.delete(appointments).where(eq(appointments.id, id)),
    (db, id) => db.insert(reminders).values({ ...reminder, id: care.newId(), appointmentId: id }),
  ]
  async function expectFresh(db: Queries) {
    for (const read of [
      db.select().from(appointments),
      db.select().from(reminders),
      db
        .select()
        .from(reminders)
        .innerJoin(appointments, eq(appointments.id, reminders.appointmentId)),
    ]) {
      const { sql, params } = read.toSQL()
      expect(await read.values()).toEqual((await driver.query(sql, params)).rows)
    }
  }
  const step = fc.tuple(
    fc.constantFrom(...writes),
    fc.constantFrom('a', 'b'),
    fc.constantFrom('alone', 'committed', 'rolled back')
  )
  const undo = new Error('Undo')
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      for (const [write, id, how] of steps) {
        const attempt = (db: Queries) => write(db, id).catch(() => 'broke a constraint')
        const inside = async (tx: Queries) => {
          await attempt(tx)
          await expectFresh(tx)
          if (how === 'rolled back') throw undo
        }
        if (how === 'alone') await attempt(care.db)
        else await care.db.atomically(inside).catch((error) => expect(error).toBe(undo))
        await expectFresh(care.db)
      }
    }),
    { seed: 7, numRuns: 15 }
  )
})

test('a write that comes after its transaction has failed is refused', async () => {
  const { db } = (await createTestCare()).care
  let late: Promise<void> | undefined
  const failing = db.atomically(async (tx) => {
    late = new Promise(setImmediate).then(() => updateProfile(tx, { name: 'Lost' }))
    throw new Error('No room')
  })
  await expect(failing).rejects.toThrow('No room')
  await expect(late).rejects.toThrow()
  await db.atomically((tx) => updateProfile(tx, { town: 'Leeds' }))
  expect(await findProfile(db)).toMatchObject({ name: 'Rose Alder', town: 'Leeds' })
})

test('a read that a write overtakes is not kept', async () => {
  const { care, driver } = await createTestCare()
  const { query } = driver
  vi.spyOn(driver, 'query').mockImplementationOnce((sql, params) =>
    query(sql, params).finally(() => new Promise(setImmediate))
  )
  await care.db.atomically((tx) =>
    Promise.all([findProfile(tx), updateProfile(tx, { town: 'Leeds' })])
  )
  expect(await findProfile(care.db)).toMatchObject({ town: 'Leeds' })
})
