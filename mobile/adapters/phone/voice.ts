import type { VoiceAdapters } from '@/lib/ports/voice'
import { speaker } from './speaker'

export const voiceAdapters: VoiceAdapters = {
  speaker,
  recogniser: {
    prepare: async () => 'unsupported',
    open() {
      throw new Error('There is no recogniser')
    },
    downloadModel: null,
  },
}
