import type { ReactNode } from 'react'
import type { SliderTrackProps } from './slider-track'

// The browser's own control, because the community slider's web build takes no keyboard.
export function SliderTrack({ label, words, onChange, ...range }: SliderTrackProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={words}
      className="h-14 min-w-0 flex-1 accent-primary"
      onChange={({ target }) => onChange(target.valueAsNumber)}
      {...range}
    />
  )
}
