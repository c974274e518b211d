import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ListGroup, ListRow } from '@/components/ui/list'
import { listMemories } from '@/db/memories'
import { memories, type Memory, type MemoryKind } from '@/db/schema/memory'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { formatDay } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import { searchWordsOf } from '@/lib/rules/memory/keywords'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

type FactGroupProps = {
  kind: MemoryKind
  title: string
  query: string
  onDelete(memory: Memory): void
}

export function FactGroup({ kind, title, query, onDelete }: FactGroupProps): ReactNode {
  const region = useCare().region()
  const now = useNow()
  const [shown, setShown] = useState(FIRST_PAGE)
  const { data = [] } = useRecords(['memories', kind, query, shown], [memories], ({ db }) =>
    listMemories(db, shown + 1, { kind, search: searchWordsOf(query) })
  )
  if (data.length === 0) return null

  return (
    <View className="gap-3">
      <ListGroup title={title}>
        {data.slice(0, shown).map((memory) => (
          <ListRow
            key={memory.id}
            title={memory.text}
            detail={`Learned ${formatDay(toLocal(memory.createdAt, region.zone).date, now, region)}`}
            trailing={
              <IconButton
                label={`Delete: ${memory.text}`}
                icon={Trash}
                color="destructive"
                onPress={() => onDelete(memory)}
              />
            }
          />
        ))}
      </ListGroup>
      {data.length > shown && (
        <Button
          variant="outline"
          label="Show more"
          aria-label={`Show more: ${title}`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  )
}

const FIRST_PAGE = 8
const PAGE = 25
