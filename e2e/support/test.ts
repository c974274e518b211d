import { test as base, expect } from '@playwright/test'
import { App } from './app'
import { startBackend, type Backend } from './backend'

export { expect }

/** Each test has its own server, database and browser profile, on one movable clock. */
export const test = base.extend<{ startAt: string; backend: Backend; app: App }>({
  // A Thursday, 07:00 in New York.
  startAt: ['2027-01-07T07:00:00-05:00', { option: true }],
  backend: async ({ startAt }, provide) => {
    const backend = await startBackend(new Date(startAt))
    await provide(backend)
    await backend.close()
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  app: async ({ context, page, backend, startAt }, provide) => {
    const crashes: string[] = []
    context.on('weberror', (failure) => crashes.push(String(failure.error().stack)))
    await provide(await App.attach(page, backend, new Date(startAt)))
    expect(crashes).toEqual([])
  },
})
