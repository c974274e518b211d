import { Button } from '@/components/ui/button'
import { CardLevel } from '@/components/ui/card'
import { ListGroup, ListRow } from '@/components/ui/list'
import { useJump } from '@/components/ui/reveal'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useDeferredValue, useRef, type ComponentType, type ReactNode } from 'react'
import { View, type Text as PlainText } from 'react-native'

export type Section = { title: string; icon: LucideIcon; cards: ComponentType[] }

/** A long run of cards, under a list of its sections that leads to each. */
export function Sections({ sections }: { sections: Section[] }): ReactNode {
  const jump = useJump()
  const contents = useRef<PlainText>(null)
  const headings = useRef<(PlainText | null)[]>([])
  // The list answers the tap at once, and the cards below it follow.
  const drawn = useDeferredValue(true, false)
  return (
    <>
      <ListGroup title="Go to" titleRef={contents}>
        {sections.map(({ title, icon }, at) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            onPress={drawn ? () => jump(headings.current[at]) : undefined}
          />
        ))}
      </ListGroup>
      {sections.map(({ title, cards }, at) => (
        <View key={title} className="mt-3 gap-5 border-t-2 border-primary pt-5">
          <Text
            ref={(heading) => void (headings.current[at] = heading)}
            variant="title"
            aria-level={2}
            color="primary">
            {title}
          </Text>
          <CardLevel value={3}>
            {drawn && cards.map((SettingCard, place) => <SettingCard key={place} />)}
          </CardLevel>
          <Button
            variant="ghost"
            size="small"
            icon={ArrowUp}
            label="Back to the top"
            onPress={() => jump(contents.current)}
          />
        </View>
      ))}
    </>
  )
}
