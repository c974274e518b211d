import { sql, type Placeholder } from 'drizzle-orm'
import type { Queries } from './connection'

/** For the queries that every alert makes, which take longer to build and plan than to run. */
export function prepared<Statement>(
  name: string,
  build: (db: Queries) => { prepare(name: string): Statement }
): (db: Queries) => Statement {
  const built = new WeakMap<Queries, Statement>()
  return (db) => {
    const statement = built.get(db) ?? build(db).prepare(name)
    built.set(db, statement)
    return statement
  }
}

/** The values of a prepared insert, each to be filled from the field of the same name. */
export function placeholders<Field extends string>(...fields: Field[]): Record<Field, Placeholder> {
  const entries = fields.map((field) => [field, sql.placeholder(field)])
  return Object.fromEntries(entries) as Record<Field, Placeholder>
}
