import type { AssistantSettings } from '../../assistant/settings'
import type { AssistantAdapters } from '../../assistant/types'
import { createAnthropicModel } from './anthropic'
import { createOpenAiCompatibleModel } from './openai-compatible'
import { createSearxng } from './searxng'

export function createAssistantAdapters({
  models,
  searchUrl,
}: AssistantSettings): AssistantAdapters {
  return {
    models: Object.fromEntries(
      models.map((model) => [
        model.name,
        model.name === 'claude' ? createAnthropicModel(model) : createOpenAiCompatibleModel(model),
      ])
    ),
    search: searchUrl ? createSearxng(searchUrl) : null,
  }
}
