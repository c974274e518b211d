import {
  integer,
  type SQLiteBooleanBuilderInitial,
  type SQLiteTimestampBuilderInitial,
} from 'drizzle-orm/sqlite-core'

export function moment(): SQLiteTimestampBuilderInitial<''> {
  return integer({ mode: 'timestamp_ms' })
}

export function flag(): SQLiteBooleanBuilderInitial<''> {
  return integer({ mode: 'boolean' })
}
