import { useRef, useState, type ComponentProps, type ReactNode } from 'react'
import { Pressable, type GestureResponderEvent } from 'react-native'
import { cn } from './cn'
import { attempt } from './failure'
import { pressOnSpace, type KeyEvent } from './space-key'

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'onPress'> & {
  /** May be async. Taps are ignored until it ends, and a failure is shown. */
  onPress: () => unknown
  /** For steppers, where each quick tap is meant. */
  repeatable?: boolean
}

export function Touchable({ onPress, repeatable, className, ...props }: TouchableProps): ReactNode {
  const working = useRef(false)
  const [busy, setBusy] = useState(false)

  async function press(event?: GestureResponderEvent): Promise<void> {
    if (repeatable) return attempt(onPress)
    if ((event && isSecondTap(event)) || working.current) return
    working.current = true
    setBusy(true)
    await attempt(onPress)
    working.current = false
    setBusy(false)
  }

  return (
    <Pressable
      role="button"
      aria-busy={busy}
      className={cn(
        'active:opacity-70',
        busy && 'opacity-70',
        props.disabled && 'opacity-50',
        className
      )}
      onPress={press}
      {...((props.role === 'tab' || props.role === 'checkbox') && {
        onKeyDown: (key: KeyEvent) => pressOnSpace(key, press),
      })}
      {...props}
    />
  )
}

const TREMOR_MS = 500
const TREMOR_POINTS = 40
let lastTap = { at: 0, x: 0, y: 0 }

// Shared by all controls: the second tap often lands on whatever the first one brought up.
function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pointerType = 'touch', detail = 1 } = nativeEvent as Partial<
    Pick<PointerEvent, 'pointerType' | 'detail'>
  >
  if (pointerType !== 'touch') return detail > 1
  const previous = lastTap
  lastTap = { at: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY }
  return (
    Math.abs(lastTap.at - previous.at) < TREMOR_MS &&
    Math.hypot(lastTap.x - previous.x, lastTap.y - previous.y) < TREMOR_POINTS
  )
}
