import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { router } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

export function AboutCard(): ReactNode {
  return (
    <Card title="About" icon={Info}>
      <Button variant="outline" label="Version and credits" onPress={() => router.push('/about')} />
    </Card>
  )
}
