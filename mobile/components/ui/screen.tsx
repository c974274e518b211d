import { Wordmark } from '@/components/brand/wordmark'
import { router } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type Context,
  type ReactNode,
} from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from './button'
import { cn } from './cn'
import { Reveal } from './reveal'
import { Text } from './text'

/** What a layout puts on each of its screens: `action` at the top right, `dock` at the foot. */
export const ScreenExtras: Context<{ action?: ReactNode; dock?: ReactNode }> = createContext({})

type ScreenProps = {
  title?: string
  subtitle?: string
  /** `page` has a Back button. `root` has the wordmark, and so does `tab`, above the tab bar. */
  kind?: 'page' | 'root' | 'tab'
  /** In place of the layout's. */
  action?: ReactNode
  /** Pinned under the scrolling content. */
  footer?: ReactNode
  hideDock?: boolean
  wide?: boolean
  /** When this changes, the screen returns to its top. */
  scrollKey?: unknown
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  kind = 'page',
  action,
  footer,
  hideDock,
  wide,
  scrollKey,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const extras = use(ScreenExtras)
  const column = cn('w-full self-center px-4', wide ? 'max-w-6xl' : 'max-w-2xl')
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const revealing = useRef(false)
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollKey])
  // Of several errors that appear together, the first asks first.
  const reveal = useCallback((view: View) => {
    if (revealing.current || !content.current) return
    revealing.current = true
    queueMicrotask(() => (revealing.current = false))
    view.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y: y - 16, animated: false })
    )
  }, [])
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: kind === 'tab' ? 0 : insets.bottom,
        }}>
        <View
          className={cn(column, 'min-h-[72px] flex-row items-center justify-between gap-2 py-2')}>
          {kind === 'page' ? (
            <Button
              variant="ghost"
              size="bar"
              icon={ArrowLeft}
              label="Back"
              className="-ml-3"
              onPress={goBack}
            />
          ) : (
            <Wordmark />
          )}
          {action ?? extras.action}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          ref={scroller}
          contentContainerClassName="grow">
          <View ref={content} className={cn(column, 'grow gap-5 pb-8 pt-1')}>
            {title ? (
              <View className="gap-2">
                <Text variant="title">{title}</Text>
                {subtitle ? <Text color="muted-foreground">{subtitle}</Text> : null}
              </View>
            ) : null}
            <Reveal value={reveal}>{children}</Reveal>
          </View>
        </ScrollView>
        {footer ? (
          <View className="border-t border-border bg-card">
            <View className={cn(column, 'gap-3 py-3')}>{footer}</View>
          </View>
        ) : null}
        {!hideDock && extras.dock}
      </View>
    </KeyboardAvoidingView>
  )
}

/** Back, or to the first screen when this one was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
