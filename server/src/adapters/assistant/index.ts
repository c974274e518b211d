import type { AssistantSettings } from '../../assistant/settings'
import type { AssistantAdapters } from '../../assistant/types'

export function createAssistantAdapters(_settings: AssistantSettings): AssistantAdapters {
  return {}
}
