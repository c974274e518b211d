import { writeFileSync } from 'node:fs'
import wavefile from 'wavefile'

type Sound = {
  notes: number[]
  gap: number
  length: number
  decay: number
  gain: number
  overtones: number[]
}

const RATE = 22_050
const BELL = [1, 0.25, 0.08]

const sounds: Record<string, Sound> = {
  listen: { notes: [523, 784], gap: 0.08, length: 0.14, decay: 18, gain: 0.5, overtones: BELL },
  stop: { notes: [784, 523], gap: 0.08, length: 0.14, decay: 18, gain: 0.4, overtones: BELL },
  chime: { notes: [523, 659, 784], gap: 0.22, length: 0.9, decay: 5, gain: 0.9, overtones: BELL },
  // Low and nearly square, because high tones are the first that older ears lose.
  // It ends in a rest, in which "stop the alarm" can be heard.
  alarm: {
    notes: Array.from({ length: 24 }, (_, at) => (at >= 16 ? 0 : at % 2 ? 693 : 520)),
    gap: 0.5,
    length: 0.42,
    decay: 0,
    gain: 1,
    overtones: [1, 0, 0.33, 0, 0.2, 0, 0.14],
  },
}

for (const [name, sound] of Object.entries(sounds)) {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, RATE, '16', render(sound))
  writeFileSync(`mobile/assets/sounds/${name}.wav`, wav.toBuffer())
}

function render({ notes, gap, length, decay, gain, overtones }: Sound): Int16Array {
  const mix = new Float64Array(
    Math.ceil((gap * (notes.length - 1) + Math.max(gap, length)) * RATE) + 1
  )
  notes.forEach((pitch, note) => {
    for (let at = 0; at < length * RATE; at++) {
      const t = at / RATE
      const envelope = Math.min(1, t / 0.008, (length - t) / 0.02) * Math.exp(-decay * t)
      const wave = overtones.reduce(
        (sum, level, k) => sum + level * Math.sin(2 * Math.PI * pitch * (k + 1) * t),
        0
      )
      mix[Math.floor(note * gap * RATE) + at] += envelope * wave
    }
  })
  const peak = mix.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
  return Int16Array.from(mix, (sample) => (sample / peak) * gain * 32_000)
}
