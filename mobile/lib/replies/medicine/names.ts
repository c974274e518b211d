import type { Medicine } from '@/db/schema/medicines'
import { toLine, toWords } from '@/lib/intents/normalise'
import { matchBySound } from '@/lib/intents/sounds-like'

export type HeardMedicines = {
  medicines: Medicine[]
  /** False when one of them only sounded alike. */
  sure: boolean
  /** False when some of the words named none of them. */
  whole: boolean
}

/** The person's medicines that these words name, by name, nickname or sound. */
export function hearMedicines(heard: string, own: Medicine[]): HeardMedicines {
  const names = own.flatMap(namesOf)
  const exact = matchBySound(heard, names).flatMap((match) => (match.exact ? [match.name] : []))
  const spelled = exact.flatMap(toWords).flatMap(({ text }) => [text, `${text}s`])
  const rest = toWords(heard).filter(({ text }) => text === 'and' || !spelled.includes(text))
  const others = names.filter((name) => !exact.includes(name))
  const guesses = toLine(rest)
    .split(/\b(?:and|or) /)
    .filter((part) => !NAMES_NOTHING.test(part))
    .map((part): string | undefined => matchBySound(part, others)[0]?.name)
  const found = [...exact, ...guesses]
  return {
    medicines: own.filter((medicine) => namesOf(medicine).some((name) => found.includes(name))),
    sure: guesses.every((guess) => !guess),
    whole: guesses.every(Boolean),
  }
}

export function namesOf({ name, nickname }: Medicine): string[] {
  return nickname ? [name, nickname.replace(/^(my|the) /i, '')] : [name]
}

const NAMES_NOTHING =
  /^((my|the|of|for|please|thank|you|now|just|already|(pill|tablet|capsule|dose|medicine)s?) )*$/
