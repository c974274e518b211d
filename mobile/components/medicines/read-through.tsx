import { Button } from '@/components/ui/button'
import { returnFocus } from '@/components/ui/focus'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

type ReadThroughProps = { children: ReactNode; answers: ReactNode }

/**
 * Puts the answers after all that they answer for, so that nothing is confirmed unseen. While they
 * are out of view, a button leads to them a screen at a time.
 */
export function ReadThrough({ children, answers }: ReadThroughProps): ReactNode {
  const scroller = useRef<ScrollView>(null)
  const [offset, setOffset] = useState(0)
  const [height, setHeight] = useState(Infinity)
  const [readingHeight, setReadingHeight] = useState(0)
  // The answer that had the focus has gone with the last question.
  useEffect(returnFocus, [])
  return (
    <View
      className="min-h-48 flex-1"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        scrollEventThrottle={50}
        // Wider than its content, to leave room for a focus ring.
        className="absolute -inset-x-2 inset-y-0"
        contentContainerClassName="px-2"
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}>
        <View
          className="gap-4 pb-4"
          onLayout={(event) => setReadingHeight(event.nativeEvent.layout.height)}>
          {children}
        </View>
        <View className="gap-4 pb-2">{answers}</View>
      </ScrollView>
      {readingHeight + ANSWER_HEIGHT > offset + height && (
        <View className="absolute inset-x-0 bottom-0 min-h-[88px] justify-end border-t border-border bg-background pt-3">
          <Button
            icon={ArrowDown}
            label="Show the rest"
            onPress={() =>
              scroller.current?.scrollTo({ y: offset + height * 0.6, animated: false })
            }
          />
        </View>
      )}
    </View>
  )
}

const ANSWER_HEIGHT = 88
