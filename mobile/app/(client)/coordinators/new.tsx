import { CoordinatorEditor } from '@/components/coordinators/coordinator-editor'
import type { ReactNode } from 'react'

export default function NewCoordinatorScreen(): ReactNode {
  return <CoordinatorEditor />
}
