import type { OnProgress } from '@/db/archive'
import { useState } from 'react'

type Track = <T>(work: (onProgress: OnProgress) => Promise<T>) => Promise<T>

/** The percentage is null when no work is being tracked. */
export function useProgress(): [percent: number | null, track: Track] {
  const [percent, setPercent] = useState<number | null>(null)
  const track: Track = (work) => {
    setPercent(0)
    return work((done) => setPercent(5 * Math.floor(done * 20))).finally(() => setPercent(null))
  }
  return [percent, track]
}
