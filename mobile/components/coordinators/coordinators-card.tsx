import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Loaded } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { useCoordinators } from '@/lib/hooks/use-coordinators'
import { formatList } from '@/lib/rules/format'
import { router } from 'expo-router'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'

export function CoordinatorsCard(): ReactNode {
  return (
    <Card title="Coordinators" icon={Users}>
      <Loaded query={useCoordinators()}>
        {(all) =>
          all.length > 0 ? (
            <>
              <Text>If something is wrong, I tell {formatList(all.map(({ name }) => name))}.</Text>
              <Button
                variant="outline"
                label="Manage coordinators"
                onPress={() => router.navigate('/coordinators')}
              />
            </>
          ) : (
            <>
              <Text>I have nobody to tell if you need help.</Text>
              <Button
                label="Add a coordinator"
                onPress={() => router.navigate('/coordinators/new')}
              />
            </>
          )
        }
      </Loaded>
    </Card>
  )
}
