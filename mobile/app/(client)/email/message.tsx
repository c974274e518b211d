import { OpenMessage } from '@/components/email/open-message'
import { useMailState } from '@/lib/hooks/use-mail'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'

export default function MessageScreen(): ReactNode {
  const { open } = useMailState()
  return open ? <OpenMessage key={open.id} message={open} /> : <Redirect href="/email" />
}
