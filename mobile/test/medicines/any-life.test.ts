import type { DoseEvent, Medicine, Schedule } from '@/db/schema/medicines'
import { answerDoses, undoChanges, type DoseChange } from '@/lib/care/medicines/answer'
import { setMedicineActive } from '@/lib/care/medicines/edit'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { addDays, after, DAY, MINUTE, toInstant, toLocal } from '@/lib/rules/local-time'
import { isAnswered, isOpen } from '@/lib/rules/medicines/dose-status'
import { groupBy } from '@/lib/rules/medicines/rounds'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { startPhone, type Phone } from './phone'

const TIMES = ['00:00', '00:30', '01:30', '02:30', '08:00', '08:20', '12:00', '20:00', '23:45']
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
]

const plan = fc.record({
  times: fc.subarray(TIMES, { minLength: 1, maxLength: 6 }),
  schedule: fc.oneof<fc.Arbitrary<Schedule>[]>(
    fc.constant({ kind: 'daily' }),
    fc
      .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
      .map((weekdays) => ({ kind: 'weekdays', weekdays })),
    fc.integer({ min: 2, max: 4 }).map((everyDays) => ({ kind: 'interval', everyDays }))
  ),
  startsIn: fc.integer({ min: -5, max: 1 }),
  lasts: fc.option(fc.nat(12), { freq: 2 }),
})
const which = fc.nat(2)
const step = fc.oneof(
  fc.record({ type: fc.constant('wait'), minutes: fc.oneof(fc.nat(90), fc.nat(4 * 24 * 60)) }),
  fc.record({ type: fc.constant('answer'), answer: fc.constantFrom('taken', 'skip', 'snooze') }),
  fc.record({ type: fc.constant('edit'), which, plan }),
  fc.record({ type: fc.constant('pause or resume'), which }),
  fc.record({ type: fc.constant('fly'), zone: fc.constantFrom(...ZONES) }),
  fc.record({ type: fc.constantFrom('restart', 'take early', 'undo') })
)
type Generated<A> = A extends fc.Arbitrary<infer T> ? T : never

test('no dose is lost or doubled, and the plan never passes 60', async () => {
  const lives = fc.asyncProperty(
    fc.constantFrom('01-04 07:00', '03-13 07:00', '03-27 19:00', '11-06 22:30'),
    fc.array(plan, { minLength: 1, maxLength: 3 }),
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (start, plans, steps) => {
      const phone = await startPhone(start, { proactive: true })
      for (const [n, each] of plans.entries())
        await phone.add({ name: `Medicine ${n}`, ...detailsOf(each, phone) })
      const life: Life = { phone, lastAnswer: [], mostOnDay: new Map() }
      for (const each of steps) {
        const before = await observe(life)
        await live(life, each, before)
        await phone.tick()
        const now = await observe(life)
        expectNoneDoubled(life, before, now, each.type === 'undo')
        if (each.type === 'wait') expectNoneLost(before, now)
        expectRingsToMatch(phone, now)
      }
      expect(phone.scheduler.log.mostHeld).toBeLessThanOrEqual(60)
    }
  )
  await fc.assert(lives, { seed: 3, numRuns: 30 })
})

type Life = { phone: Phone; lastAnswer: DoseChange[]; mostOnDay: Map<string, number> }
type Seen = Awaited<ReturnType<typeof observe>>

async function live(life: Life, action: Generated<typeof step>, { medicines, events, now }: Seen) {
  const { phone } = life
  const next = events.find(isOpen)
  const medicine = medicines[('which' in action ? action.which : 0) % medicines.length]
  if (action.type === 'wait') await phone.goTo(after(now, action.minutes * MINUTE))
  if (action.type === 'edit') await phone.edit(medicine, detailsOf(action.plan, phone))
  if (action.type === 'pause or resume')
    await setMedicineActive(phone.care, medicine.id, !medicine.active)
  if (action.type === 'fly') phone.flyTo(action.zone)
  if (action.type === 'restart') await phone.restart()
  if (action.type === 'undo') await undoChanges(phone.care, life.lastAnswer.splice(0))
  if (action.type === 'take early' && next)
    life.lastAnswer = await answerDoses(phone.care, [next], 'taken')
  if (action.type === 'answer' && next) {
    if (next.scheduledAt > now) await phone.goTo(next.scheduledAt)
    life.lastAnswer = await phone.answer(action.answer)
  }
}

