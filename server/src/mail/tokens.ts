import type { Services } from '../services'
import { mailError } from './errors'
import { createSeal } from './seal'
import type { Grant, MailProvider } from './types'

export type Account = { provider: MailProvider; grant: Grant }

export function sealToken(services: Services, { provider, grant }: Account): Promise<string> {
  return createSeal<Contents>(services, 'token').close({ provider: provider.id, grant })
}

export async function openToken(services: Services, token: string): Promise<Account> {
  const contents = await createSeal<Contents>(services, 'token').open(token)
  const provider = contents && findProvider(services, contents.provider)
  if (!provider) throw mailError('mail_reconnect')
  return { provider, grant: contents.grant }
}

export function findProvider({ adapters }: Services, id: string): MailProvider | undefined {
  return adapters.mail.find((provider) => provider.id === id)
}

type Contents = { provider: string; grant: Grant }
