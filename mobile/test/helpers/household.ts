import type { Profile } from '@/db/schema/core'
import { backendAdapters } from '@/adapters/api'
import { saveCoordinator } from '@/lib/care/alerts/coordinators'
import { connectMail } from '@/lib/care/mail/account'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { createHeartbeat } from '@/lib/heartbeat'
import { routines } from '@/lib/routines'
import type { MedicineDetails } from '@/lib/rules/medicines/medicine-form'
import { withMedicines } from '@/lib/rules/medicines/rounds'
import axios from 'axios'
import { onTestFinished, vi } from 'vitest'
import { ANA } from './alert-phone'
import { createAlertServer } from './alert-server'
import { fakeAssistant } from './assistant'
import { createTestCare, memoryStore } from './care'
import { fakeMail } from './mail'
import { addTestMedicine } from './medicines'
import { fakeScheduler } from './scheduler'
import { startTalk } from './talk'

/** Every routine and the conversation together, from Thursday 7 January, 07:00 in New York. */
export async function startHousehold(
  medicines: Partial<MedicineDetails>[] = [{}],
  profile: Partial<Profile> = {}
) {
  vi.useFakeTimers({ toFake: ['Date'] })
  vi.setSystemTime('2027-01-07T07:00:00-05:00')
  const server = createAlertServer()
  axios.defaults.adapter = server.adapter
  const assistant = fakeAssistant()
  const { mail, gateway, signInBrowser } = fakeMail()
  const backend = backendAdapters('http://server.test', memoryStore()).connectBackend(() => {})
  const { care } = await createTestCare({
    profile,
    api: { ...backend, assistant, mail: gateway },
    adapters: { signInBrowser, scheduler: fakeScheduler() },
  })
  Object.assign(care, { now: () => new Date() })
  Object.assign(care.adapters, { files: { tidy() {} } })
  await saveCoordinator(care, ANA)
  await connectMail(care, 'test')
  for (const medicine of medicines) await addTestMedicine(care, medicine)

  const talk = await startTalk(care)
  const heartbeat = createHeartbeat(care, talk.conversation, routines)
  heartbeat.start()
  onTestFinished(async () => {
    await heartbeat.stop()
    vi.useRealTimers()
  })

  async function andThen(said: string) {
    await heartbeat.beat()
    await heartbeat.beat()
    return `${said} ${await talk.spoken()}`.trim()
  }

  await andThen('')
  return {
    ...{ care, server, assistant, mail, talk },
    /** Types each in turn, a second apart, and returns all that the last one led to. */
    async say(...texts: string[]) {
      let said = ''
      for (const text of texts) {
        vi.setSystemTime(Date.now() + 1000)
        said = await andThen(await talk.say(text))
      }
      return said
    },
    /** Sets the clock, once any wait for an answer is over. Returns what was said. */
    async goTo(time: string, day = '07') {
      const before = await talk.pass(talk.phase() === 'idle' ? 0 : 31_000)
      vi.setSystemTime(`2027-01-${day}T${time}-05:00`)
      return andThen(before)
    },
    async taken() {
      const regimen = await readRegimen(care)
      return withMedicines(regimen.doses, regimen.medicines)
        .filter(({ status }) => status === 'taken')
        .map(({ medicine, time }) => `${medicine.name} ${time}`)
    },
  }
}
