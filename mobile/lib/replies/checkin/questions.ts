import { addToNote, checkInSaves, saveCheckIn, type SavedCheckIn } from '@/lib/care/check-ins'
import type { Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import { describeScores, NOTE_LIMIT, type Scores } from '@/lib/rules/check-in'
import type { LocalDate } from '@/lib/rules/local-time'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'

/** Asks for the scores that are missing, reads both back, and saves them on a yes. */
export function askScores(care: Care, known: Partial<Scores>, opening: string = ''): Reply {
  const { pain, mood } = known
  if (pain !== undefined && mood !== undefined) {
    const readBack = askYesNo(
      `${describeScores({ pain, mood })} Is that right?`,
      async () => offerNote(care, await saveCheckIn(care, { pain, mood })),
      () => askScores(care, {}, "Let's try again. ")
    )
    return notLeftHanging(care, readBack)
  }
  const kind = pain === undefined ? 'pain' : 'mood'
  const question: Reply = {
    say: opening + QUESTIONS[kind].first,
    expect: {
      kind,
      again: QUESTIONS[kind].again,
      async answer({ text }) {
        const score = readAnswer(text, kind)
        if (typeof score === 'number') return askScores(care, { ...known, [kind]: score })
        return PUT_OFF.test(text) ? { say: 'All right. Your check-in is waiting on Home.' } : null
      },
    },
  }
  return (pain ?? mood) === undefined ? question : notLeftHanging(care, question)
}

export function describeSaved({ raisedAlert, worrying }: SavedCheckIn): string {
  if (raisedAlert)
    return "Your check-in is saved. I'm sorry today is hard. I'm sending word to your coordinator."
  if (worrying)
    return "Your check-in is saved. I'm sorry today is hard. Do phone someone if you need them."
  return 'Thank you. Your check-in is saved.'
}

const QUESTIONS = {
  pain: {
    first: 'How is your pain today, from 0 for none to 10 for the worst?',
    again: 'Please tell me your pain as one number, from 0 to 10.',
  },
  mood: {
    first: 'And your mood, from 1 for very low to 5 for very good?',
    again: 'Please tell me your mood as one number, from 1 to 5.',
  },
}

const PUT_OFF = /^\W*(not (now|today)|maybe later|no thanks?( you)?)\W*$/i

// Someone who has said "my pain is nine" will believe that their coordinator has been told.
function notLeftHanging(care: Care, { say, expect }: Reply): Reply {
  if (!expect) return { say }
  const before = checkInSaves(care).count
  const unlessSavedByTap = (reply: Reply) => async (): Promise<Reply | null> =>
    checkInSaves(care).count === before ? reply : null
  const unsaved = unlessSavedByTap({
    say: 'I haven\'t saved those answers or told anyone. To start again, say "check in".',
  })
  const onceMore = unlessSavedByTap({
    say: expect.again,
    expect: { ...expect, onSilence: unsaved },
  })
  return { say, expect: { ...expect, onSilence: onceMore } }
}

function offerNote(care: Care, saved: SavedCheckIn): Reply {
  return askYesNo(
    `${describeSaved(saved)} Would you like to add a note?`,
    () => askNote(care, saved.checkIn.date),
    noNote
  )
}

function askNote(care: Care, date: LocalDate, say: string = 'What shall I write?'): Reply {
  return {
    say,
    expect: {
      kind: 'text',
      again: say,
      async answer({ text }) {
        if (readAnswer(text, 'send') === 'cancel') return noNote()
        if (text.length > NOTE_LIMIT)
          return askNote(care, date, 'That is too long for a note. Could you make it shorter?')
        return askYesNo(
          `Your note says: ${text.replace(/[.!?]*$/, '.')} Shall I keep it?`,
          () => addToNote(care, date, text).then(() => ({ say: "I've added your note." })),
          noNote
        )
      },
    },
  }
}

function noNote(): Reply {
  return { say: 'All right, no note.' }
}
