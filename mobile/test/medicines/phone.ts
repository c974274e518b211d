import { listDoseEvents } from '@/db/dose-events'
import type { Profile } from '@/db/schema/core'
import type { Medicine } from '@/db/schema/medicines'
import { answerDoses } from '@/lib/care/medicines/answer'
import { editMedicine } from '@/lib/care/medicines/edit'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { medicineRoutines } from '@/lib/routines/medicines'
import { after, DAY, toInstant, toLocal } from '@/lib/rules/local-time'
import type { DoseAnswer } from '@/lib/rules/medicines/dose-status'
import {
  medicineFields,
  medicineForm,
  type MedicineDetails,
} from '@/lib/rules/medicines/medicine-form'
import { promptedRound } from '@/lib/rules/medicines/rounds'
import { createTestCare } from '../helpers/care'
import { addTestMedicine } from '../helpers/medicines'
import { fakeScheduler } from '../helpers/scheduler'

/** A phone in New York in 2027. Times are local, as "01-04 07:00", which is a Monday. */
export async function startPhone(start = '01-04 07:00', profile: Partial<Profile> = {}) {
  const scheduler = fakeScheduler()
  const instant = (local: string, zone: string) =>
    toInstant(`2027-${local.slice(0, 5)}`, local.slice(6), zone)
  const first = await createTestCare({
    now: instant(start, 'America/New_York').toISOString(),
    profile: { proactive: false, ...profile },
    adapters: { scheduler },
  })

  const phone = {
    ...first,
    scheduler,
    instant: (local: string) => instant(local, phone.world.region.zone),
    local(at: Date) {
      const { date, time } = toLocal(at, phone.world.region.zone)
      return `${date.slice(5)} ${time}`
    },
    /** Runs the routines, and returns what they would say. */
    async tick() {
      const { care } = phone
      const due = await Promise.all(medicineRoutines.map((routine) => routine(care, care.now())))
      return due.flatMap(({ prompts = [] }) => prompts)
    },
    goTo(time: string | Date) {
      phone.world.now = typeof time === 'string' ? phone.instant(time) : time
      scheduler.deliverUntil(phone.world.now)
      return phone.tick()
    },
    flyTo(zone: string) {
      phone.world.region = { ...phone.world.region, zone }
    },
    async restart() {
      const { now, region } = phone.world
      const options = { now: now.toISOString(), zone: region.zone, driver: first.driver }
      Object.assign(phone, await createTestCare({ ...options, adapters: { scheduler } }))
      return phone.tick()
    },
    async add(change: Partial<MedicineDetails> = {}) {
      const medicine = await addTestMedicine(phone.care, change)
      await phone.tick()
      return medicine
    },
    async medicine({ id }: Medicine) {
      return (await readRegimen(phone.care)).medicines.find((medicine) => medicine.id === id)!
    },
    async edit(medicine: Medicine, change: Partial<MedicineDetails>) {
      const shown = await phone.medicine(medicine)
      const details = medicineForm().parse(medicineFields(shown, shown.startDate))
      await editMedicine(phone.care, shown, { ...details, ...change })
      await phone.tick()
    },
    /** Answers the prompt on screen. */
    async answer(answer: DoseAnswer) {
      const round = promptedRound(await readRegimen(phone.care), phone.care.now())
      const changes = await answerDoses(phone.care, round?.doses ?? [], answer)
      await phone.tick()
      return changes
    },
    events: () => listDoseEvents(phone.care.db, new Date(0), new Date('2100-01-01')),
    async history() {
      return (await phone.events()).map(
        (dose) => `${dose.date.slice(5)} ${dose.time} ${dose.status}`
      )
    },
    ringsWithin: (days: number) =>
      scheduler.rings(phone.world.now, after(phone.world.now, days * DAY)),
    ringTimes: (days: number) => phone.ringsWithin(days).map(({ at }) => phone.local(at)),
    /** The first reminder of each round, without its repeats. */
    firstRings: (days: number) =>
      phone
        .ringsWithin(days)
        .filter(({ title }) => title === 'Time for your medicine')
        .map(({ at }) => phone.local(at)),
  }
  return phone
}

export type Phone = Awaited<ReturnType<typeof startPhone>>
