import { findEmailAccount } from '@/db/email-accounts'
import { perCare, type Care } from '../context'
import { mailState } from './state'
import { isRefusal, MailAccessError } from './trouble'

/** Makes a call with the account's token, which is refreshed once if it has gone stale. */
export async function withMailToken<T>(
  care: Care,
  call: (token: string) => Promise<T>
): Promise<T> {
  const account = await findEmailAccount(care.db)
  if (!account) throw new MailAccessError('not-connected')
  const token = await care.adapters.secrets.get(account.tokenRef)
  if (!token) throw askToReconnect(care)
  try {
    const result = await call(token).catch(async (error: unknown) => {
      if (!isRefusal(error, 'mail_token_stale')) throw error
      return call(await refreshed(care, account.tokenRef, token))
    })
    mailState(care).setState({ needsReconnect: false })
    return result
  } catch (error) {
    const isLockedOut = isRefusal(error, 'mail_reconnect') || isRefusal(error, 'mail_token_stale')
    throw isLockedOut ? askToReconnect(care) : error
  }
}

const refreshes = perCare(() => new Map<string, Promise<string>>())

function askToReconnect(care: Care): MailAccessError {
  mailState(care).setState({ needsReconnect: true })
  return new MailAccessError('reconnect')
}

// Calls share one refresh: a provider may end the sign-in when an old token is used again.
function refreshed(care: Care, tokenRef: string, stale: string): Promise<string> {
  const running = refreshes(care)
  const work =
    running.get(stale) ?? refresh(care, tokenRef, stale).finally(() => running.delete(stale))
  running.set(stale, work)
  return work
}

async function refresh(
  { adapters, api, db }: Care,
  tokenRef: string,
  stale: string
): Promise<string> {
  const stored = await adapters.secrets.get(tokenRef)
  if (stored && stored !== stale) return stored
  const token = await api.mail.refresh(stale)
  if ((await findEmailAccount(db))?.tokenRef !== tokenRef)
    throw new MailAccessError('not-connected')
  await adapters.secrets.set(tokenRef, token)
  return token
}
