import type { App } from './app'

export const ANA = { name: 'Ana', phone: '+12025550143', email: 'ana@example.com' }

/** Fills in the coordinator form, in setup or on its own screen. */
export async function fillCoordinator(app: App) {
  await app.field('Their name').fill(ANA.name)
  await app.field('Mobile number').fill('(202) 555-0143')
  await app.field('Email').fill(ANA.email)
}
