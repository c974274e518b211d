import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { endLink } from '@/lib/caregiver/requests'
import { useCaregiverSession } from '@/lib/hooks/use-caregiver'
import type { LinkedClient } from '@clementine/contract/caregiver'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Trouble } from './fetched'

export function EndLink({ client }: { client: LinkedClient }): ReactNode {
  const session = useCaregiverSession()
  const queries = useQueryClient()
  const [asking, setAsking] = useState(false)
  const end = useMutation({
    mutationFn: () => endLink(session, client.id),
    onSuccess() {
      router.dismissTo('/caregiver')
      return queries.invalidateQueries({ queryKey: ['overview'] })
    },
  })
  return (
    <>
      <Trouble title="The link has not ended" error={end.error} />
      <Button
        variant="caution"
        label={`End my link with ${client.name}`}
        disabled={end.isPending}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        title={`End your link with ${client.name}?`}
        detail={`Their alerts and check-ins will no longer show here or come by push, and only ${client.name} can link you again. Texts go on until they remove you as a coordinator.`}
        confirm={{ label: 'End the link', destructive: true, onPress: () => end.mutate() }}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
