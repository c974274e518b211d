export type Emitter = { emit(event: string, payload?: unknown): void }
type Request = { identifier: string; content: object; trigger: { channelId?: string } }

/** What the stand-ins for the native modules hold, for a test to read and change. */
export const phone = {
  granted: new Set<string>(),
  keychain: new Map<string, string>(),
  channels: new Set<string>(),
  notifications: new Map<string, Request>(),
  calendar: new Map<string, object>(),
  tasks: new Set<string>(),
  spoken: [] as string[],
  players: [] as { loop: boolean; playing: boolean }[],
  microphone: null as Emitter | null,
  shared: null as string | null,
  picked: null as string | null,
}

export function permission(name: string) {
  const get = async () => ({ granted: phone.granted.has(name), canAskAgain: true })
  return { get, request: () => (phone.granted.add(name), get()) }
}
