import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Loaded } from '@/components/ui/loaded'
import { goBack, Screen } from '@/components/ui/screen'
import { deleteCoordinator } from '@/db/coordinators'
import type { Coordinator } from '@/db/schema/alerts'
import { saveCoordinator } from '@/lib/care/alerts/coordinators'
import { useCoordinators } from '@/lib/hooks/use-coordinators'
import { useCare } from '@/lib/hooks/use-services'
import { MAX_COORDINATORS } from '@clementine/contract/coordinators'
import { router } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { CoordinatorFields, useCoordinatorForm } from './coordinator-fields'

/** Adds a coordinator, or changes the one with this id. */
export function CoordinatorEditor({ id }: { id?: string }): ReactNode {
  const query = useCoordinators()
  if (query.data) return <Editor key={id} id={id} coordinators={query.data} />
  return (
    <Screen title="Coordinator">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  )
}

function Editor({ id, coordinators }: { id?: string; coordinators: Coordinator[] }): ReactNode {
  const care = useCare()
  // As they were on opening, so that saving does not change the screen as it leaves.
  const [all] = useState(coordinators)
  const saved = all.find((coordinator) => coordinator.id === id)
  const form = useCoordinatorForm(all, saved)
  const [removing, setRemoving] = useState(false)
  const done = useRef(false)

  async function finish(write: Promise<void>): Promise<void> {
    await write
    done.current = true
    goBack()
  }

  if (!saved && (id || all.length >= MAX_COORDINATORS)) {
    return (
      <Screen title="Coordinator">
        <EmptyState
          title={id ? 'This coordinator was removed' : 'You have three coordinators'}
          detail={id ? 'They no longer get your alerts.' : 'Remove one to make room for another.'}>
          <Button label="See coordinators" onPress={() => router.replace('/coordinators')} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen
      hideDock
      title={saved ? 'Change coordinator' : 'Add a coordinator'}
      footer={
        <Button
          label="Save coordinator"
          onPress={() =>
            form.handleSubmit((details) => finish(saveCoordinator(care, details, id)))()
          }
        />
      }>
      <CoordinatorFields control={form.control} />
      {saved && (
        <>
          <Button variant="caution" label="Remove coordinator" onPress={() => setRemoving(true)} />
          <Dialog
            open={removing}
            title={`Remove ${saved.name}?`}
            detail={
              all.length === 1
                ? 'I will then have nobody to tell if you fall or ask for help.'
                : 'They will no longer get or see your alerts.'
            }
            onClose={() => setRemoving(false)}
            confirm={{
              label: 'Remove',
              destructive: true,
              onPress: () => finish(deleteCoordinator(care.db, saved.id)),
            }}
          />
        </>
      )}
      <LeaveGuard dirty={form.formState.isDirty} isSaved={() => done.current} />
    </Screen>
  )
}
