import { modelName, type ModelName } from '@clementine/contract/assistant'
import { z } from 'zod'

export type ModelSettings = { name: ModelName; url: string; key?: string; id: string }
export type AssistantSettings = z.output<typeof assistantSettings>

const address = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .optional()
const text = z.string().optional()
const NOT_A_COUNT = 'must be a whole number above 0'
const count = z.coerce.number(NOT_A_COUNT).int(NOT_A_COUNT).min(1, NOT_A_COUNT)

/** Reads the environment, from which blank values have been removed. */
export const assistantSettings = z
  .object({
    CLAUDE_URL: address,
    CLAUDE_KEY: text,
    CLAUDE_MODEL: text,
    DEEPSEEK_URL: address,
    DEEPSEEK_KEY: text,
    DEEPSEEK_MODEL: text,
    QWEN_URL: address,
    QWEN_KEY: text,
    QWEN_MODEL: text,
    LLAMA_URL: address,
    LLAMA_KEY: text,
    LLAMA_MODEL: text,
    SEARXNG_URL: address,
    CHAT_DEVICE_DAILY_LIMIT: count.default(300),
    CHAT_SERVER_DAILY_LIMIT: count.default(2000),
  })
  .transform((env, context) => ({
    models: modelName.options.flatMap((name): ModelSettings[] => {
      const family = name.toUpperCase() as Uppercase<ModelName>
      const [url, id, key] = [env[`${family}_URL`], env[`${family}_MODEL`], env[`${family}_KEY`]]
      if (!url && !id && !key) return []
      // A self-hosted model needs no key.
      const needed = { URL: url, MODEL: id, ...(name === 'claude' && { KEY: key }) }
      for (const [part, value] of Object.entries(needed))
        if (!value) context.addIssue({ code: 'custom', path: [`${family}_${part}`] })
      return url && id ? [{ name, url, key, id }] : []
    }),
    searchUrl: env.SEARXNG_URL ?? null,
    dailyLimits: { device: env.CHAT_DEVICE_DAILY_LIMIT, server: env.CHAT_SERVER_DAILY_LIMIT },
  }))
