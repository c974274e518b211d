import type { Page } from '@playwright/test'

export type Scene = 'room' | 'person' | 'dark' | 'covered' | 'frozen'

/** Gives the page a camera that shows a drawn room, and a figure that the real models accept. */
export async function installCamera(page: Page) {
  await page.context().grantPermissions(['camera'])
  await page.addInitScript(`{
    const camera = (window.testCamera = { scene: 'room', tracks: [], opening: null })
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 360 })
    const pen = canvas.getContext('2d')
    const box = (colour, ...place) => {
      pen.fillStyle = colour
      pen.fillRect(...place)
    }
    const stroke = (strokeStyle, lineWidth, path) => {
      Object.assign(pen, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' })
      pen.stroke(new Path2D(path))
    }
    const drawPerson = () => {
      stroke('#27324d', 23, 'M228 195L222 260L220 322M252 195L258 260L260 322')
      stroke('#1a1410', 13, 'M220 332L208 336M260 332L272 336')
      stroke('#c9926b', 12, 'M199 148L191 192M281 148L289 192M240 70V95')
      stroke('#9c2f2f', 17, 'M199 146L211 103H269L281 146')
      box('#9c2f2f', 215, 95, 50, 98)
      stroke('#2b1c12', 37, 'M240 55V58')
      stroke('#d6a07a', 31, 'M240 62V71')
      stroke('#f4f0ea', 4, 'M231 63H236M244 63H249')
      stroke('#2b1c12', 3.5, 'M233.5 63h0.1M246.5 63h0.1')
      stroke('#4a2f1e', 1.5, 'M230 58.5H237M243 58.5H250M238 71.5H242')
      stroke('#94453c', 2.5, 'M235 77Q240 80 245 77')
    }
    let frame = 0
    setInterval(() => {
      if (camera.scene === 'frozen') return
      box(frame++ % 2 ? '#d8d0c0' : '#d7cfbf', 0, 0, 480, 360)
      box('#8a6a48', 0, 290, 480, 70)
      box('#5c4630', 30, 60, 80, 230)
      if (camera.scene === 'person') drawPerson()
      if (camera.scene === 'dark') box('#050505', 0, 0, 480, 360)
      if (camera.scene === 'covered') box('#a03018', 0, 0, 480, 360)
    }, 100)
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      if (!video) throw new DOMException('There is no microphone', 'NotFoundError')
      const stream = canvas.captureStream()
      camera.tracks.push(...stream.getTracks())
      await camera.opening?.promise
      return stream
    }
  }`)
  return {
    show: (scene: Scene) => page.evaluate(`testCamera.scene = '${scene}'`),
    isOn: () => page.evaluate(`testCamera.tracks.some((track) => track.readyState === 'live')`),
    delayOpening: () => page.evaluate('void (testCamera.opening = Promise.withResolvers())'),
    finishOpening: () => page.evaluate('testCamera.opening.resolve()'),
  }
}
