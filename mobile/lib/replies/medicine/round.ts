import type { Care } from '@/lib/care/context'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { readAnswer } from '@/lib/intents/answers'
import { formatClock } from '@/lib/rules/format'
import { canSnooze, isAnswered, type DoseAnswer } from '@/lib/rules/medicines/dose-status'
import { promptedRound, type Named, type Round } from '@/lib/rules/medicines/rounds'
import { justAnswered } from '@/lib/rules/medicines/timeline'
import { nameDoses, sayInstructions } from '@/lib/rules/medicines/wording'
import type { Expectation, Reply } from '../types'
import { askYesNo } from '../yes-no'
import { namesOf } from './names'
import { recordAnswer } from './outcome'
import { readRoundAnswer, type RoundAnswer } from './round-answer'

/** The spoken dose prompt. It names only the doses given, and an answer reaches no others. */
export function askAboutRound(care: Care, { at, doses }: Round): Reply {
  const time = formatClock(at, care.region())
  const opening = doses.some(({ promptedAt }) => promptedAt && promptedAt > at)
    ? `A reminder about your ${time} medicine`
    : `It's time for your ${time} medicine`
  let heardOut = false
  const expect = expectAnswer(care, doses, () => heardOut)
  return {
    say: `${opening}${doses.length > 1 ? 's' : ''}. ${listDoses(doses)} ${expect.again}`,
    expect,
    afterSpoken: async (outcome) => void (heardOut = outcome === 'finished'),
  }
}

const ASKS_WHICH = /^\W*(which( ones?| pills?| tablets?)?|how (many|much))\W*$/i
const ASKS_FOR_TIME = /^\W*((oh|yes|ok|okay|all right|right)\W+)*(hang|hold) on\b/i

const QUESTIONS: Record<DoseAnswer, string> = {
  taken: 'Did you take',
  skip: 'Shall I skip',
  snooze: 'Shall I snooze',
}

function listDoses(doses: Named[]): string {
  return doses.map((dose) => sayInstructions(dose.medicine, dose.amount)).join(' ')
}

function expectAnswer(
  care: Care,
  named: Named[],
  wasHeardOut: () => boolean = () => true
): Expectation {
  const expect: Expectation = {
    kind: 'dose',
    phrases: named.flatMap((dose) => namesOf(dose.medicine)),
    // Fetching a glass of water takes a while.
    waitMs: 20_000,
    again: named.some((dose) => canSnooze(dose, care.now()))
      ? 'Please say taken, skip or snooze.'
      : 'Please say taken or skip.',
    async answer({ text }) {
      const { medicines, doses } = await readRegimen(care)
      // Some may have been answered by a tap since they were named.
      const asked = named.filter(({ id, status }) =>
        doses.some(
          (dose) =>
            dose.id === id &&
            !isAnswered(dose) &&
            (dose.status !== 'snoozed' || status === 'snoozed')
        )
      )
      if (asked.length === 0) return null
      const heard = readRoundAnswer(text, asked, medicines)
      // People say "taken" twice, and by then the next round's prompt may have begun.
      const mayBeEcho =
        !wasHeardOut() &&
        justAnswered({ medicines, doses }, care.now()).some(
          ({ scheduledAt }) => +scheduledAt !== +asked[0].scheduledAt
        )
      if (heard) return heard.sure && !mayBeEcho ? record(care, heard) : readBack(care, heard)
      if (ASKS_WHICH.test(text)) return { say: `${listDoses(asked)} ${expect.again}`, expect }
      if (ASKS_FOR_TIME.test(text)) return { say: 'Take your time.', expect }
      return readAnswer(text, 'yes-no') === 'no'
        ? { say: "All right. I'll leave it waiting." }
        : null
    },
  }
  return expect
}

function readBack(care: Care, heard: RoundAnswer): Reply {
  return askYesNo(
    `${QUESTIONS[heard.answer]} ${nameDoses(heard.doses)}?`,
    () => record(care, heard),
    () => withTheRest(care, heard, { say: "All right, I haven't changed anything." })
  )
}

async function record(care: Care, heard: RoundAnswer): Promise<Reply> {
  return withTheRest(care, heard, await recordAnswer(care, heard.doses, heard.answer))
}

async function withTheRest(care: Care, { doses }: RoundAnswer, reply: Reply): Promise<Reply> {
  const rest = promptedRound(await readRegimen(care), care.now())
  if (!rest || +rest.at !== +doses[0].scheduledAt) return reply
  const expect = expectAnswer(care, rest.doses)
  return {
    ...reply,
    say: `${reply.say} That leaves ${nameDoses(rest.doses)}. ${expect.again}`,
    expect,
  }
}
