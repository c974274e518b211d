import { Button } from '@/components/ui/button'
import type { Adapters } from '@/lib/ports'
import type { PoseCameraProps } from '@/lib/ports/pose'
import type { Sighting } from '@/lib/rules/pose/types'
import { act, FALLEN, STANDING } from '@/test/helpers/figure'
import { useEffect, useMemo, type ReactNode } from 'react'

/** Adds "Simulate a fall", which shows the real detector a falling figure in place of the room. */
export function withSimulatedFalls(adapters: Adapters): Adapters {
  const RealCamera = adapters.PoseCamera

  function PoseCamera({ onSighting, ...props }: PoseCameraProps): ReactNode {
    const source = useMemo(() => createSource(onSighting), [onSighting])
    useEffect(() => source.stop, [source])
    return (
      <>
        <RealCamera {...props} onSighting={source.pass} />
        <Button variant="ghost" size="small" label="Simulate a fall" onPress={source.fall} />
      </>
    )
  }

  return { ...adapters, PoseCamera }
}

type Source = { pass: (sighting: Sighting) => void; fall: () => void; stop: () => void }

const FPS = 15

function createSource(onSighting: PoseCameraProps['onSighting']): Source {
  let last = { t: 0, aspect: 4 / 3 }
  let timer: ReturnType<typeof setInterval> | undefined

  function show(sighting: Sighting): void {
    last = sighting
    onSighting(sighting)
  }

  function stop(): void {
    clearInterval(timer)
    timer = undefined
  }

  function fall(): void {
    if (timer !== undefined) return
    const { t, aspect } = last
    const frames = act(
      STANDING,
      [
        [0.6, STANDING],
        [0.7, FALLEN],
        [5.5, FALLEN],
      ],
      { fps: FPS, aspect }
    )
    const startedAt = performance.now()
    timer = setInterval(() => {
      const due = frames.filter((frame) => frame.t <= performance.now() - startedAt)
      for (const frame of frames.splice(0, due.length))
        show({ ...frame, t: t + frame.t, view: 'clear' })
      if (frames.length === 0) stop()
    }, 1000 / FPS)
  }

  return { pass: (sighting) => timer === undefined && show(sighting), fall, stop }
}
