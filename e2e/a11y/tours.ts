import type { App } from '../support/app'
import { alerts, caregiver } from './alert-tours'
import { email, firstDay, medicines, otherAreas, settings, type Look } from './client-tours'

type Tour = {
  name: string
  /** The routes that it must visit. */
  covers: RegExp
  walk(app: App, look: Look): Promise<void>
}

export const tours: Tour[] = [
  { name: 'setup and empty screens', covers: /^\/(welcome|\+not-found)?$/, walk: firstDay },
  { name: 'medicines', covers: /^\/(today|medicines)/, walk: medicines },
  {
    name: 'the other areas',
    covers: /^\/(appointments|check-in|memory|phrases)/,
    walk: otherAreas,
  },
  {
    name: 'settings',
    covers: /^\/(settings|coordinators|protection|permissions|privacy|sent|summary|about)/,
    walk: settings,
  },
  { name: 'email', covers: /^\/email/, walk: email },
  { name: 'falls and alerts', covers: /^\/fall-watch/, walk: alerts },
  { name: 'the caregiver view', covers: /^\/caregiver/, walk: caregiver },
]
