import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type SearchBoxProps = {
  label: string
  status: string
  value: string
  onChange(value: string): void
}

export function SearchBox({ status, ...field }: SearchBoxProps): ReactNode {
  return (
    <View className="gap-2">
      <TextField
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        {...field}
      />
      <Text role="status" aria-live="polite" variant="small" color="muted-foreground">
        {status}
      </Text>
    </View>
  )
}
