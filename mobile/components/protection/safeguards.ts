import type { Safeguard } from '@/lib/care/protection'
import type { LucideIcon } from 'lucide-react-native'
import BatteryMedium from 'lucide-react-native/icons/battery-medium'
import Bell from 'lucide-react-native/icons/bell'
import Mic from 'lucide-react-native/icons/mic'
import Users from 'lucide-react-native/icons/users'
import Volume2 from 'lucide-react-native/icons/volume-2'
import Wifi from 'lucide-react-native/icons/wifi'

export const safeguards: Record<Safeguard, { title: string; icon: LucideIcon }> = {
  microphone: { title: 'Microphone', icon: Mic },
  notifications: { title: 'Notifications', icon: Bell },
  sound: { title: 'Sound', icon: Volume2 },
  battery: { title: 'Battery', icon: BatteryMedium },
  coordinator: { title: 'Coordinator', icon: Users },
  server: { title: 'Connection', icon: Wifi },
}
