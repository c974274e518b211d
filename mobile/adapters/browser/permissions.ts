import type { PermissionName, Permissions, PermissionState } from '@/lib/ports/device'

export const permissions: Permissions = {
  check,
  async request(name) {
    if ((await check(name)) === 'unavailable') return 'unavailable'
    if (name === 'notifications') await Notification.requestPermission()
    if (name === 'microphone' || name === 'camera') await askForDevice(name)
    return check(name)
  },
  openSettings: null,
}

const STATES = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'unasked',
  default: 'unasked',
} as const

// Safari and Firefox go on reporting "prompt" after an answer that holds for this visit.
const answered = new Map<PermissionName, PermissionState>()

async function check(name: PermissionName): Promise<PermissionState> {
  // The page brings its own recogniser, which needs nobody's leave.
  if (name === 'speech') return 'granted'
  if (name === 'notifications')
    return 'Notification' in window ? STATES[Notification.permission] : 'unavailable'
  if (!navigator.mediaDevices || answered.get(name) === 'unavailable') return 'unavailable'
  const state = STATES[(await navigator.permissions.query({ name })).state]
  return state === 'unasked' ? (answered.get(name) ?? state) : state
}

async function askForDevice(name: 'microphone' | 'camera'): Promise<void> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: name === 'microphone',
      video: name === 'camera',
    })
    stream.getTracks().forEach((track) => track.stop())
    answered.set(name, 'granted')
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError')
      answered.set(name, 'unavailable')
  }
}
