import { EncryptJWT, jwtDecrypt } from 'jose'
import { deriveKey } from '../secrets'
import type { Services } from '../services'
import { addMs } from '../time'

export type Seal<T> = {
  close(value: T): Promise<string>
  /** Null when it was altered, has expired or was sealed for another purpose. */
  open(sealed: string): Promise<T | null>
}

/** Encrypts what has to travel, so that any process can read it back and none has to keep it. */
export function createSeal<T>(
  { config, clock }: Services,
  purpose: string,
  lifetimeMs?: number
): Seal<T> {
  const key = deriveKey(config.secret, `mail ${purpose}`)
  return {
    close(value) {
      const sealed = new EncryptJWT({ value }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      if (lifetimeMs) sealed.setExpirationTime(addMs(clock.now(), lifetimeMs))
      return sealed.encrypt(key)
    },
    open: (sealed) =>
      jwtDecrypt<{ value: T }>(sealed, key, {
        currentDate: clock.now(),
        keyManagementAlgorithms: ['dir'],
      }).then(
        ({ payload }) => payload.value,
        () => null
      ),
  }
}
