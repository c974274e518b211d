import { cn } from '@/components/ui/cn'
import { Icon } from '@/components/ui/icon'
import { Text, useRoomy } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { Message, MessageSource } from '@/db/schema/memory'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { Linking, View } from 'react-native'

/** `note` follows the speaker's name. */
export function Bubble({ message, note }: { message: Message; note?: string }): ReactNode {
  const own = message.role === 'user'
  return (
    <View
      className={cn(
        'max-w-[90%] gap-1 rounded-2xl border border-border px-4 py-3',
        own ? 'self-end rounded-br-sm bg-accent' : 'self-start rounded-bl-sm bg-card'
      )}>
      <Text variant="label" color={own ? 'accent-foreground' : 'muted-foreground'}>
        {own ? 'You' : 'Clementine'}
        {note ? ` · ${note}` : ''}
      </Text>
      <Text>{message.text}</Text>
      {message.sources && (
        <View role="list" aria-label="Sources" className="mt-2">
          {message.sources.map((source) => (
            <View role="listitem" key={source.url} className="border-t border-border">
              <SourceLink source={source} />
            </View>
          ))}
        </View>
      )}
    </View>
  )
}

function SourceLink({ source }: { source: MessageSource }): ReactNode {
  const roomy = useRoomy()
  return (
    <Touchable
      role="link"
      className="min-h-14 flex-row items-center gap-3 py-2"
      onPress={() => Linking.openURL(source.url)}>
      <View className="shrink grow">
        <Text variant="label" color="primary">
          {source.title}
        </Text>
        <Text variant="small" color="muted-foreground">
          {new URL(source.url).hostname.replace(/^www\./, '')}
        </Text>
      </View>
      {roomy && <Icon as={ExternalLink} color="primary" size={22} />}
    </Touchable>
  )
}
