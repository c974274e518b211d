import { RuntimeContext } from '@/lib/hooks/use-runtime'
import type { Adapters } from '@/lib/ports'
import { createRuntime } from '@/lib/runtime'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import './global.css'

export function start(adapters: Adapters): void {
  const runtime = createRuntime(adapters)
  // A background launch mounts no views, so its task is defined before anything renders.
  adapters.background?.define(runtime.catchUp)

  registerRootComponent(function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={require.context('./app')} />
      </RuntimeContext>
    )
  })
}
