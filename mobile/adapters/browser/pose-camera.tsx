import type { PoseCameraProps } from '@/lib/ports/pose'
import { mirror } from '@/lib/rules/pose/mirror'
import type { Sighting } from '@/lib/rules/pose/types'
import { CameraView } from 'expo-camera'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { FrameMessage } from './pose-engine/worker'

export function PoseCamera({
  aspect,
  onSighting,
  onFailure,
  children,
}: PoseCameraProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null)
  useEffect(() => {
    // expo-camera has no frame callback, and its ref leaves out the element.
    const video = frame.current?.querySelector('video')
    return video ? estimatePoses(video, { onSighting, onFailure }) : onFailure()
  }, [onSighting, onFailure])
  return (
    <div ref={frame} aria-hidden style={{ position: 'relative', aspectRatio: aspect }}>
      <CameraView facing="front" style={StyleSheet.absoluteFill} onMountError={onFailure} />
      {children}
    </div>
  )
}

const SHORTEST_FRAME_MS = 45

function estimatePoses(
  video: HTMLVideoElement,
  { onSighting, onFailure }: Pick<PoseCameraProps, 'onSighting' | 'onFailure'>
): () => void {
  const worker = new Worker('/engines/pose/worker.js')
  let timer: ReturnType<typeof setTimeout> | undefined

  // On a timer, since browsers may stop presenting frames that are scrolled out of sight.
  function sendFrameIn(ms: number): void {
    const send = (): void => void sendFrame().catch(onFailure)
    if (ms > 0) timer = setTimeout(send, ms)
    else send()
  }

  async function sendFrame(): Promise<void> {
    if (video.readyState < video.HAVE_CURRENT_DATA) return sendFrameIn(SHORTEST_FRAME_MS)
    if (video.paused) await video.play()
    const message: FrameMessage = { t: performance.now(), frame: new VideoFrame(video) }
    worker.postMessage(message, [message.frame])
  }

  worker.onmessage = ({ data: sighting }: MessageEvent<Sighting>) => {
    sendFrameIn(sighting.t + SHORTEST_FRAME_MS - performance.now())
    onSighting(video.style.transform ? mirror(sighting) : sighting)
  }
  worker.onerror = (event) => {
    event.preventDefault()
    console.error('The pose engine stopped', event.message)
    onFailure()
  }
  sendFrameIn(0)
  return () => {
    clearTimeout(timer)
    worker.terminate()
  }
}
