import type { PermissionState } from '@/lib/ports/device'

export type SystemPermission = {
  check(): Promise<PermissionState>
  request(): Promise<PermissionState>
}

export function systemPermission(
  check: () => Promise<Answer>,
  request: () => Promise<Answer>
): SystemPermission {
  return { check: () => check().then(stateOf), request: () => request().then(stateOf) }
}

type Answer = { granted: boolean; canAskAgain: boolean }

function stateOf({ granted, canAskAgain }: Answer): PermissionState {
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'blocked'
}
