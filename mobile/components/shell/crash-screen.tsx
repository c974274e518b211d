import { Button } from '@/components/ui/button'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { TroubleScreen } from './trouble-screen'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <TroubleScreen
      title="Something went wrong"
      detail="Your records are safe. If you need help now, please use your phone to call someone.">
      <Button label="Try again" onPress={retry} />
    </TroubleScreen>
  )
}
