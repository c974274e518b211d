import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { router } from 'expo-router'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'

export function ProtectionCard(): ReactNode {
  return (
    <Card
      title="Protection"
      icon={ShieldCheck}
      description="I check each day that I can hear you, remind you and send an alert.">
      <Button
        variant="outline"
        label="Check my protection"
        onPress={() => router.push('/protection')}
      />
      <Button variant="outline" label="Permissions" onPress={() => router.push('/permissions')} />
    </Card>
  )
}
