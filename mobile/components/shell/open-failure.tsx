import { Button } from '@/components/ui/button'
import { NewerDatabaseError } from '@/db/connection'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { DatabaseUnavailableError } from '@/lib/ports/device'
import type { ReactNode } from 'react'
import { TroubleScreen } from './trouble-screen'

export function OpenFailure({
  failure,
  onRetry,
}: {
  failure: unknown
  onRetry(): unknown
}): ReactNode {
  const runtime = useRuntime()
  const reason = reasonOf(failure)
  return (
    <TroubleScreen {...WORDS[reason]}>
      <Button label="Try again" onPress={onRetry} />
      {reason === 'key-missing' && (
        <Button
          variant="caution"
          label="Remove them and start again"
          onPress={() => runtime.restartAround(runtime.adapters.database.destroy)}
        />
      )}
    </TroubleScreen>
  )
}

const WORDS = {
  'open-elsewhere': {
    title: 'Clementine is open in another tab',
    detail: 'Use that tab, or close it and try again here.',
  },
  'key-missing': {
    title: 'These records belong to another phone',
    detail:
      'They are locked to the phone that made them. Start again, then restore an export from that phone.',
  },
  newer: {
    title: 'Clementine needs updating',
    detail:
      'Your records were saved by a newer version. They are safe, and will open once you update.',
  },
  unknown: {
    title: "I couldn't open your records",
    detail: 'Nothing has been deleted. Check that this device has free space, then try again.',
  },
}

function reasonOf(failure: unknown): keyof typeof WORDS {
  if (failure instanceof DatabaseUnavailableError) return failure.reason
  return failure instanceof NewerDatabaseError ? 'newer' : 'unknown'
}
