import type { Database } from '@/db/connection'
import type { Care } from '@/lib/care/context'
import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { getTableName, type Table } from 'drizzle-orm'
import { useCare } from './use-services'

/** Reads from the device database, and reads again whenever one of `tables` changes. */
export function useRecords<T>(
  key: readonly unknown[],
  tables: Table[],
  read: (care: Care) => Promise<T>
): UseQueryResult<T> {
  const care = useCare()
  return useQuery({
    queryKey: key,
    queryFn: () => read(care),
    meta: { tables: tables.map((table) => getTableName(table)) },
    placeholderData: keepPreviousData,
    // A screen must never open on an older copy, which a form would then save back.
    gcTime: 0,
    staleTime: 1000,
  })
}

export function followChanges(db: Database, client: QueryClient): () => void {
  return db.onChange((changed) => {
    const predicate = (query: Query): boolean =>
      (query.meta?.tables as string[] | undefined)?.some((name) => changed.has(name)) ?? false
    // Invalidating alone would keep a first read that began before the write.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }))
  })
}
