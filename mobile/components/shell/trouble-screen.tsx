import { Mark } from '@/components/brand/mark'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type TroubleScreenProps = { title: string; detail: string; children: ReactNode }

export function TroubleScreen({ title, detail, children }: TroubleScreenProps): ReactNode {
  return (
    <Screen kind="root" name={title} footer={children}>
      <View className="grow items-center justify-center gap-4">
        <Mark size={112} />
        <Text variant="title" className="max-w-full text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="max-w-full text-center">
          {detail}
        </Text>
      </View>
    </Screen>
  )
}
