import { Chip } from '@/components/ui/chip'
import { ListGroup, ListRow } from '@/components/ui/list'
import type { Overview } from '@/lib/caregiver/requests'
import { formatCount } from '@/lib/rules/format'
import { router } from 'expo-router'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { kinds } from './kinds'

export function ClientList({ clients, open }: Overview): ReactNode {
  if (clients.length === 0) return null
  return (
    <ListGroup title="People you look after">
      {clients.map(({ id, name }) => {
        const own = open.filter(({ clientId }) => clientId === id)
        return (
          <ListRow
            key={id}
            icon={UserRound}
            title={name}
            detail="Check-ins and past alerts"
            onPress={() => router.push(`/caregiver/${id}`)}>
            {own.length > 0 && (
              <Chip {...kinds[own[0].kind]} label={formatCount(own.length, 'open alert')} />
            )}
          </ListRow>
        )
      })}
    </ListGroup>
  )
}
