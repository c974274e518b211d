import type { AlertKind } from '@clementine/contract/alerts'
import type { PushAddress } from '@clementine/contract/auth'

export interface NotificationGateway {
  /** `sent` means accepted, not read. A rejection counts as `failed`, and its cause is logged. */
  send(
    coordinatorId: string,
    kind: NoticeKind,
    text: string,
    delivery: Delivery
  ): Promise<'sent' | 'failed'>
}

export type NoticeKind = AlertKind | 'all_clear' | 'monitoring_ended'

export type Destination =
  { channel: 'sms'; address: string } | { channel: 'push'; address: PushAddress }

/** The id stays the same across retries, so that a gateway can drop a copy. */
export type Delivery = Destination & { id: string }
