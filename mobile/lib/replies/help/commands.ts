import { comeBack, goAway } from '@/lib/care/alerts/away'
import { stopAlarm } from '@/lib/care/alerts/help'
import type { Care } from '@/lib/care/context'
import { readWhen } from '@/lib/intents/spoken-time'
import { awayProblem } from '@/lib/rules/alerts/away'
import { formatDay } from '@/lib/rules/format'
import { toLocal, type LocalDate } from '@/lib/rules/local-time'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'

export async function replyToAway(care: Care, until?: LocalDate): Promise<Reply> {
  if (!until) return askForReturn(care, WHEN_BACK)
  const problem = awayProblem(until, toLocal(care.now(), care.region().zone).date)
  if (problem) return askForReturn(care, `${problem} ${WHEN_BACK}`)

  const day = formatDay(until, care.now(), care.region())
  return askYesNo(
    `Shall I pause alerts about missed doses and silence until ${day}?`,
    async () => {
      await goAway(care, until)
      return {
        say: `They are paused until ${day}. Reminders, Help and fall alerts still work.`,
        undo: () => replyToReturned(care),
      }
    },
    () => ({ say: 'All right. Your alerts stay as they are.' }),
    (text) => replyToDay(care, text)
  )
}

export async function replyToReturned(care: Care): Promise<Reply> {
  const wasAway = await comeBack(care)
  return { say: wasAway ? 'Welcome back. Your alerts are no longer paused.' : 'Welcome back.' }
}

export async function replyToStopAlarm(care: Care): Promise<Reply> {
  return { say: (await stopAlarm(care)) ? 'The alarm is off.' : "The alarm isn't sounding." }
}

const WHEN_BACK = 'Which day will you be back?'

function askForReturn(care: Care, say: string): Reply {
  return {
    say,
    expect: { kind: 'time', again: WHEN_BACK, answer: ({ text }) => replyToDay(care, text) },
  }
}

async function replyToDay(care: Care, text: string): Promise<Reply | null> {
  const { zone, country } = care.region()
  const { date } = readWhen(text, toLocal(care.now(), zone), country)
  return date ? replyToAway(care, date) : null
}
