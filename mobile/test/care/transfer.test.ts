import { readRecords, replaceRecords, type Records } from '@/db/archive'
import type { Care } from '@/lib/care/context'
import { exportRecords, restoreRecords } from '@/lib/care/records/transfer'
import { EXPORT_LIMIT_BYTES, refusals, writeExport } from '@/lib/rules/records/export-format'
import fc from 'fast-check'
import JSZip from 'jszip'
import { deflateRawSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'
import { makeHistory } from '../helpers/history'

const now = new Date('2027-01-07T12:00Z')
const records = makeHistory({ now, days: 3, medicines: 2, memories: 2, messagesADay: 2 })
const json = writeExport(records, now)
const quiet = () => {}

const newPhone = async () => (await createTestCare({ profile: null })).care
const stored = (care: Care) => readRecords(care.db, quiet)

function restore(care: Care, content: string | Uint8Array) {
  const bytes = new Uint8Array(Buffer.from(content))
  return restoreRecords(care, { size: bytes.length, bytes: async () => bytes }, quiet)
}

function zip(files: Record<string, string | Uint8Array>) {
  return Object.entries(files)
    .reduce((all, [name, text]) => all.file(name, text), new JSZip())
    .generateAsync({ type: 'nodebuffer' })
}

function edited(change: (copy: Records) => unknown) {
  const copy = structuredClone(records)
  change(copy)
  return writeExport(copy, now)
}

test('export, wipe and restore gives the same records', async () => {
  const text = fc.string({ unit: 'grapheme' })
  const sizes = fc.record({
    days: fc.integer({ min: 1, max: 20 }),
    medicines: fc.nat(4),
    memories: fc.nat(5),
    messagesADay: fc.nat(3),
  })
  await fc.assert(
    fc.asyncProperty(
      sizes,
      fc.oneof(text, fc.json()),
      fc.option(text),
      fc.double({ min: 0.8, max: 1, noNaN: true }),
      async (size, name, note, confidence) => {
        const original = makeHistory({ now, ...size })
        original.Profile[0].name = name
        original.CheckIn[0].note = note
        original.FallEvent.push({
          id: 'f',
          detectedAt: now,
          confidence,
          outcome: 'alerted',
          alertIds: [name],
        })
        const [old, fresh] = [await newPhone(), await newPhone()]
        await replaceRecords(old.db, original, quiet)
        await restore(fresh, (await exportRecords(old, quiet)).bytes)
        expect(await stored(fresh)).toEqual(original)
      }
    ),
    { seed: 1, numRuns: 25 }
  )
})

test.each<[string, () => string | Promise<Uint8Array>]>([
  ['unzipped', () => json],
  [
    'saved by Notepad',
    () => `\uFEFF${JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')}\r\n`,
  ],
  [
    'zipped again on a Mac',
    () => zip({ 'Mum/EXPORT.JSON': json, '__MACOSX/Mum/._EXPORT.JSON': 'x', 'Mum/.DS_Store': 'x' }),
  ],
])('an export %s restores', async (_, content) => {
  const care = await newPhone()
  await restore(care, await content())
  expect(await stored(care)).toEqual(records)
})

test.each<[string, keyof typeof refusals, () => string | Promise<Uint8Array>]>([
  ['an empty file', 'foreign', () => ''],
  ["another app's file", 'foreign', () => '{"version":1,"records":{}}'],
  ['a zip of photographs', 'foreign', () => zip({ 'a.jpg': 'x' })],
  ['a newer export', 'newer', () => json.replace('"version":1', '"version":2')],
  ['half a file', 'damaged', () => json.slice(0, 900)],
  ['half a zip', 'damaged', async () => (await zip({ 'a.json': json })).subarray(0, 900)],
  [
    'a zip with one digit changed',
    'damaged',
    async () =>
      Buffer.from(
        (await zip({ 'a.json': json })).toString('latin1').replace('500 mg', '900 mg'),
        'latin1'
      ),
  ],
  [
    'a time that is not one',
    'damaged',
    () => edited((copy) => copy.Medicine[0].times.push('25:00')),
  ],
  ['a dose twice', 'damaged', () => edited((copy) => copy.DoseEvent.push(copy.DoseEvent[0]))],
  ['a reminder of no appointment', 'damaged', () => edited((copy) => copy.Appointment.shift())],
  ['no profile', 'damaged', () => edited((copy) => copy.Profile.pop())],
  [
    "a mail account that names another's secret",
    'damaged',
    () =>
      edited((copy) =>
        copy.EmailAccount.push({
          id: 'm',
          provider: 'p',
          address: 'a@example.org',
          tokenRef: 'database-key',
        })
      ),
  ],
  [
    'a small zip that unpacks to over 200 MB',
    'tooLarge',
    async () => {
      const bytes = await zip({
        'a.json': deflateRawSync(Buffer.alloc(EXPORT_LIMIT_BYTES + 1e6), { level: 1 }),
      })
      // Marks the stored entry as deflated, in the central directory.
      bytes.writeUInt16LE(8, bytes.lastIndexOf('PK\x01\x02') + 10)
      return bytes
    },
  ],
])('%s is refused as %s, and changes nothing', async (_, reason, content) => {
  const { care } = await createTestCare()
  const before = await stored(care)
  await expect(restore(care, await content())).rejects.toThrow(refusals[reason])
  expect(await stored(care)).toEqual(before)
})
