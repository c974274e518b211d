export type AssistantApi = object
