import { FactList } from '@/components/memory/fact-list'
import { History } from '@/components/memory/history'
import { ChoiceField } from '@/components/ui/choice-field'
import { Screen } from '@/components/ui/screen'
import { useState, type ReactNode } from 'react'

export default function MemoryScreen(): ReactNode {
  const [part, setPart] = useState<Part>('facts')
  return (
    <Screen title="Memory" subtitle="What you've told me. It is stored only on this device.">
      <ChoiceField<Part> compact label="Show" choices={PARTS} value={part} onChange={setPart} />
      {part === 'facts' ? <FactList /> : <History />}
    </Screen>
  )
}

type Part = (typeof PARTS)[number]['value']

const PARTS = [
  { value: 'facts', label: 'Memories' },
  { value: 'history', label: 'Conversation' },
] as const
