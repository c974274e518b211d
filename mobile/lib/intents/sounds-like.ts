import { LONGEST_REQUEST, toLine, toWords, wordsBetween, type Word } from './normalise'

type SoundMatch = { name: string; exact: boolean }

/**
 * The names that are in what was heard, best first. `exact` is false for one that only sounds
 * alike ("met foreman") or was said in part, which must be confirmed before it is acted on.
 */
export function matchBySound(heard: string, names: readonly string[]): SoundMatch[] {
  return findNames(toWords(heard.slice(0, LONGEST_REQUEST)), names).matches
}

/** Also gives the words that are part of no name. */
export function findNames(
  words: Word[],
  names: readonly string[]
): { matches: SoundMatch[]; rest: Word[] } {
  const { spelled, rest } = findSpelled(words, names)
  const runs = runsOf(rest)
  const alike = [...new Set(names)]
    .filter((name) => !spelled.includes(name))
    .map((name) => ({ name, ...closest(runs, name) }))
    .filter(({ distance }) => distance <= FURTHEST)
    .sort((a, b) => a.distance - b.distance)
  return {
    matches: [
      ...spelled.map((name) => ({ name, exact: true })),
      ...alike.map(({ name }) => ({ name, exact: false })),
    ],
    rest: rest.filter((word) => !alike.some((match) => match.words.includes(word))),
  }
}

/** The names that are in the words letter for letter, and the words that are left. */
export function findSpelled(
  words: Word[],
  names: readonly string[]
): { spelled: string[]; rest: Word[] } {
  let rest = words
  const found = new Set<string>()
  const spelled = [...new Set(names)]
    // The longest name takes its words first, so "insulin glargine" is not also "insulin".
    .sort((a, b) => b.length - a.length)
    .filter((name) => {
      const singular = plain(name)
        .join(' ')
        .replace(/(...)s$/, '$1')
      const line = ` ${toLine(rest)}`
      const at = Math.max(line.indexOf(` ${singular} `), line.indexOf(` ${singular}s `))
      if (singular && at >= 0) {
        const used = wordsBetween(rest, at, at + singular.length)
        rest = rest.filter((word) => !used.includes(word))
        found.add(singular)
      }
      return found.has(singular)
    })
  return { spelled, rest }
}

type Run = { sound: string; words: Word[] }

const LONGEST_RUN = 5
const FURTHEST = 0.23
const SHORTEST_SOUND = 6

const EVERYDAY = new Set(
  `i my the a an of and but it them all both except not have had has did do take took taken taking
  skip skipped just already this that today tonight morning evening night afternoon pill pills
  tablet tablets medicine medicines dose one yes no is what when for to me please mg you`.split(
    /\s+/
  )
)

const SPELLINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/ng$/, 'n'],
  [/gh(?![aeiou])/g, ''],
  [/ch(?=[lr])|ck|q/g, 'k'],
  [/[cst]h/g, 't'],
  [/c(?=[eiy])|^x|z/g, 's'],
  [/x/g, 'ks'],
  [/c/g, 'k'],
  [/([^aeiou])e$/, '$1'],
  [/(?!^)[wh]/g, ''],
  [/[aeiouy]/g, 'a'],
]

const NEIGHBOURS = ['bp', 'dt', 'gk', 'fv', 'mn', 'bv', 'gj', 'lr'].flatMap(([a, b]) => [
  a + b,
  b + a,
])

function plain(text: string): string[] {
  return toWords(text).map((word) => word.text)
}

// A recogniser splits an unknown name into words that it knows.
function runsOf(heard: Word[]): Run[] {
  const sounds = heard.map((word) => soundOf(word.text))
  const runs: Run[] = []
  for (let from = 0; from < heard.length; from++) {
    for (let to = from + 1; to <= Math.min(heard.length, from + LONGEST_RUN); to++) {
      const words = heard.slice(from, to)
      if (words.every((word) => EVERYDAY.has(word.text))) continue
      runs.push({ words, sound: joined(sounds.slice(from, to)) })
    }
  }
  return runs
}

function closest(runs: Run[], name: string): { distance: number; words: Word[] } {
  const parts = plain(name).filter((word) => !/^\d/.test(word))
  const telling = parts.filter((word) => !EVERYDAY.has(word) && word.length > 5)
  const forms = new Set(
    [parts, ...telling.map((word) => [word])].map((form) => joined(form.map(soundOf)))
  )
  let best = { distance: Infinity, words: [] as Word[] }
  for (const form of forms) {
    for (const { sound, words } of runs) {
      if (Math.abs(sound.length - form.length) > form.length / 3) continue
      // Too much sounds like a short name: "I ran" is "iron".
      if (form.length < SHORTEST_SOUND && (words.length > 1 || sound !== form)) continue
      const distance = distanceBetween(sound, form) / form.length
      const fuller = distance === best.distance && words.length > best.words.length
      if (distance < best.distance || fuller) best = { distance, words }
    }
  }
  return best
}

function soundOf(word: string): string {
  return SPELLINGS.reduce((sound, [spelling, as]) => sound.replace(spelling, as), word)
}

function joined(sounds: string[]): string {
  return sounds.join('').replace(/(.)\1+/g, '$1')
}

// Edit distance in which a vowel, or a swap of similar consonants, costs half.
function distanceBetween(a: string, b: string): number {
  const gap = (sound: string): number => (sound === 'a' ? 0.5 : 1)
  let row = [0]
  for (let j = 0; j < b.length; j++) row.push(row[j] + gap(b[j]))
  for (const sound of a) {
    const next = [row[0] + gap(sound)]
    for (let j = 0; j < b.length; j++) {
      const swap = sound === b[j] ? 0 : NEIGHBOURS.includes(sound + b[j]) ? 0.5 : 1.25
      next.push(Math.min(row[j] + swap, row[j + 1] + gap(sound), next[j] + gap(b[j])))
    }
    row = next
  }
  return row[b.length]
}
