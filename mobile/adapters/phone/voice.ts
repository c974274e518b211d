import type { VoiceAdapters } from '@/lib/ports/voice'

export const voiceAdapters: VoiceAdapters = {}
