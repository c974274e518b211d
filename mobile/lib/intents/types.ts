import type { LocalDate, LocalTime } from '@/lib/rules/local-time'

export type Intent =
  | MedicineIntent
  | AppointmentIntent
  | EmailIntent
  | MemoryIntent
  | CheckinIntent
  | AppIntent
  | { route: 'search'; topic: 'weather' | 'news' | 'general' }
  | { route: 'chat' }
  | { route: 'help' }

export type Route = Intent['route']
export type IntentOf<R extends Route> = Extract<Intent, { route: R }>

/** What a question is waiting for. It decides how long to wait and which phrases to favour. */
export type Expecting =
  'dose' | 'send' | 'fall' | 'pain' | 'mood' | 'yes-no' | 'cancel' | 'time' | 'text' | 'dictation'

/** Only the parts that were said: a missing day or time is asked for. */
export type SpokenWhen = { date?: LocalDate; time?: LocalTime }

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night'

export type WordsContext = {
  now: { date: LocalDate; time: LocalTime }
  /** Names and nicknames of the person's own medicines. */
  medicines: string[]
  /** The device's region, which settles whether 3/4 is in March or April. */
  country?: string
}

// `unclear` means that the topic is known and the action is not, so the handler asks.

type MedicineIntent = {
  route: 'medicine'
  action:
    | 'due'
    | 'next'
    | 'did-take'
    | 'took'
    | 'skip'
    | 'list'
    | 'instructions'
    | 'advice'
    | 'supply'
    | 'add'
    | 'unclear'
  /** The words that seem to name a medicine, as heard. */
  medicine?: string
  partOfDay?: PartOfDay
  date?: LocalDate
}

type AppointmentIntent = {
  route: 'appointment'
  /** `day` is "what's my day?": medicines and appointments together. */
  action: 'add' | 'next' | 'list' | 'day' | 'move' | 'cancel' | 'unclear'
  title?: string
  /** "Every Tuesday" was asked for, and `when` is only the first. */
  repeats?: true
  /** For `move`, the new time. */
  when: SpokenWhen
  /** For `move`, the time that picks out the appointment. */
  from?: SpokenWhen
}

type EmailIntent = {
  route: 'email'
  action: 'check' | 'read' | 'next' | 'rest' | 'reply' | 'compose' | 'unclear'
  sender?: string
}

type MemoryIntent = {
  route: 'memory'
  action: 'remember' | 'recall' | 'forget' | 'about-me' | 'unclear'
  /** The statement or the subject, in the person's words, without "remember that". */
  content?: string
}

type CheckinIntent = {
  route: 'checkin'
  action: 'start' | 'report' | 'trend' | 'unclear'
  pain?: number
  mood?: number
}

type AppIntent = { route: 'app' } & (
  | { action: 'open'; screen: string }
  | { action: 'away'; until?: LocalDate }
  | {
      action:
        | 'back'
        | 'repeat'
        | 'slower'
        | 'faster'
        | 'time'
        | 'date'
        | 'undo'
        | 'stop'
        | 'stop-alarm'
        | 'phrases'
        | 'returned'
        | 'protected'
        | 'sent-today'
        | 'unwell'
    }
)
