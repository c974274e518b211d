import { createTracker } from '@/lib/rules/pose/tracker'
import type { Picture } from '@/lib/rules/pose/types'
import { loadEstimator } from './estimator'

export type FrameMessage = { t: number; frame: VideoFrame }

const tracker = createTracker()
const loading = loadEstimator('.', (address) => address)
let pixels = new Uint8Array(0)

self.onmessage = ({ data }: MessageEvent<FrameMessage>) =>
  Promise.all([loading, toPicture(data).finally(() => data.frame.close())])
    .then(([estimate, picture]) => estimate(tracker, picture))
    // A rejection alone would never reach the page.
    .then((sighting) => self.postMessage(sighting), reportError)

// Not through a canvas: Chromium caches each frame drawn on one, by the hundred megabytes.
async function toPicture({ t, frame }: FrameMessage): Promise<Picture> {
  const { width, height } = frame.visibleRect!
  if (pixels.length !== width * height * 4) pixels = new Uint8Array(width * height * 4)
  const [{ stride }] = await frame.copyTo(pixels, { format: 'RGBA' })
  const upright = width >= height === frame.displayWidth >= frame.displayHeight
  if (stride !== width * 4 || !upright) throw new Error('This browser gives no upright RGBA frames')
  return { t, pixels, order: 'rgba', width, height, bytesPerRow: stride }
}
