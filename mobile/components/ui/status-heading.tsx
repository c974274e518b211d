import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconTile } from './icon'
import { Text, useRoomy } from './text'

type StatusHeadingProps = { title: string; icon: LucideIcon; children: ReactNode }

/** The name of something that is on or off. Its child is the chip that says which. */
export function StatusHeading({ title, icon, children }: StatusHeadingProps): ReactNode {
  const roomy = useRoomy()
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {roomy && <IconTile as={icon} />}
      <Text variant="strong" className={roomy ? 'grow basis-32' : 'grow'}>
        {title}
      </Text>
      {children}
    </View>
  )
}
