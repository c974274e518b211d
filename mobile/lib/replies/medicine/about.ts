import type { Medicine } from '@/db/schema/medicines'
import { capitalise, formatCount, formatList } from '@/lib/rules/format'
import { standingOf } from '@/lib/rules/medicines/schedule'
import { describeSupply } from '@/lib/rules/medicines/supply'
import { describeSchedule, fullName, sayInstructions } from '@/lib/rules/medicines/wording'
import type { Reply } from '../types'
import type { MedicineRequest } from './request'

export const NO_ADVICE =
  "I can't give advice about medicines. Please ask your pharmacist or doctor. If you feel unwell, call out for help."

export function replyToList(request: MedicineRequest): Reply {
  const names = current(request).map(fullName)
  const say =
    names.length > 0
      ? `You have ${formatCount(names.length, 'medicine')}: ${formatList(names)}.`
      : NONE_CURRENT
  return { say, screen: '/medicines' }
}

export function replyToInstructions(request: MedicineRequest): Reply {
  return { say: `${readRecords(request)} Your pharmacist can tell you more.` }
}

export function replyToAdvice(request: MedicineRequest): Reply {
  return { say: request.named === 'exactly' ? `${NO_ADVICE} ${readRecords(request)}` : NO_ADVICE }
}

export function replyToSupply(request: MedicineRequest): Reply {
  const { medicines, named, doses, now, region } = request
  const asked = named ? medicines : current(request).filter(({ pillCount }) => pillCount !== null)
  const counts = asked.map((medicine) => describeSupply(medicine, doses, now, region))
  const close = asked.some(({ pillCount }) => pillCount !== null)
    ? 'For more, please ask your pharmacy.'
    : 'To have me keep count, edit the medicine and fill in Pills left.'
  return { say: [...counts, close].join(' ') }
}

const NONE_CURRENT = 'All your medicines are paused or finished.'

function current({ medicines, today }: MedicineRequest): Medicine[] {
  return medicines.filter((medicine) => standingOf(medicine, today) === 'current')
}

function readRecords(request: MedicineRequest): string {
  const { medicines, named, today, region } = request
  const records = (named ? medicines : current(request)).map((medicine) => {
    const standing = standingOf(medicine, today)
    return standing === 'current'
      ? `${sayInstructions(medicine)} ${capitalise(describeSchedule(medicine, region))}.`
      : `${medicine.name} is ${standing}.`
  })
  return records.length > 0
    ? `Here is what I have written down. ${records.join(' ')}`
    : NONE_CURRENT
}
