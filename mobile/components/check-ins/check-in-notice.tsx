import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useCheckIns } from '@/lib/hooks/use-check-ins'
import { useNow } from '@/lib/hooks/use-now'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { toLocal } from '@/lib/rules/local-time'
import { router } from 'expo-router'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import type { ReactNode } from 'react'

export function CheckInNotice(): ReactNode {
  const { date, time } = toLocal(useNow(), useCare().region().zone)
  const { checkinTime } = useProfile()
  const { data: recent } = useCheckIns(date)
  if (!recent || time < checkinTime || recent.some((checkIn) => checkIn.date === date)) return null
  return (
    <Banner
      icon={HeartPulse}
      title="How are you today?"
      detail="Your check-in is two short questions.">
      <Button label="Check in now" onPress={() => router.navigate('/check-in')} />
    </Banner>
  )
}
