import type { Services } from '../services'
import { SECOND } from '../time'
import { mailError } from './errors'
import { createSeal } from './seal'
import type { Grant, MailProvider } from './types'

export type Account = { provider: MailProvider; grant: Grant }

export function sealToken(services: Services, { provider, grant }: Account): Promise<string> {
  const givenAt = services.clock.now().getTime()
  return createSeal<Contents>(services, 'token').close({ provider: provider.id, grant, givenAt })
}

export async function openToken(
  services: Services,
  token: string
): Promise<Account & { isStale: boolean }> {
  const contents = await createSeal<Contents>(services, 'token').open(token)
  const provider = contents && findProvider(services, contents.provider)
  if (!provider) throw mailError('mail_reconnect')
  const { grant, givenAt } = contents
  const age = services.clock.now().getTime() - givenAt
  return { provider, grant, isStale: age > 0.95 * (grant.lifetimeSeconds || Infinity) * SECOND }
}

export function findProvider({ adapters }: Services, id: string): MailProvider | undefined {
  return adapters.mail.find((provider) => provider.id === id)
}

type Contents = { provider: string; grant: Grant; givenAt: number }
