import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'

export function PrivacyCard(): ReactNode {
  return (
    <Card
      title="Privacy"
      icon={Lock}
      description="Your voice never leaves this device. For chat and search, only text is sent to the AI model or the search.">
      <Button
        variant="outline"
        label="What leaves this device"
        onPress={() => router.push('/privacy')}
      />
      <Button variant="outline" label="What was sent" onPress={() => router.push('/sent')} />
    </Card>
  )
}