async function observe(life: Life) {
  const { now, region } = life.phone.world
  const { medicines } = await readRegimen(life.phone.care)
  const today = toLocal(now, region.zone).date
  for (const medicine of medicines) {
    for (const date of datesFrom(today, 7)) {
      const key = `${medicine.id} ${date}`
      life.mostOnDay.set(
        key,
        Math.max(life.mostOnDay.get(key) ?? 0, prescribed(medicine, date).length)
      )
    }
  }
  const events = await life.phone.events()
  return { now, zone: region.zone, medicines, events }
}

function expectNoneDoubled(life: Life, before: Seen, { events }: Seen, undone: boolean) {
  for (const [key, doses] of groupBy(events, (dose) => `${dose.medicineId} ${dose.date}`))
    expect(doses.length).toBeLessThanOrEqual(life.mostOnDay.get(key)!)
  const closed = before.events.filter((dose) => !isOpen(dose) && !(undone && isAnswered(dose)))
  const ids = new Set(closed.map(({ id }) => id))
  expect(events.filter(({ id }) => ids.has(id))).toEqual(closed)
}

function expectNoneLost(before: Seen, { events, now, zone }: Seen) {
  const stored = new Set(events.map(keyOf))
  const owed = [...before.events, ...unstored(before, zone, now)].map(keyOf)
  expect(owed.filter((key) => !stored.has(key))).toEqual([])
}

function expectRingsToMatch(phone: Phone, seen: Seen) {
  const { now, zone, events } = seen
  const until = after(now, DAY)
  const coming = [...events.filter(isOpen), ...unstored(seen, zone, until)]
  const times = coming.map((dose) => +dose.scheduledAt).filter((at) => at > +now && at <= +until)
  expect(phone.firstRings(1)).toEqual(
    [...new Set(times)].sort().map((at) => phone.local(new Date(at)))
  )
  for (const { at } of phone.ringsWithin(1).filter(({ kind }) => kind === 'dose')) {
    const lateness = coming.map((dose) => (+at - +dose.scheduledAt) / MINUTE)
    expect(lateness.some((minutes) => minutes >= 0 && minutes <= 110)).toBe(true)
  }
}

function unstored({ medicines }: Seen, zone: string, until: Date) {
  return medicines
    .filter(({ active }) => active)
    .flatMap((medicine) =>
      datesFrom(addDays(medicine.generatedThrough!, 1), 5).flatMap((date) =>
        prescribed(medicine, date).map((time) => ({
          medicineId: medicine.id,
          date,
          time,
          scheduledAt: toInstant(date, time, zone),
        }))
      )
    )
    .filter(({ scheduledAt }) => scheduledAt <= until)
}

// The schedule, worked out apart from the code under test.
function prescribed({ schedule, times, startDate, endDate }: Medicine, date: string) {
  const day = (Date.parse(date) - Date.parse(startDate)) / DAY
  if (day < 0 || date > (endDate ?? date)) return []
  if (schedule.kind === 'interval') return day % schedule.everyDays === 0 ? times : []
  if (schedule.kind === 'weekdays')
    return schedule.weekdays.includes(new Date(date).getUTCDay()) ? times : []
  return times
}

function detailsOf({ times, schedule, startsIn, lasts }: Generated<typeof plan>, { world }: Phone) {
  const startDate = addDays(toLocal(world.now, world.region.zone).date, startsIn)
  return { times, schedule, startDate, endDate: lasts === null ? null : addDays(startDate, lasts) }
}

function datesFrom(first: string, count: number) {
  return Array.from({ length: count }, (_, day) => addDays(first, day))
}

function keyOf({ medicineId, date, time }: Pick<DoseEvent, 'medicineId' | 'date' | 'time'>) {
  return `${medicineId} ${date} ${time}`
}
