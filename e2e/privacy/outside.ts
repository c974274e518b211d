import type { App } from '../support/app'

export type Sent = { origin: string; route: string; body: string; whole: string }

/** Records every request of the browser, its workers' included. */
export function recordRequests({ page }: App): Sent[] {
  const sent: Sent[] = []
  function note(method: string, url: string, body = '', headers: string[] = []) {
    const { origin, pathname, protocol } = new URL(url)
    if (protocol === 'blob:' || protocol === 'data:') return
    sent.push({ origin, route: `${method} ${pathname}`, body, whole: [url, body, headers].join() })
  }
  page.context().on('request', (request) => {
    const headers = Object.values(request.headers())
    note(request.method(), request.url(), request.postData() ?? '', headers)
  })
  page.on('websocket', (socket) => note('SOCKET', socket.url()))
  return sent
}

/** Each place outside the device, with a piece of what reached it. */
export async function outside({ backend }: App, sent: Sent[]): Promise<[string, string][]> {
  const pieces = (place: string, items: unknown[]) =>
    items.map((item): [string, string] => [place, JSON.stringify(item)])
  const { calls } = backend.assistant
  return [
    ...sent.map(({ route, whole }): [string, string] => [route, whole]),
    ...calls.flatMap((call) => pieces(call.to === 'search' ? 'search' : 'model', [call])),
    ...pieces('gateway', backend.gateway.calls),
    ...pieces('mail provider', backend.mail.sent),
    ...pieces('sign-in mail', backend.mailer.letters),
    ...pieces('database', [await backend.dump()]),
    ['logs', backend.logs.join()],
  ]
}

/** What Clementine should call this request, or null for a file of the app or the sign-in page. */
export function kindOf({ route, body }: Sent): string | null {
  if (route === 'POST /assistant/chat') return JSON.parse(body).search ? 'Web search' : 'Chat'
  if (body.endsWith('"held":[],"allClear":[]}')) return 'Connection checks'
  if (route.startsWith('POST /mail/')) return 'Email'
  return KINDS[route] ?? (route.startsWith('GET ') ? null : `Undisclosed: ${route}`)
}

/** The counts in her answer to "What did you send today?". */
export function readTally(spoken: string): Record<string, number> {
  const lines = spoken.matchAll(/\. ([A-Z][\w -]+), (once|twice|\d+)(?: times)?, to /g)
  return Object.fromEntries(
    [...lines].map(([, kind, times]) => [kind, Number(times) || (times === 'once' ? 1 : 2)])
  )
}

const KINDS: Record<string, string> = {
  'POST /assistant/facts': 'Chat',
  'PUT /device/coordinators': 'Coordinator details',
  'POST /alerts': 'Alerts',
  'PUT /device/held-alerts': 'Standby alerts',
  'PUT /device/checkin-trends': 'Check-in scores',
  'POST /drugs/search': 'Medicine name lookup',
  'POST /devices': 'Connection checks',
  'GET /health': 'Connection checks',
  'GET /device/status': 'Connection checks',
  'GET /assistant/options': 'Connection checks',
  'GET /mail/providers': 'Connection checks',
}
