import { MINUTE } from '@/lib/rules/local-time'
import { useEffect, useState } from 'react'
import { useRuntime } from './use-runtime'

/** The time, renewed on each whole `stepMs` and when the app comes to the front. */
export function useNow(stepMs: number = MINUTE): Date {
  const { device } = useRuntime().adapters
  const [now, setNow] = useState(device.now)
  useEffect(() => {
    const renew = (): void => setNow(device.now())
    const timer = setTimeout(renew, stepMs - (device.now().getTime() % stepMs))
    const unsubscribe = device.onForeground(renew)
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [device, now, stepMs])
  return now
}
