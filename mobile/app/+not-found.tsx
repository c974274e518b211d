import { TroubleScreen } from '@/components/shell/trouble-screen'
import { Button } from '@/components/ui/button'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

export default function MissingPage(): ReactNode {
  return (
    <TroubleScreen title="I can't find that page" detail="The link may be old, or mistyped.">
      <Button label="Go to Home" onPress={() => router.replace('/')} />
    </TroubleScreen>
  )
}
