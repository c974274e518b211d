export type VoiceAdapters = object
