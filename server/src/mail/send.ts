import type { OutgoingReply, SendStatus } from '@clementine/contract/mail'
import type { Services } from '../services'
import { DAY } from '../time'
import { hashToken } from '../secrets'
import { claim, completeClaim, findClaim, releaseClaim } from './claims'
import { composeReply } from './compose'
import type { Account } from './tokens'
import { MailFailure } from './types'

/** An id is free to be tried again only after a failure that certainly sent nothing. */
export async function sendOnce(
  services: Services,
  { provider: { mailbox }, grant }: Account,
  reply: OutgoingReply
): Promise<SendStatus> {
  const { log, clock } = services
  const source = await composeReply(reply, grant.address, clock.now())
  const key = keyOf(reply.id)
  if (!(await claim(services, key, REMEMBERED_MS))) return statusOfSend(services, reply.id)
  try {
    await mailbox.send(grant, reply.to.address, source)
  } catch (err) {
    if (err instanceof MailFailure && err.reason !== 'uncertain') {
      await releaseClaim(services, key)
      throw err
    }
    log.warn({ err }, 'a reply may or may not have gone')
    return 'unknown'
  }
  await completeClaim(services, key)
  await mailbox
    .fileReply(grant, reply.messageId, source)
    .catch((err: unknown) => log.warn({ err }, 'a sent reply was not filed'))
  return 'sent'
}

export async function statusOfSend(services: Services, id: string): Promise<SendStatus> {
  const found = await findClaim(services, keyOf(id))
  if (!found) return 'unsent'
  return found.done ? 'sent' : 'unknown'
}

const REMEMBERED_MS = 365 * DAY

// Hashed, since the id is also the reply's Message-ID.
function keyOf(id: string): string {
  return `send:${hashToken(id)}`
}
