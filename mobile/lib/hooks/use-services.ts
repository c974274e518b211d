import type { Care } from '@/lib/care/context'
import type { Conversation } from '@/lib/conversation/types'
import type { Services } from '@/lib/runtime'
import { createContext, type Context } from 'react'
import { useProvided } from './use-runtime'

export const ServicesContext: Context<Services | null> = createContext<Services | null>(null)

export function useCare(): Care {
  return useProvided(ServicesContext).care
}

export function useConversation(): Conversation {
  return useProvided(ServicesContext).conversation
}
