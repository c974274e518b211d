export type AssistantAdapters = object
