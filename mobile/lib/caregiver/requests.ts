import {
  alertList,
  caregiverAlert,
  clientList,
  type AlertList,
  type CaregiverAlert,
  type LinkedClient,
} from '@clementine/contract/caregiver'
import { trendsResponse, type Trends } from '@clementine/contract/trends'
import { z } from 'zod'
import type { CaregiverSession } from './session'

export type Overview = { clients: LinkedClient[]; open: CaregiverAlert[] }

export async function fetchOverview({ call }: CaregiverSession): Promise<Overview> {
  const open: CaregiverAlert[] = []
  let after: string | null = null
  do {
    const page: AlertList = await fetchAlerts(call, 'status=open', after)
    open.push(...page.alerts)
    after = page.next
  } while (after)
  // Asked for last, so that no alert is without its client.
  const { clients } = await call({ method: 'GET', path: '/clients', response: clientList })
  return { clients, open }
}

export function fetchHistory(
  { call }: CaregiverSession,
  clientId: string,
  after: string | null
): Promise<AlertList> {
  return fetchAlerts(call, `status=closed&clientId=${clientId}`, after)
}

export function fetchTrends({ call }: CaregiverSession, clientId: string): Promise<Trends> {
  return call({
    method: 'GET',
    path: `/clients/${clientId}/checkin-trends`,
    response: trendsResponse,
  })
}

export function acknowledge({ call }: CaregiverSession, alertId: string): Promise<CaregiverAlert> {
  return call({ method: 'POST', path: `/alerts/${alertId}/ack`, response: caregiverAlert })
}

export function endLink({ call }: CaregiverSession, clientId: string): Promise<void> {
  return call({ method: 'DELETE', path: `/clients/${clientId}/link`, response: z.void() })
}

function fetchAlerts(
  call: CaregiverSession['call'],
  query: string,
  after: string | null
): Promise<AlertList> {
  const path = after ? `/alerts?${query}&after=${after}` : `/alerts?${query}`
  return call({ method: 'GET', path, response: alertList })
}
