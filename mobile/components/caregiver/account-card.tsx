import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { settlePush, type PushState } from '@/lib/caregiver/push'
import { useCaregiverSession, useOpenAppAs } from '@/lib/hooks/use-caregiver'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { Fetched, Trouble } from './fetched'

export function AccountCard(): ReactNode {
  const session = useCaregiverSession()
  const { adapters } = useRuntime()
  const openAppAs = useOpenAppAs()
  const queries = useQueryClient()
  const query = useQuery({ queryKey, queryFn: () => settlePush(session, adapters) })
  const change = useMutation({
    mutationFn: (wish: boolean) => settlePush(session, adapters, wish),
    async onSuccess(account) {
      // Coming back from the permission dialog starts a read, which would answer with the old state.
      await queries.cancelQueries({ queryKey })
      queries.setQueryData(queryKey, account)
    },
  })
  const { openSettings } = adapters.permissions

  return (
    <Card
      title="This device"
      icon={Smartphone}
      description={query.data && `Signed in as ${query.data.email}`}>
      <Fetched query={query} failed="Push could not be checked">
        {({ push }) => (
          <>
            <SwitchRow
              label="Push alerts"
              hint={
                push === 'unavailable'
                  ? UNAVAILABLE
                  : 'Alerts come to this device as well as by text.'
              }
              value={push === 'on'}
              disabled={push === 'unavailable' || change.isPending}
              onChange={(wish) => change.mutate(wish)}
            />
            {PROBLEMS[push] && (
              <Banner tone="warning" title="Push is not working" detail={PROBLEMS[push]}>
                {push === 'blocked' && openSettings && (
                  <Button variant="outline" label="Open settings" onPress={openSettings} />
                )}
              </Banner>
            )}
          </>
        )}
      </Fetched>
      <Trouble title="Push was not changed" error={change.error} />
      <Button
        variant="outline"
        label="Sign out"
        onPress={() => openAppAs('client').then(session.signOut)}
      />
    </Card>
  )
}

const queryKey = ['account']

const UNAVAILABLE = 'Not available in this browser. Alerts still come by text.'

const PROBLEMS: Partial<Record<PushState, string>> = {
  blocked:
    'Allow notifications for Clementine in the settings of this phone or browser, then turn push on.',
  failed: 'This device could not register for it. Please try again. Alerts still come by text.',
}
