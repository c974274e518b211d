import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Loaded } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { listMessages } from '@/db/messages'
import { messages, type Message } from '@/db/schema/memory'
import { clearHistory } from '@/lib/care/memory/forget'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatMoment } from '@/lib/rules/format'
import { groupExchanges } from '@/lib/rules/memory/exchanges'
import { searchWordsOf } from '@/lib/rules/memory/keywords'
import Eraser from 'lucide-react-native/icons/eraser'
import { useDeferredValue, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Bubble } from './bubble'
import { MODEL_LABELS } from './model-labels'
import { SearchBox } from './search-box'

export function History(): ReactNode {
  const care = useCare()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const [shown, setShown] = useState(PAGE)
  const [clearing, setClearing] = useState(false)
  const history = useRecords(['history', query, shown], [messages], async ({ db }) => ({
    empty: (await listMessages(db, 1)).length === 0,
    found: await listMessages(db, shown + 1, searchWordsOf(query)),
  }))

  return (
    <>
      <Loaded query={history}>
        {({ empty, found }) =>
          empty ? (
            <EmptyState
              title="No conversation yet"
              detail="Ask me something, and what we say will appear here."
            />
          ) : (
            <>
              <SearchBox
                label="Search our conversation"
                status={found.length === 0 ? 'Nothing matches. Try another word.' : 'Newest first'}
                value={typed}
                onChange={setTyped}
              />
              {query ? null : (
                <Button
                  variant="caution"
                  icon={Eraser}
                  label="Clear history"
                  onPress={() => setClearing(true)}
                />
              )}
              <Exchanges
                exchanges={
                  query
                    ? found.slice(0, shown).map((message) => [message])
                    : groupExchanges(found.slice(0, shown))
                }
              />
              {found.length > shown && (
                <Button
                  variant="outline"
                  label="Show earlier"
                  onPress={() => setShown(shown + PAGE)}
                />
              )}
            </>
          )
        }
      </Loaded>
      <Dialog
        open={clearing}
        title="Clear our conversation?"
        detail="Every message will be deleted. Your memories stay. This cannot be undone."
        closeLabel="Keep"
        onClose={() => setClearing(false)}
        confirm={{ label: 'Clear', destructive: true, onPress: () => clearHistory(care) }}
      />
    </>
  )
}

const PAGE = 30

function Exchanges({ exchanges }: { exchanges: Message[][] }): ReactNode {
  const region = useCare().region()
  const now = useNow()
  return (
    <View role="list" aria-label="Conversation history" className="gap-6">
      {exchanges.map((exchange) => (
        <View role="listitem" key={exchange[0].id} className="gap-2">
          <Text variant="small" color="muted-foreground" className="text-center">
            {capitalise(formatMoment(exchange[0].createdAt, now, region))}
          </Text>
          {exchange.map((message) => (
            <Bubble
              key={message.id}
              message={message}
              note={message.model ? MODEL_LABELS[message.model] : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  )
}
