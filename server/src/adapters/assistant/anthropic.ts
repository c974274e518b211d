import { createAnthropic } from '@ai-sdk/anthropic'
import type { ModelSettings } from '../../assistant/settings'
import type { ChatModel } from '../../assistant/types'
import { fromSdkModel } from './sdk-model'

export function createAnthropicModel({ url, key, id }: ModelSettings): ChatModel {
  // For a model that must think, the SDK turns this into the least thinking that it allows.
  return fromSdkModel(createAnthropic({ baseURL: url, apiKey: key })(id), {
    anthropic: { thinking: { type: 'disabled' } },
  })
}
