import type { RecordsAdapters } from '@/lib/ports/records'
import { getDocumentAsync } from 'expo-document-picker'

export const recordsAdapters: RecordsAdapters = {
  files: {
    share: async ({ name, type, bytes }) => download(name, new Blob([bytes as BlobPart], { type })),
    sharePage: async (name, html) =>
      download(`${name}.html`, new Blob([html], { type: 'text/html' })),
    async choose() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0].file
      return file
        ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
        : null
    },
    // In a frame, because expo-print's web build prints the app's own page.
    async printPage(html) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true })
      await new Promise((resolve) => {
        frame.onload = resolve
        document.body.append(frame)
      })
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove())
      frame.contentWindow?.print()
    },
    tidy: () => downloads.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  },
}

const downloads: string[] = []

function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content)
  downloads.push(href)
  Object.assign(document.createElement('a'), { href, download: name }).click()
}
