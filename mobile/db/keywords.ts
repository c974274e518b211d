import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm'

/** How keywords are stored. They live in the row itself, so deleting it leaves no index behind. */
export function packKeywords(words: string[]): string {
  return ` ${words.join(' ')} `
}

/** One test for each of `words`, which hold only letters and digits. */
export function keywordTests(column: Column, words: string[]): SQL[] {
  return words.slice(0, MOST_WORDS).map((word) => {
    // The first pattern is only for speed: GLOB would otherwise stop at every space.
    return sql`(${column} GLOB ${`*${word} *`} AND ${column} GLOB ${`* ${word} *`})`
  })
}

/** A word typed in a search box, perhaps not yet finished, with the keyword that it gives. */
export type SearchWord = { typed: string; keyword?: string }

/** With `keywords`, "mum" also finds "mother", and "zoe" finds "Zoë". */
export function matchesSearch(
  table: { text: Column; keywords?: Column },
  words: SearchWord[]
): SQL | undefined {
  return and(
    ...words
      .slice(0, MOST_WORDS)
      .map(({ typed, keyword }) =>
        or(
          like(table.text, `%${typed}%`),
          keyword && table.keywords ? like(table.keywords, `%${keyword}%`) : undefined
        )
      )
  )
}

// SQLite refuses an expression that is 1,000 terms deep.
const MOST_WORDS = 150
