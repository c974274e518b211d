import type { AssistantApi } from '@/lib/ports/assistant'
import type { Transport } from '@/lib/ports/transport'

export function createAssistantApi(_transport: Transport): AssistantApi {
  return {}
}
