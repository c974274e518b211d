import type { RecordsAdapters } from '@/lib/ports/records'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

export const recordsAdapters: RecordsAdapters = {
  files: {
    async share({ name, type, bytes }) {
      // It stays until the next `tidy`, because the other app may read it after the sheet closes.
      const file = new File(Paths.cache, OUTGOING, name)
      file.create({ intermediates: true, overwrite: true })
      await file.write(bytes)
      await shareAsync(file.uri, { mimeType: type })
    },
    async choose() {
      const { assets } = await getDocumentAsync()
      return assets && new File(assets[0].uri)
    },
    async printPage(html) {
      await printAsync({ html, margins: MARGINS }).catch((error: { code?: string }) => {
        // iOS reports closing its print sheet as an error.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
      })
    },
    async sharePage(name, html) {
      const { uri } = await printToFileAsync({ html, margins: MARGINS })
      await this.share({
        name: `${name}.pdf`,
        type: 'application/pdf',
        bytes: await new File(uri).bytes(),
      })
    },
    tidy() {
      for (const name of [OUTGOING, 'DocumentPicker', 'Print']) {
        const folder = new Directory(Paths.cache, name)
        if (folder.exists) folder.delete()
      }
    },
  },
}

const OUTGOING = 'Outgoing'
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 }
