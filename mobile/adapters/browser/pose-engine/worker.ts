import { createTracker } from '@/lib/rules/pose/tracker'
import type { Picture } from '@/lib/rules/pose/types'
import { loadEstimator } from './estimator'

export type FrameMessage = { t: number; bitmap: ImageBitmap }

const tracker = createTracker()
const canvas = new OffscreenCanvas(1, 1)
const context = canvas.getContext('2d', { willReadFrequently: true })!
const loading = loadEstimator('.', (address) => address)

self.onmessage = ({ data }: MessageEvent<FrameMessage>) =>
  loading
    .then((estimate) => estimate(tracker, toPicture(data)))
    // A rejection alone would never reach the page.
    .then((sighting) => self.postMessage(sighting), reportError)

function toPicture({ t, bitmap }: FrameMessage): Picture {
  const { width, height } = bitmap
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
  context.drawImage(bitmap, 0, 0)
  bitmap.close()
  const pixels = context.getImageData(0, 0, width, height).data
  return { t, pixels, order: 'rgba', width, height, bytesPerRow: width * 4 }
}
