/** How keywords are stored. They live in the row itself, so deleting it leaves no index behind. */
export function packKeywords(words: string[]): string {
  return ` ${words.join(' ')} `
}
