import { listMedicineNames } from '@/db/medicines'
import { listMemories } from '@/db/memories'
import { readProfile, updateProfile } from '@/db/profiles'
import type { Memory } from '@/db/schema/memory'
import type { Care } from '@/lib/care/context'
import { forgetMemories } from '@/lib/care/memory/forget'
import { remember, unremember, type Remembered } from '@/lib/care/memory/remember'
import { understand } from '@/lib/intents'
import { readAnswer } from '@/lib/intents/answers'
import { matchBySound } from '@/lib/intents/sounds-like'
import type { WordsContext } from '@/lib/intents/types'
import { after, MINUTE, toLocal } from '@/lib/rules/local-time'
import { topicsOf } from '@/lib/rules/memory/keywords'
import { completeCorrection, readOwnName, readStatements } from '@/lib/rules/memory/statements'
import { FACT_LIMIT } from '@clementine/contract/assistant'
import type { Reply, Turn } from '../types'
import { asClause } from './recall'
import { askYesNo } from '../yes-no'

export async function replyToStatement(care: Care, said: string, turn: Turn): Promise<Reply> {
  if (said.length > FACT_LIMIT)
    return {
      say: "That's too long for me to keep as one memory. Please tell me one thing at a time.",
    }
  const statements = readStatements(said).filter(({ text }) => topicsOf(text).length > 0)
  if (statements.length === 0) return askWhatToRemember(care)

  const context = {
    now: toLocal(care.now(), care.region().zone),
    medicines: await listMedicineNames(care.db),
  }
  if (statements.some(({ text }) => reportsDose(text, context))) return { say: NOT_A_DOSE }

  const remembered = await remember(care, statements, turn.messageId)
  const question = await followUp(care, remembered[0])
  const caution = cautionFor(statements[0].text, context)
  return {
    say: [confirmation(remembered), caution, question?.say].filter(Boolean).join(' '),
    expect: question?.expect,
    undo: undoing(care, remembered),
  }
}

/** Answers "no, she's called Anna" just after a fact was stored. Null for anything else. */
export async function replyToCorrection(care: Care, turn: Turn): Promise<Reply | null> {
  const [latest] = await listMemories(care.db, 1)
  if (!latest || after(latest.createdAt, 2 * MINUTE) < care.now()) return null
  const whole = completeCorrection(turn.text, latest.text)
  return whole ? replyToStatement(care, whole, turn) : null
}

export function askWhatToRemember(care: Care): Reply {
  const question = 'What would you like me to remember?'
  return {
    say: question,
    expect: {
      kind: 'text',
      again: question,
      answer: async (turn) =>
        readAnswer(turn.text, 'cancel') === 'cancel'
          ? { say: 'All right.' }
          : replyToStatement(care, turn.text, turn),
    },
  }
}

export function confirmation(remembered: Remembered[]): string {
  return remembered
    .map(({ memory, same, replaces }) => {
      const ending = replaces.length > 0 ? ', in place of what you told me before' : ''
      return `${same ? 'Yes, I know' : "I'll remember"} ${asClause(memory.text)}${ending}.`
    })
    .join(' ')
}

export function undoing(care: Care, remembered: Remembered[]): Reply['undo'] {
  if (remembered.every(({ same }) => same)) return undefined
  return async () => {
    await unremember(care, remembered)
    return { say: "All right, I won't remember that." }
  }
}

const SOUNDS_LIKE_REMINDER =
  /^I (?:need|have|must|should|am supposed) to\b|\b(?:appointment|tomorrow|tonight|o'clock|at \d)/i
const ONLY_A_NOTE =
  'That is only a note, so it won\'t ring. For a reminder, say "add an appointment".'

const NOT_A_DOSE =
  'I haven\'t recorded that. To record a dose, say only "I took my pills", or tap it on Today.'

function cautionFor(text: string, { medicines }: WordsContext): string {
  if (matchBySound(text, medicines).some(({ exact }) => exact))
    return 'That is only a note. To change a dose or its reminders, open Medicines.'
  return SOUNDS_LIKE_REMINDER.test(text) ? ONLY_A_NOTE : ''
}

// "I'll remember that you took your pills" would sound as if the dose had been recorded.
function reportsDose(text: string, context: WordsContext): boolean {
  const intent = understand(text, context)
  return intent.route === 'medicine' && (intent.action === 'took' || intent.action === 'skip')
}

async function followUp(care: Care, { memory, rival }: Remembered): Promise<Reply | null> {
  if (rival) return askIfStillTrue(care, rival)
  const name = readOwnName(memory.text)?.replace(
    /^((?:(?:Mrs?|Ms|Miss|Dr|Doctor)\.? )?\S+).*/,
    '$1'
  )
  if (!name || name.length > 40 || name === (await readProfile(care.db)).preferredName) return null
  // Alerts carry this name, so a misheard one must not be taken unasked.
  return askYesNo(
    `Shall I call you ${name} from now on?`,
    async () => {
      await updateProfile(care.db, { preferredName: name })
      return { say: `${name} it is.` }
    },
    async () => ({ say: "All right, I won't change what I call you." })
  )
}

function askIfStillTrue(care: Care, rival: Memory): Reply {
  return askYesNo(
    `You also told me ${asClause(rival.text)}. Is that still right?`,
    async () => ({ say: "Good, I'll keep both." }),
    async () => {
      await forgetMemories(care, [rival])
      return { say: "Thank you. I've put that right." }
    }
  )
}
