import type { OnProgress } from '@/db/archive'
import { EXPORT_LIMIT_BYTES, ExportRefused, refusals } from '@/lib/rules/records/export-format'
import JSZip from 'jszip'

export function pack(name: string, bytes: Uint8Array, onProgress: OnProgress): Promise<Uint8Array> {
  return new JSZip().file(name, bytes).generateAsync(
    {
      type: 'uint8array',
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
      streamFiles: true,
    },
    ({ percent }) => onProgress(percent / 100)
  )
}

/** The one JSON file inside, in whatever folder it was zipped. */
export async function unpack(bytes: Uint8Array): Promise<Uint8Array> {
  try {
    const files = (await JSZip.loadAsync(bytes)).file(/./)
    const wanted = files.filter(({ name }) => JSON_FILE.test(name))
    if (wanted.length !== 1) throw new ExportRefused(refusals.foreign)
    const contents = await inflateAll(files)
    // Only now that the size is known. A changed byte might be the digit of a dose.
    await JSZip.loadAsync(bytes, { checkCRC32: true })
    return contents[files.indexOf(wanted[0])]
  } catch (error) {
    throw error instanceof ExportRefused ? error : new ExportRefused(refusals.damaged)
  }
}

// macOS adds a "._" twin of each file.
const JSON_FILE = /(^|\/)(?!\._)[^/]+\.json$/i

// Documented by JSZip, but missing from its types.
type Streamable = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>
}

// The sizes that a zip states may lie, so bytes are counted as they come.
async function inflateAll(files: JSZip.JSZipObject[]): Promise<Uint8Array[]> {
  const contents: Uint8Array[] = []
  let size = 0
  for (const file of files) {
    const stream = (file as Streamable).internalStream('uint8array')
    const content = new Promise<Uint8Array>((resolve, reject) => {
      stream.on('data', (chunk) => {
        size += chunk.length
        if (size <= EXPORT_LIMIT_BYTES) return
        stream.pause()
        reject(new ExportRefused(refusals.tooLarge))
      })
      stream.accumulate().then(resolve, reject)
    })
    contents.push(await content)
  }
  return contents
}
