import { setTimeout as sleep } from 'node:timers/promises'
import type {
  Delivery,
  NoticeKind,
  NotificationGateway,
} from '../../../server/src/adapters/gateway/types'
import { html, type Html } from '../../../server/src/http/html'
import { entryList } from '../desk/entries'
import type { StandIn, StandInContext } from './types'

type Notice = Delivery & { coordinatorId: string; kind: NoticeKind; text: string; at: Date }

export type GatewayStandIn = StandIn<NotificationGateway> & {
  /** Every call, refused ones included. */
  calls: Notice[]
  /** What reached people, oldest first. Like a real gateway, it drops an id that it has had before. */
  texts(kind?: NoticeKind): Notice[]
  pushes(kind?: NoticeKind): Notice[]
  failing: boolean
  delayMs: number
}

export function createGatewayStandIn({ clock }: StandInContext): GatewayStandIn {
  const sent = new Map<string, Notice>()
  const sentBy = (channel: Delivery['channel']) => (kind?: NoticeKind) =>
    [...sent.values()].filter(
      (notice) => notice.channel === channel && (!kind || notice.kind === kind)
    )

  const gateway: GatewayStandIn = {
    calls: [],
    texts: sentBy('sms'),
    pushes: sentBy('push'),
    failing: false,
    delayMs: 0,
    adapter: {
      async send(coordinatorId, kind, text, delivery) {
        const notice = { ...delivery, coordinatorId, kind, text, at: clock.now() }
        gateway.calls.push(notice)
        if (gateway.delayMs) await sleep(gateway.delayMs)
        if (gateway.failing) return 'failed'
        if (!sent.has(notice.id)) sent.set(notice.id, notice)
        return 'sent'
      },
    },
    desk: () => ({
      title: 'Texts and pushes',
      switches: [
        { label: 'Gateway fails', on: gateway.failing, set: (on) => (gateway.failing = on) },
        {
          label: 'Gateway takes 8 seconds',
          on: gateway.delayMs > 0,
          set: (on) => (gateway.delayMs = on ? 8000 : 0),
        },
      ],
      body: entryList(
        [...sent.values()].map(({ at, channel, address, text }) => ({
          at,
          heading: channel === 'sms' ? `Text to ${address}` : `Push by ${address.service}`,
          body: withLinks(text),
        })),
        'None yet. Add a coordinator in the app, then send a test alert.'
      ),
    }),
  }
  return gateway
}

function withLinks(text: string): Html {
  const parts = text.split(/(https?:\/\/\S+)/)
  return html`${parts.map((part, index) => (index % 2 ? html`<a href="${part}" target="_blank">${part}</a>` : part))}`
}
