import { useStill } from '@/components/ui/use-still'
import { useColors } from '@/lib/hooks/use-colors'
import { useConversation } from '@/lib/hooks/use-services'
import { useEffect, useState, type ReactNode } from 'react'
import { Animated, Platform } from 'react-native'

/** Rings around the talk button, which swell with the person's voice. */
export function Halo({ size, lit }: { size: number; lit: boolean }): ReactNode {
  const swell = useSwell()
  const { primary, success } = useColors()
  return RINGS.map(({ rest, loud, opacity }) => (
    <Animated.View
      key={rest}
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: lit ? success : primary,
        opacity: lit ? opacity * 1.6 : opacity,
        transform: [
          { scale: swell.interpolate({ inputRange: [0, 1], outputRange: [rest, loud] }) },
        ],
      }}
    />
  ))
}

const RINGS = [
  { rest: 1.26, loud: 1.42, opacity: 0.07 },
  { rest: 1.12, loud: 1.24, opacity: 0.13 },
]

function useSwell(): Animated.Value {
  const { state } = useConversation()
  const [swell] = useState(() => new Animated.Value(0))
  const still = useStill()

  useEffect(() => {
    if (still) return swell.setValue(0)
    return state.subscribe(({ level }, before) => {
      if (level === before.level) return
      const useNativeDriver = Platform.OS !== 'web'
      Animated.timing(swell, { toValue: level, duration: 120, useNativeDriver }).start()
    })
  }, [state, still, swell])
  return swell
}
