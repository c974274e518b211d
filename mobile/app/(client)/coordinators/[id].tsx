import { CoordinatorEditor } from '@/components/coordinators/coordinator-editor'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function CoordinatorScreen(): ReactNode {
  return <CoordinatorEditor id={useLocalSearchParams<{ id: string }>().id} />
}
