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
