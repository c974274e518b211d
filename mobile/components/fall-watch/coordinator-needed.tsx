import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

export function CoordinatorNeeded({ hasAny }: { hasAny: boolean }): ReactNode {
  const { detail, action, path } = hasAny ? CHOOSE : ADD
  return (
    <Banner tone="warning" title="Who should I tell if you fall?" detail={detail}>
      <Button label={action} onPress={() => router.push(path)} />
    </Banner>
  )
}

const ADD = {
  detail: "I can't start watching until there is someone to alert.",
  action: 'Add a coordinator',
  path: '/coordinators/new',
}

const CHOOSE = {
  detail: "None of your coordinators gets fall alerts, so I can't start watching.",
  action: 'Choose a coordinator',
  path: '/coordinators',
}
