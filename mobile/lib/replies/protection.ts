import type { Care } from '@/lib/care/context'
import { checkProtection } from '@/lib/care/protection'
import { formatCount } from '@/lib/rules/format'
import type { Reply } from './types'

export async function replyToProtected(care: Care): Promise<Reply> {
  const failures = (await checkProtection(care, 'asked')).filter(({ fix }) => fix)
  if (failures.length === 0) {
    return {
      say: 'I found nothing wrong. I checked the microphone, notifications, sound, battery, your coordinator and the connection.',
    }
  }
  const each = failures.map(({ found, fix }) => `${found} ${fix}`)
  return {
    say: `${formatCount(failures.length, 'thing needs', 'things need')} attention. ${each.join(' ')}`,
  }
}
