import { Card } from '@/components/ui/card'
import { ChoiceField } from '@/components/ui/choice-field'
import { useSetting, useUpdateSettings } from '@/lib/hooks/use-runtime'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import type { ReactNode } from 'react'

export function AppearanceCard(): ReactNode {
  const update = useUpdateSettings()
  return (
    <Card title="Appearance" icon={SunMoon}>
      <ChoiceField
        compact
        label="Text size"
        choices={SIZES}
        value={useSetting('textScale')}
        onChange={(textScale) => update({ textScale })}
      />
      <ChoiceField
        compact
        label="Colours"
        choices={SCHEMES}
        value={useSetting('appearance')}
        onChange={(appearance) => update({ appearance })}
      />
    </Card>
  )
}

const SIZES = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }))

const SCHEMES = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const
