import { Text } from '@/components/ui/text'
import { caption } from '@/components/voice/caption'
import { listMessages } from '@/db/messages'
import { messages } from '@/db/schema/memory'
import { useRecords } from '@/lib/hooks/use-records'
import { groupExchanges } from '@/lib/rules/memory/exchanges'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Bubble } from './bubble'

/** The newest comes first, so that it is the nearest to the talk button. */
export function RecentExchanges(): ReactNode {
  const { data = [] } = useRecords(['recent-exchanges'], [messages], ({ db }) =>
    listMessages(db, SHOWN * 2)
  )
  // The talk panel shows the latest reply as its caption, but not its sources.
  const shownAbove = useStore(caption)
  const captioned = data[0]?.role === 'assistant' && data[0].text === shownAbove && !data[0].sources
  const exchanges = groupExchanges(data.slice(captioned ? 1 : 0)).slice(0, SHOWN)
  if (exchanges.length === 0) return null

  return (
    <View className="gap-2">
      <Text variant="heading">What we just said</Text>
      <View role="list" aria-label="What we just said" className="gap-6">
        {exchanges.map((exchange) => (
          <View role="listitem" key={exchange[0].id} className="gap-2">
            {exchange.map((message) => (
              <Bubble key={message.id} message={message} />
            ))}
          </View>
        ))}
      </View>
    </View>
  )
}

const SHOWN = 3
