import { useRuntime } from '@/lib/hooks/use-runtime'
import { useSegments } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

/** Opens the client's records while the fonts are still loading. */
export function OpenEarly(): ReactNode {
  const runtime = useRuntime()
  const needed = useSegments()[0] === '(client)'
  useEffect(() => {
    if (needed) void runtime.open()
  }, [needed, runtime])
  return null
}
