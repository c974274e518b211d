import type { ModelName } from '@clementine/contract/assistant'

export const MODEL_LABELS: Record<string, string> = {
  claude: 'Claude',
  deepseek: 'DeepSeek',
  qwen: 'Qwen',
  llama: 'Llama',
} satisfies Record<ModelName, string>
