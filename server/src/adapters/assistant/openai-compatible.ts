import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import type { ModelSettings } from '../../assistant/settings'
import type { ChatModel } from '../../assistant/types'
import { fromSdkModel } from './sdk-model'

export function createOpenAiCompatibleModel({ name, url, key, id }: ModelSettings): ChatModel {
  // Thinking can use up the whole reply. The SDK sends each family only the options under its name.
  return fromSdkModel(createOpenAICompatible({ name, baseURL: url, apiKey: key })(id), {
    deepseek: { thinking: { type: 'disabled' } },
    qwen: { enable_thinking: false },
  })
}
