import { cn } from '@/components/ui/cn'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import House from 'lucide-react-native/icons/house'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export function TabBar({
  current,
  onChoose,
}: {
  current: string
  onChoose(name: string): void
}): ReactNode {
  return (
    <View
      role="navigation"
      aria-label="Tabs"
      className="border-t border-border bg-card"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {TABS.map(({ name, label, icon }) => {
          const color = name === current ? 'primary' : 'muted-foreground'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              className="min-h-[72px] flex-1 items-center justify-center rounded-lg py-1"
              onPress={() => onChoose(name)}>
              <View
                className={cn(
                  'rounded-full px-5 py-1',
                  name === current ? 'bg-accent' : 'bg-card'
                )}>
                <Icon as={icon} color={color} />
              </View>
              <Text variant="bar" color={color}>
                {label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'today', label: 'Today', icon: ListChecks },
  { name: 'settings', label: 'Settings', icon: Settings },
]
