import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** The installed browser: CHROMIUM_PATH, or the first one on PATH. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter)
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name))
  )
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.')
  return found
}

/** Launch options with a made-up microphone and camera. */
export function chromiumOptions(...args: string[]): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic', ...args],
  }
}
