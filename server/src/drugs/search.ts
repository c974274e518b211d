import type { DrugName } from '@clementine/contract/drugs'
import { distance } from 'fastest-levenshtein'
import rows from './drug-names.json' with { type: 'json' }

/**
 * Misspellings are offered only when nothing is spelled as typed. Many medicines differ by two
 * letters, and the wrong one must not be a tap away from the right one.
 */
export function searchDrugs(text: string): DrugName[] {
  const typed = fold(text)
  const name = typed.replace(STRENGTH_AND_FORM, '')
  if (!name) return []
  const attempts = [
    () => spelledAs(typed),
    () => spelledAs(name),
    () => ENTRIES.filter(({ folded }) => `${name} `.startsWith(`${folded} `)),
    () => resembling(name),
  ]
  for (const attempt of attempts) {
    const found = attempt()
    if (found.length > 0) return found.slice(0, SHOWN).map(({ drug }) => drug)
  }
  return []
}

export function namesDrug(text: string): boolean {
  const words = fold(text).split(' ')
  return words.some((word, at) => NAMES.has(word) || NAMES.has(`${word} ${words[at + 1]}`))
}

type Entry = { drug: DrugName; folded: string; joined: string; sound: string }

const SHOWN = 8
const STRENGTH_AND_FORM =
  / (?:\d.*|(?:tab(?:let)?s?|cap(?:sule)?s?|pills?|inhaler|cream|drops|[exsm]r|xl)\b.*)$/

// The file lists the commonest medicines first. A brand ranks as if it stood this many rows later.
const BRAND_DELAY = 200

const ENTRIES: Entry[] = (rows as [name: string, rxcui: string | null, generic?: string][])
  .map(([name, rxcui, generic = null], at) => ({
    drug: { name: name[0].toUpperCase() + name.slice(1), rxcui, generic },
    folded: fold(name),
    joined: fold(name).replaceAll(' ', ''),
    sound: soundOf(fold(name)),
    rank: at + (/^[A-Z]/.test(name) ? BRAND_DELAY : 0),
  }))
  .sort((a, b) => a.rank - b.rank)

const NAMES = new Set(ENTRIES.map(({ folded }) => folded))

function spelledAs(typed: string): Entry[] {
  const start = typed.replaceAll(' ', '')
  return [
    ...new Set([
      ...ENTRIES.filter(({ joined }) => joined === start),
      ...ENTRIES.filter(({ joined }) => joined.startsWith(start)),
      ...ENTRIES.filter(({ folded }) => folded.includes(` ${typed}`)),
    ]),
  ]
}

function resembling(typed: string): Entry[] {
  const heard = soundOf(typed)
  const allowed = Math.min(Math.floor(heard.length / 3), 3)
  if (heard.length < 4) return []
  return ENTRIES.filter(({ sound }) => sound.length >= heard.length - allowed)
    .map((entry) => ({
      entry,
      // An unfinished name counts for a little less than a whole one.
      slips: Math.min(
        distance(heard, entry.sound),
        distance(heard, entry.sound.slice(0, heard.length)) + 0.5
      ),
    }))
    .filter(({ slips }) => Math.floor(slips) <= allowed)
    .sort((a, b) => a.slips - b.slips)
    .filter(({ slips }, _, [best]) => slips < best.slips + 2)
    .map(({ entry }) => entry)
}

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .replaceAll(' and ', ' ')
    .trim()
}

function soundOf(name: string): string {
  return name
    .replaceAll(' ', '')
    .replaceAll('ph', 'f')
    .replaceAll('y', 'i')
    .replace(/c(?=[ei])|z/g, 's')
    .replaceAll('c', 'k')
    .replace(/([a-z])\1/g, '$1')
}
