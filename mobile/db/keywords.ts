import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm'

/** How keywords are stored. They live in the row itself, so deleting it leaves no index behind. */
export function packKeywords(words: string[]): string {
  return ` ${words.join(' ')} `
}

/** How many of `words` the row has. */
export function countMatches(column: Column, words: string[]): SQL<number> {
  const tests = words
    .slice(0, MOST_WORDS)
    .map((word) => sql`(instr(${column}, ${` ${word} `}) > 0)`)
  return sql<number>`(${sql.join([sql`0 + 0`, ...tests], sql` + `)})`
}

/** A word typed in a search box, perhaps not yet finished, with the keyword that it gives. */
export type SearchWord = { typed: string; keyword?: string }

export function matchesSearch(
  table: { text: Column; keywords: Column },
  words: SearchWord[]
): SQL | undefined {
  return and(
    ...words
      .slice(0, MOST_WORDS)
      .map(({ typed, keyword }) =>
        or(
          like(table.text, `%${typed}%`),
          keyword ? like(table.keywords, `%${keyword}%`) : undefined
        )
      )
  )
}

// SQLite refuses an expression that is 1,000 terms deep.
const MOST_WORDS = 150
