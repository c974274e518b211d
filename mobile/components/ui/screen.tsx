import { Wordmark } from '@/components/brand/wordmark'
import { router, useIsFocused } from 'expo-router'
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
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type HostInstance,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from './button'
import { cn } from './cn'
import { useFront } from './focus'
import { useTopPrompt } from './prompt-stack'
import { Reveal } from './reveal'
import { Text, useTextScale } from './text'

/** What a layout puts on each of its screens: `action` at the top right, `dock` at the foot. */
export const ScreenExtras: Context<{ action?: ReactNode; dock?: ReactNode }> = createContext({})

/** `name` is for a screen that draws its own heading. */
type Named = { title: string; name?: never } | { title?: never; name: string }

type ScreenProps = Named & {
  subtitle?: string
  /** `page` has a Back button. `root` has the wordmark, and so does `tab`, above the tab bar. */
  kind?: 'page' | 'root' | 'tab'
  /** In place of the layout's. */
  action?: ReactNode
  /** Pinned under the scrolling content, or at its end where the window is too short. */
  footer?: ReactNode
  hideDock?: boolean
  wide?: boolean
  /** When this changes, the screen returns to its top. */
  scrollKey?: unknown
  children: ReactNode
}

export function Screen({
  title,
  name,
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
  const current = useIsFocused()
  const covered = useTopPrompt() !== null
  const frame = useFront(title ?? name, current && !covered)
  const pinned = useWindowDimensions().height >= 200 + 260 * useTextScale()
  const foot = footer ? (
    <View className="border-t border-border bg-card">
      <View className={cn(column, 'gap-3 py-3')}>{footer}</View>
    </View>
  ) : null

  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const revealing = useRef(false)
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollKey])
  // Of several errors that appear together, the first asks first.
  const reveal = useCallback((view: HostInstance) => {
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
        ref={frame}
        role="main"
        className="flex-1 bg-background"
        style={{
          // A browser leaves the other tabs under this one, where the keyboard would reach them.
          display: current || Platform.OS !== 'web' ? 'flex' : 'none',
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
          // So that a keyboard can scroll a screen that has no controls.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          className="web:!-outline-offset-4"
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
          {!pinned && foot}
        </ScrollView>
        {pinned && foot}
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
