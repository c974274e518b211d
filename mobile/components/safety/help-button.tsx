import { Button } from '@/components/ui/button'
import { askForHelp } from '@/lib/care/alerts/help'
import { useCare } from '@/lib/hooks/use-services'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'

export function HelpButton(): ReactNode {
  const care = useCare()
  return (
    <Button
      variant="destructive"
      size="bar"
      icon={LifeBuoy}
      label="Help"
      className="px-4"
      onPress={() => askForHelp(care)}
    />
  )
}
