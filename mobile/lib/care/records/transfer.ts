import { readRecords, replaceRecords, type OnProgress } from '@/db/archive'
import type { ChosenFile, OutgoingFile } from '@/lib/ports/records'
import { toLocal } from '@/lib/rules/local-time'
import {
  EXPORT_LIMIT_BYTES,
  ExportRefused,
  readExport,
  refusals,
  writeExport,
} from '@/lib/rules/records/export-format'
import type { Care } from '../context'

export async function exportRecords(care: Care, onProgress: OnProgress): Promise<OutgoingFile> {
  const { pack } = await import('./zip')
  const name = `clementine-${toLocal(care.now(), care.region().zone).date}`
  const records = await care.db.atomically((tx) => readRecords(tx, (done) => onProgress(done / 2)))
  const json = new TextEncoder().encode(writeExport(records, care.now()))
  const bytes = await pack(`${name}.json`, json, (done) => onProgress((1 + done) / 2))
  return { name: `${name}.zip`, type: 'application/zip', bytes }
}

/** All or nothing. Throws ExportRefused for a file that cannot be used. */
export async function restoreRecords(
  care: Care,
  file: ChosenFile,
  onProgress: OnProgress
): Promise<void> {
  if (file.size > EXPORT_LIMIT_BYTES) throw new ExportRefused(refusals.tooLarge)
  const bytes = await file.bytes()
  const zipped = String.fromCharCode(bytes[0], bytes[1]) === 'PK'
  const json = zipped ? await (await import('./zip')).unpack(bytes) : bytes
  onProgress(0.2)
  const records = readExport(new TextDecoder().decode(json))

  const [profile] = records.Profile
  if (profile.calendarCopy && care.adapters.calendar)
    profile.calendarCopy = await care.adapters.calendar.requestAccess()
  try {
    await care.db.atomically((tx) =>
      replaceRecords(tx, records, (done) => onProgress(0.3 + 0.7 * done))
    )
  } catch (error) {
    const brokeARule = error instanceof Error && /constraint/i.test(String(error.cause))
    throw brokeARule ? new ExportRefused(refusals.damaged) : error
  }
}
