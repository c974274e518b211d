import {
  APICallError,
  extractReasoningMiddleware,
  streamText,
  wrapLanguageModel,
  type JSONValue,
} from 'ai'
import { ProviderError, type ChatModel } from '../../assistant/types'

export function fromSdkModel(
  model: Parameters<typeof wrapLanguageModel>[0]['model'],
  providerOptions: Record<string, Record<string, JSONValue>>
): ChatModel {
  const withoutThoughts = wrapLanguageModel({
    model,
    middleware: ['think', 'thinking'].map((tagName) => extractReasoningMiddleware({ tagName })),
  })
  return {
    async *stream({ system, messages }, signal) {
      const { fullStream } = streamText({
        model: withoutThoughts,
        system,
        messages,
        providerOptions,
        maxOutputTokens: 1024,
        maxRetries: 0,
        abortSignal: signal,
        // The default prints the error, with the whole prompt in it.
        onError() {},
      })
      for await (const part of fullStream) {
        if (part.type === 'text-delta') yield part.text
        if (part.type === 'error') throw asProviderError(part.error)
        if (part.type === 'finish' && part.finishReason === 'stop') return
        if (part.type === 'finish' && part.finishReason === 'content-filter')
          throw new ProviderError('refused')
      }
      throw new ProviderError('cut_short')
    },
  }
}

function asProviderError(error: unknown): ProviderError {
  const status = APICallError.isInstance(error) && error.statusCode
  return new ProviderError(status ? `http_${status}` : 'broken', error)
}
