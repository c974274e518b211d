import type { AssistantAdapters } from '../../../server/src/assistant/types'
import type { StandIn, StandInContext } from './types'

export type AssistantStandIn = StandIn<AssistantAdapters>

export async function createAssistantStandIn(_context: StandInContext): Promise<AssistantStandIn> {
  return { adapter: {} }
}
