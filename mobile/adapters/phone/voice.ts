import type { VoiceAdapters } from '@/lib/ports/voice'
import { recogniser } from './recogniser'
import { speaker } from './speaker'

export const voiceAdapters: VoiceAdapters = { speaker, recogniser }
