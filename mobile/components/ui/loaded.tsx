import { useColors } from '@/lib/hooks/use-colors'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Banner } from './banner'
import { Button } from './button'
import { Text } from './text'
import { useStill } from './use-still'

type LoadedProps<T> = { query: UseQueryResult<T>; children: (data: T) => ReactNode }

/** Draws a query's data, or that it is loading or has failed. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (query.isError) {
    return (
      <Banner tone="danger" title="I couldn't open this" detail="Nothing has been lost.">
        <Button variant="outline" label="Try again" onPress={() => query.refetch()} />
      </Banner>
    )
  }
  return query.data === undefined ? <Waiting /> : children(query.data)
}

export function Waiting({ label = 'One moment' }: { label?: string }): ReactNode {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator
        aria-label={label}
        animating={!useStill()}
        hidesWhenStopped={false}
        size="large"
        color={useColors().primary}
      />
      <Text color="muted-foreground" className="text-center">
        {label}
      </Text>
    </View>
  )
}
