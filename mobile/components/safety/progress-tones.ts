import type { Tone } from '@/components/ui/tones'
import type { Progress } from '@/lib/rules/alerts/incident'

export const PROGRESS_TONES: Record<Progress, Tone> = {
  counting: 'info',
  sending: 'info',
  unsent: 'danger',
  failed: 'danger',
  nobody: 'danger',
  sent: 'info',
  seen: 'success',
  cancelling: 'neutral',
  'may-go': 'warning',
  'all-clear-unsent': 'warning',
  cancelled: 'neutral',
  cleared: 'neutral',
}
