import { SwitchRow } from '@/components/ui/switch-row'
import { useSetting, useUpdateSettings } from '@/lib/hooks/use-runtime'
import { SCREEN_READER_VOICE } from '@/lib/ports/voice'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

/** Only in a browser. A phone knows when its screen reader is on. */
export function ScreenReaderSwitch(): ReactNode {
  const voice = useSetting('voice')
  const update = useUpdateSettings()
  if (Platform.OS !== 'web') return null
  return (
    <SwitchRow
      label="I use a screen reader"
      hint="When on, I stay silent and your screen reader says my words, so that we never talk at once."
      value={voice === SCREEN_READER_VOICE}
      onChange={(on) => update({ voice: on ? SCREEN_READER_VOICE : null })}
    />
  )
}
