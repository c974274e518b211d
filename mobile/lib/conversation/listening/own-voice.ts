import { isCryForHelp } from '@/lib/intents/help'
import type { Speech } from '@/lib/ports/voice'
import { distance } from 'fastest-levenshtein'

/** What Clementine has lately said, and when, on the recording's clock. */
export type OwnVoice = {
  note(sentence: string | null, now: number): void
  /** When she stopped. Infinity while she is speaking. */
  until(): number
  /** Her words that may be heard in speech that began at this time. */
  since(time: number): string
}

export function createOwnVoice(): OwnVoice {
  let sentences: { text: string; until: number }[] = []
  return {
    note(text, now) {
      sentences = sentences
        .slice(-MOST_SENTENCES)
        .map((each) => ({ ...each, until: Math.min(each.until, now) }))
      if (text !== null) sentences.push({ text, until: Infinity })
    },
    until: () => sentences[sentences.length - 1]?.until ?? -Infinity,
    since: (time) =>
      sentences
        .filter(({ until }) => time < until + ECHO_MS)
        .map(({ text }) => text)
        .join(' '),
  }
}

/** How long her voice may go on being heard, through a wireless speaker or a slow recogniser. */
export const ECHO_MS = 700

export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\bokay\b/g, 'ok')
  return plain.match(/[a-z0-9']+/g) ?? []
}

/** The heard words that she did not say herself. */
export function withoutOwnWords(heard: string, said: string): string {
  const own = [...new Set(wordsOf(said))]
  return wordsOf(heard)
    .filter((word) => !own.some((other) => isAlike(word, other)))
    .join(' ')
}

/** What was heard after her closing words, or null when they cannot be found. */
export function afterOwnWords(heard: string, said: string): string | null {
  const words = wordsOf(heard)
  const closing = wordsOf(said).slice(-2)
  const at = words.findIndex((_, start) =>
    closing.every((word, offset) => isAlike(words[start + offset] ?? '', word))
  )
  return at < 0 ? null : words.slice(at + closing.length).join(' ')
}

export function isTheirCry(heard: string, said: string): boolean {
  const hers = wordsOf(heard).filter((word) => !withoutOwnWords(word, said))
  if (isCryForHelp(hers.join(' '), 'addressed')) return false
  // "I can't breathe" is still theirs when she happened to say "I" or "can't".
  return [withoutOwnWords(heard, said), heard].some((words) => isCryForHelp(words, 'overheard'))
}

/** Among her own words, "stop" counts at once. By itself, it must be all that was said. */
export function isTheirStop({ text, settled }: Speech, said: string): boolean {
  if (!/\bstop\b/i.test(text)) return false
  const theirs = withoutOwnWords(text, said)
  const mostlyHers = wordsOf(theirs).length * 2 < wordsOf(text).length
  return mostlyHers ? /\bstop\b/.test(theirs) : settled && STOP.test(theirs)
}

/** Speech that starts just after she stops, and is too quick for a reply or is her last words. */
export function isLateEcho(speech: Speech, said: string, until: number): boolean {
  if (!speech.settled || speech.startedAt > until + QUICKEST_REPLY_MS) return false
  if (speech.endedAt < until + QUICKEST_REPLY_MS) return true
  const closing = wordsOf(said).slice(-wordsOf(speech.text).length)
  return !withoutOwnWords(speech.text, closing.join(' '))
}

const MOST_SENTENCES = 40
const QUICKEST_REPLY_MS = 400
const STOP = /^((please|clementine|ok|oh) )*(stop ?)+(it|that|talking|reading|please|now)?$/

function isAlike(heard: string, said: string): boolean {
  return distance(heard, said) <= Math.floor(Math.min(heard.length, said.length) / 4)
}
