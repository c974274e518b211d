import { listCoordinators } from '@/db/coordinators'
import { DAY } from '@/lib/rules/local-time'
import { perCare, type Care } from './context'

export type Safeguard =
  'microphone' | 'notifications' | 'sound' | 'battery' | 'coordinator' | 'server'

/** `fix` is null when all is well. */
export type Finding = { safeguard: Safeguard; found: string; fix: string | null }

/** A quiet check asks the server once a day, and again only while it is not answering. */
export function checkProtection(care: Care, manner: 'asked' | 'quiet'): Promise<Finding[]> {
  const checks: Record<Safeguard, () => Promise<Verdict>> = {
    microphone: () => checkMicrophone(care),
    notifications: () => checkNotifications(care),
    sound: () => checkSound(care),
    battery: () => checkBattery(care),
    coordinator: () => checkCoordinator(care),
    server: () => checkServer(care, manner),
  }
  return Promise.all(
    (Object.keys(checks) as Safeguard[]).map(async (safeguard) => {
      const [found, fix = null] = await checks[safeguard]().catch((): Verdict => [
        `I couldn't check the ${safeguard}.`,
        'Close Clementine and open it again.',
      ])
      return { safeguard, found, fix }
    })
  )
}

type Verdict = [found: string, fix?: string]

const LOW_BATTERY = 0.2
const lastReached = perCare((): { at: number | null } => ({ at: null }))

async function checkMicrophone({ adapters: { permissions, recogniser } }: Care): Promise<Verdict> {
  if ((await permissions.check('microphone')) !== 'granted')
    return ["The microphone is off, so I can't hear a call for help.", 'Allow the microphone.']
  if ((await permissions.check('speech')) !== 'granted')
    return [
      "Speech recognition is off, so I can't hear a call for help.",
      'Allow speech recognition.',
    ]
  if (await recogniser.prepare())
    return ["I can't understand speech at the moment.", 'Home says why, and what to do.']
  return ['The microphone is on.']
}

async function checkNotifications({ adapters }: Care): Promise<Verdict> {
  if ((await adapters.permissions.check('notifications')) === 'granted')
    return ['Notifications are on.']
  return ['Notifications are off, so reminders only show inside the app.', 'Allow notifications.']
}

async function checkSound({ adapters }: Care): Promise<Verdict> {
  if ((await adapters.speaker.voices()).length > 0)
    return ["I have a voice. I can't read the volume, so check that you hear me."]
  return [
    'I have no voice on this device, so my words are only shown.',
    "Add an English voice in this device's speech settings.",
  ]
}

async function checkBattery({ adapters }: Care): Promise<Verdict> {
  const battery = await adapters.power.battery()
  if (!battery) return ["This device doesn't tell me about its battery. Keep it on the charger."]
  const level = `The battery is at ${Math.round(battery.level * 100)}%`
  if (battery.charging) return [`${level}, and plugged in.`]
  return battery.level > LOW_BATTERY
    ? [`${level}.`]
    : [`${level}.`, 'Put this device on its charger.']
}

async function checkCoordinator({ db }: Care): Promise<Verdict> {
  const coordinators = await listCoordinators(db)
  if (coordinators.length === 0)
    return ['There is nobody for me to tell if something is wrong.', 'Add a coordinator.']
  if (!coordinators.some(({ alertFalls }) => alertFalls))
    return ['Nobody would be told about a fall.', 'Turn on fall alerts for a coordinator.']
  return ['You have someone to alert.']
}

async function checkServer(care: Care, manner: 'asked' | 'quiet'): Promise<Verdict> {
  const reached = lastReached(care)
  const now = care.now().getTime()
  if (manner === 'asked' || reached.at === null || Math.abs(now - reached.at) >= DAY) {
    reached.at = (await care.api.client.isReachable()) ? now : null
  }
  return reached.at === null
    ? [
        "I can't reach the alert service, so alerts can't be sent.",
        'Check the Wi-Fi or mobile data.',
      ]
    : ['I can reach the alert service.']
}
