import type { MailMessage } from '@clementine/contract/mail'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { perCare, type Care } from '../context'

export type MailState = {
  open: MailMessage | null
  /** Opened since the inbox was last checked, so "next" passes over them. */
  passed: string[]
  /** Marked read from here. */
  read: string[]
  needsReconnect: boolean
  signInProblem: string | null
  /** The message whose reply takes whatever is said next. */
  dictating: string | null
  /** The words last read back. Only these may be sent, and only once they were heard out. */
  readBack: { messageId: string; text: string; heard: boolean } | null
  /** Counts the changes to a draft that were not typed into it. */
  revision: number
  /** The message whose reply is on its way. */
  sending: string | null
  /** How the latest try at sending ended. */
  outcome: { messageId: string; sent: boolean; words: string } | null
}

/** Kept only in memory: after a restart a draft needs a new read-back. */
export const mailState: (care: Care) => StoreApi<MailState> = perCare(() =>
  createStore<MailState>(() => ({
    open: null,
    passed: [],
    read: [],
    needsReconnect: false,
    signInProblem: null,
    dictating: null,
    readBack: null,
    revision: 0,
    sending: null,
    outcome: null,
  }))
)
