import { PermissionList } from '@/components/permissions/permission-list'
import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function PermissionsScreen(): ReactNode {
  return (
    <Screen title="Permissions" subtitle="What this device lets me use.">
      <PermissionList />
    </Screen>
  )
}
