import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Loaded } from '@/components/ui/loaded'
import { countMemories } from '@/db/memories'
import { memories, type Memory, type MemoryKind } from '@/db/schema/memory'
import { forgetEverything, forgetMemories } from '@/lib/care/memory/forget'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { formatCount } from '@/lib/rules/format'
import { searchWordsOf } from '@/lib/rules/memory/keywords'
import Trash from 'lucide-react-native/icons/trash'
import { useDeferredValue, useState, type ReactNode } from 'react'
import { FactGroup } from './fact-group'
import { SearchBox } from './search-box'

export function FactList(): ReactNode {
  const care = useCare()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const [doomed, setDoomed] = useState<Memory | 'all' | null>(null)
  const counts = useRecords(['memory-counts', query], [memories], async ({ db }) => ({
    total: await countMemories(db),
    found: await countMemories(db, searchWordsOf(query)),
  }))

  return (
    <>
      <Loaded query={counts}>
        {({ total, found }) =>
          total === 0 ? (
            <EmptyState
              title="Nothing remembered yet"
              detail="Tell me about yourself. Try saying “Remember that I like gardening.”"
            />
          ) : (
            <>
              <SearchBox
                label="Search memories"
                status={
                  found === 0
                    ? 'Nothing matches. Try another word.'
                    : `${formatCount(found, 'memory', 'memories')}${query ? ' found' : ''}`
                }
                value={typed}
                onChange={setTyped}
              />
              {GROUPS.map(([kind, title]) => (
                <FactGroup
                  key={kind}
                  kind={kind}
                  title={title}
                  query={query}
                  onDelete={setDoomed}
                />
              ))}
              {/* Beside search results, it would seem to delete only those. */}
              {query ? null : (
                <Button
                  variant="caution"
                  icon={Trash}
                  label="Delete all"
                  onPress={() => setDoomed('all')}
                />
              )}
            </>
          )
        }
      </Loaded>
      {doomed && (
        <Dialog
          open
          title={doomed === 'all' ? 'Delete all memories?' : 'Delete this memory?'}
          detail={
            doomed === 'all'
              ? 'Our conversation history goes too, because it repeats them. Your medicines and appointments stay. This cannot be undone.'
              : `I will forget “${doomed.text}”, and the messages that repeat it.`
          }
          closeLabel="Keep"
          onClose={() => setDoomed(null)}
          confirm={{
            label: doomed === 'all' ? 'Delete all memories' : 'Delete',
            destructive: true,
            onPress: () =>
              doomed === 'all' ? forgetEverything(care) : forgetMemories(care, [doomed]),
          }}
        />
      )}
    </>
  )
}

const GROUPS: [MemoryKind, string][] = [
  ['identity', 'About you'],
  ['person', 'People'],
  ['preference', 'Likes and dislikes'],
  ['fact', 'Other things'],
]
