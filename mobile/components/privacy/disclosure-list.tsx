import { Card } from '@/components/ui/card'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { disclosures } from '@/lib/rules/disclosure'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'

export function DisclosureList(): ReactNode {
  return (
    <>
      <Card title="Never leaves" icon={Lock}>
        <Text>
          Your voice, and anything the camera sees. Speech is turned into words on this device.
        </Text>
      </Card>
      <ListGroup title="All that can leave">
        {Object.values(disclosures).map(({ title, what, to, when, kept }) => (
          <ListRow key={title} title={title}>
            <Text>{what}</Text>
            <Text variant="small" color="muted-foreground">
              {when}. It goes to {to}. {kept}.
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </>
  )
}
