export type RecordsAdapters = { files: Files }

interface Files {
  /** The share sheet on a phone, a download in the browser. */
  share(file: OutgoingFile): Promise<void>
  /** Null if the person backs out. */
  choose(): Promise<ChosenFile | null>
  printPage(html: string): Promise<void>
  /** As a PDF on a phone, and as it is in the browser. `name` has no ending. */
  sharePage(name: string, html: string): Promise<void>
  /** Removes the copies that sharing leaves on the device. */
  tidy(): void
}

export type OutgoingFile = { name: string; type: string; bytes: Uint8Array }
export type ChosenFile = { size: number; bytes(): Promise<Uint8Array> }
