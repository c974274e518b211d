import type { ColorName } from '@/lib/hooks/use-colors'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger'

export const tones: Record<Tone, { color: ColorName; border: string; icon: LucideIcon }> = {
  neutral: { color: 'muted-foreground', border: 'border-input', icon: Info },
  info: { color: 'primary', border: 'border-primary', icon: Info },
  success: { color: 'success', border: 'border-success', icon: Check },
  warning: { color: 'warning', border: 'border-warning', icon: TriangleAlert },
  danger: { color: 'destructive', border: 'border-destructive', icon: CircleAlert },
}
