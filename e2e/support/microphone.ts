import { expect, type Page } from '@playwright/test'
import { readFileSync } from 'node:fs'
import wavefile from 'wavefile'

// Each clip was made with `flite -voice rms -t "…"`.
const clipFile = (name: string) => readFileSync(new URL(`../clips/${name}.wav`, import.meta.url))
const RATE = 16_000

/** A WAV for Chromium's own microphone. Names are clips, and numbers are seconds of silence. */
export function recording(...parts: (string | number)[]) {
  const samples = parts.flatMap((part) => [
    ...(typeof part === 'number'
      ? new Float64Array(part * RATE)
      : new wavefile.WaveFile(clipFile(part)).getSamples()),
  ])
  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, RATE, '16', samples)
  return wav.toBuffer()
}

/** Plays clips on demand where the microphone joins the page's audio. All after that is real. */
export async function installMouth(page: Page) {
  await page.context().grantPermissions(['microphone'])
  await page.addInitScript(`
    AudioContext.prototype.createMediaStreamSource = function () {
      const roomTone = new ConstantSourceNode(this, { offset: 0 })
      roomTone.start()
      return (window.mouth = roomTone.connect(new GainNode(this)))
    }`)
  return async (clip: string) => {
    await expect.poll(() => page.evaluate('window.mouth?.context.state'), SLOW).toBe('running')
    await page.evaluate(`(async ({ context } = mouth) => {
      const bytes = Uint8Array.from(atob('${clipFile(clip).toString('base64')}'), (byte) => byte.charCodeAt(0))
      const source = new AudioBufferSourceNode(context, { buffer: await context.decodeAudioData(bytes.buffer) })
      source.connect(mouth)
      source.start(context.currentTime + 0.6)
      await new Promise((resolve) => (source.onended = resolve))
    })()`)
  }
}

/** For loading the models on a busy machine. */
export const SLOW = { timeout: 90_000 }
