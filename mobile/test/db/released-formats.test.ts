import { entityNames, readRecords } from '@/db/archive'
import { incidents } from '@/db/schema/alerts'
import type { Care } from '@/lib/care/context'
import { restoreRecords } from '@/lib/care/records/transfer'
import JSZip from 'jszip'
import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'
import { openSqlite } from '../helpers/sqlite'

const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url))
const zip = fixture('export-1.zip')

// The two fixtures hold the same records.
async function expectWhole(care: Care) {
  const [file] = (await JSZip.loadAsync(zip)).file(/json$/)
  const { records } = JSON.parse(await file.async('string'))
  expect(entityNames.filter((name) => records[name]?.length === 0)).toEqual([])
  expect(JSON.parse(JSON.stringify(await readRecords(care.db, () => {})))).toMatchObject(records)
}

test('an export of the first release restores whole', async () => {
  const { care } = await createTestCare({ profile: null })
  await restoreRecords(care, { size: zip.length, bytes: async () => zip }, () => {})
  await expectWhole(care)
})

test('a database of the first release opens whole, with its unsent alert', async () => {
  const driver = await openSqlite(gunzipSync(fixture('database-1.sqlite.gz')))
  const { care } = await createTestCare({ driver })
  await expectWhole(care)
  expect(await care.db.select().from(incidents)).toMatchObject([
    { kind: 'checkin', stage: 'queued' },
  ])
})
