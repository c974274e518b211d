import {
  alertRequest,
  heldAlertsRequest,
  isUrgent,
  type AlertDetails,
  type AlertKind,
  type DeviceStatus,
  type Incident,
} from '@clementine/contract/alerts'
import {
  coordinatorsRequest,
  takesAlert,
  type CoordinatorLink,
  type SharedCoordinator,
} from '@clementine/contract/coordinators'
import type { AxiosAdapter } from 'axios'
import { randomUUID } from 'node:crypto'

/** `deaf` does the work and loses the answer. `slow` does it after the device has given up. */
export const FAULTS = ['none', 'offline', 'error', 'hang', 'deaf', 'slow'] as const
type Fault = (typeof FAULTS)[number]

type Raised = {
  id: string
  kind: AlertKind
  details?: AlertDetails
  to: SharedCoordinator[]
  at: number
  ageMs: number
  fromHold: boolean
  texted: boolean
  seenBy: string | null
  cleared: boolean
}

type Device = {
  clientId: string
  coordinators: (SharedCoordinator & CoordinatorLink)[]
  revision: number
  held: Map<string, { kind: AlertKind; dueAt: number }>
  raised: Raised[]
}

/** The device's routes in memory, with switchable failures. It plugs in under the real transport. */
export function createAlertServer() {
  const devices = new Map<string, Device>()
  const server = {
    fault: 'none' as Fault | ((route: string, body: string) => Fault),
    gatewayFails: false,
    requests: [] as { route: string; body: string; at: number }[],
    raised: [] as Raised[],
    device: () => [...devices.values()].at(-1)!,
    forget: () => devices.clear(),
    /** Each alert whose text has gone, by now. */
    texts(kind?: AlertKind) {
      runDueWork()
      return server.raised.filter((each) => each.texted && (!kind || each.kind === kind))
    },
    adapter: ((config) => {
      const route = `${config.method!.toUpperCase()} ${new URL(config.url!).pathname}`
      const body: string = config.data ?? 'null'
      const token = String(config.headers.Authorization).replace('Bearer ', '')
      const fault = typeof server.fault === 'function' ? server.fault(route, body) : server.fault
      server.requests.push({ route, body, at: Date.now() })
      const work = () => answer(route, JSON.parse(body), devices.get(token))
      return new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new Error('aborted')))
        if (fault === 'deaf') work()
        if (fault === 'slow') setTimeout(work, 12_000)
        if (fault === 'offline' || fault === 'deaf') reject(new Error('Network Error'))
        if (fault !== 'none' && fault !== 'error') return
        const [status, data] = fault === 'error' ? refusal(503, 'unavailable') : work()
        resolve({ status, data, statusText: '', headers: {}, config })
      })
    }) as AxiosAdapter,
  }

  function answer(route: string, body: unknown, device?: Device): [number, unknown] {
    runDueWork()
    if (route === 'POST /devices') {
      const [clientId, token] = [randomUUID(), randomUUID()]
      devices.set(token, { clientId, coordinators: [], revision: 0, held: new Map(), raised: [] })
      return [201, { clientId, token }]
    }
    if (!device) return refusal(401, 'unknown_device')
    if (route === 'POST /alerts') {
      const { id, ageMs, details } = alertRequest.parse(body)
      const raised = raise(device, {
        id,
        kind: details.kind,
        details,
        ageMs,
        at: Date.now(),
        fromHold: false,
      })
      return raised ? [200, report(device, raised)] : refusal(409, 'no_coordinator')
    }
    if (route === 'PUT /device/held-alerts') return hold(device, body)
    if (route === 'PUT /device/coordinators') {
      device.coordinators = coordinatorsRequest.parse(body).coordinators.map((shared) => ({
        linkedAccountId: null,
        linkEnded: false,
        ...device.coordinators.find(({ id, email }) => id === shared.id && email === shared.email),
        ...shared,
      }))
      if (device.coordinators.length === 0) device.held.clear()
    } else if (route !== 'GET /device/status') {
      const coordinator = device.coordinators.find(({ id }) =>
        route.endsWith(` /device/coordinators/${id}/link`)
      )
      if (!coordinator) return refusal(404, 'not_found')
      Object.assign(coordinator, { linkedAccountId: null, linkEnded: route.startsWith('DELETE') })
    }
    return [200, statusOf(device)]
  }

  function hold(device: Device, body: unknown): [number, unknown] {
    const { revision, held, allClear } = heldAlertsRequest.parse(body)
    if (held.length > 0 && device.coordinators.length === 0) return refusal(409, 'no_coordinator')
    const applied = revision > device.revision
    if (applied) {
      device.revision = revision
      for (const [id, { kind }] of device.held) if (!isUrgent(kind)) device.held.delete(id)
      for (const { id, kind, delayMs } of held)
        device.held.set(id, { kind, dueAt: Date.now() + Math.max(0, delayMs) })
      for (const id of [...allClear, ...device.raised.map((gone) => gone.id)])
        device.held.delete(id)
      for (const raised of device.raised) raised.cleared ||= allClear.includes(raised.id)
    }
    return [200, { ...statusOf(device), applied, revision: device.revision }]
  }

  function raise(device: Device, alert: Omit<Raised, 'to' | 'texted' | 'seenBy' | 'cleared'>) {
    const { id, kind, details } = alert
    device.held.delete(id)
    const to = device.coordinators.filter((each) =>
      details?.kind === 'test' ? each.id === details.coordinatorId : takesAlert(each, kind)
    )
    const known = device.raised.find((raised) => raised.id === id)
    if (known || to.length === 0) return known
    const raised = { ...alert, to, texted: false, seenBy: null, cleared: false }
    device.raised.push(raised)
    server.raised.push(raised)
    return raised
  }

  function runDueWork() {
    for (const device of devices.values()) {
      for (const [id, { kind, dueAt }] of device.held) {
        if (dueAt <= Date.now()) raise(device, { id, kind, ageMs: 0, at: dueAt, fromHold: true })
      }
      for (const raised of device.raised) raised.texted ||= !server.gatewayFails
    }
  }

  return server
}

function statusOf(device: Device): DeviceStatus {
  return {
    coordinators: device.coordinators,
    incidents: device.raised.map((raised) => report(device, raised)).reverse(),
  }
}

function report({ clientId }: Device, raised: Raised): Incident {
  const { id, kind, fromHold, seenBy, cleared, at } = raised
  const ageMs = Date.now() - at
  const sms = raised.texted ? 'sent' : ageMs < 60_000 ? 'queued' : 'failed'
  const status = seenBy ? 'acknowledged' : sms
  const alert = {
    clientId,
    kind,
    status,
    sms,
    push: null,
    message: kind,
    createdAt: new Date(at).toISOString(),
  } as const
  const alerts = raised.to.map((to) => ({ ...alert, id: `${id}/${to.id}`, coordinatorId: to.id }))
  return { id, kind, status, fromHold, ageMs, seenBy, cleared, alerts }
}

function refusal(status: number, code: string): [number, unknown] {
  return [status, { code, message: code }]
}
