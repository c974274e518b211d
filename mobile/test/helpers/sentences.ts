import type { WordsContext } from '@/lib/intents/types'

/** Thursday 7 January 2027, at nine in the morning. */
export const context: WordsContext = {
  now: { date: '2027-01-07', time: '09:00' },
  medicines: [
    'Metformin',
    'Lisinopril',
    'Atorvastatin',
    'Furosemide',
    'water pill',
    'Vitamin D',
    'Paracetamol',
  ],
}

/** Sentences, parted by line breaks or bars. */
export function sentences(list: string) {
  return list.trim().split(/\s*[|\n]\s*/)
}

/** One row for each sentence, with the key that it was listed under. */
export function rowsOf(lists: Record<string, string>) {
  return Object.entries(lists).flatMap(([key, list]) => sentences(list).map((text) => [text, key]))
}
