import { readRegimen } from '@/lib/care/medicines/regimen'
import type { IntentOf } from '@/lib/intents/types'
import { toLocal } from '@/lib/rules/local-time'
import type { Handler, Reply } from '../types'
import { NO_ADVICE, replyToAdvice, replyToInstructions, replyToList, replyToSupply } from './about'
import { hearMedicines } from './names'
import { replyToDidTake, replyToDue, replyToNext } from './questions'
import { replyToReport } from './report'
import type { MedicineRequest } from './request'

export const replyToMedicine: Handler<'medicine'> = async (care, intent) => {
  const { action, date, partOfDay } = intent
  if (action === 'add') {
    return {
      say: "A medicine has to be exactly right, so let's copy it from the label into this form.",
      screen: '/medicines/new',
    }
  }
  const { medicines, doses } = await readRegimen(care)
  const heard = intent.medicine ? hearMedicines(intent.medicine, medicines) : null
  const meant = heard?.medicines ?? medicines
  if (meant.length === 0) {
    if (action === 'advice') return { say: NO_ADVICE }
    if (medicines.length === 0)
      return { say: 'I have no medicines written down for you. To start, say "add a medicine".' }
    if (action !== 'unclear')
      return {
        say: `I can't find "${intent.medicine}" among your medicines.`,
        screen: '/medicines',
      }
  }

  const now = care.now()
  const region = care.region()
  const today = toLocal(now, region.zone).date
  const named = heard !== null && (heard.sure && heard.whole ? 'exactly' : 'by sound')
  return REPLIES[action]({
    care,
    now,
    today,
    region,
    date,
    partOfDay,
    doses,
    medicines: meant,
    named,
  })
}

type Action = Exclude<IntentOf<'medicine'>['action'], 'add'>

const REPLIES: Record<Action, (request: MedicineRequest) => Reply | Promise<Reply>> = {
  due: replyToDue,
  next: replyToNext,
  'did-take': replyToDidTake,
  took: (request) => replyToReport(request, 'taken'),
  skip: (request) => replyToReport(request, 'skip'),
  list: replyToList,
  instructions: replyToInstructions,
  advice: replyToAdvice,
  supply: replyToSupply,
  unclear: () => ({
    say: "I haven't recorded anything. You can ask what is due, or tell me which medicine you took. To change or stop one, open Medicines. For advice, please ask your pharmacist.",
  }),
}
