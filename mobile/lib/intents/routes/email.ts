import { asGiven } from '../normalise'
import { EMAILS } from '../phrasings/email'
import { firstMatch, type Request } from '../request'
import type { IntentOf } from '../types'

export function readEmail({ text, words, rest }: Request): IntentOf<'email'> | undefined {
  const found = firstMatch(EMAILS, rest) ?? firstMatch(EMAILS, words)
  if (!found) return undefined
  const sender = asGiven(text, found.slots.sender ?? []).replace(NOT_THE_NAME, '')
  return { route: 'email', action: found.action, sender: sender || undefined }
}

const NOT_THE_NAME = /^(the|my) |['’]s$|^(any|some)(one|body)$/gi
