import { splitSentences } from '@clementine/contract/sentences'

/** Adds a stretch of speech to a draft, turning "comma" and its like into marks. */
export function addDictation(draft: string, heard: string): string {
  const added = tidy(heard.trim().replace(SPOKEN_MARK, toMark))
  const before = draft.replace(/ +$/, '')
  if (!before) return endSentence(capitalised(added.replace(/^[\s,.;:!?]+/, '')))
  // A mark said after a pause takes the place of the full stop that the pause was given.
  if (/^[,.;:!?]/.test(added))
    return endSentence(before.trimEnd().replace(/[.,]$/, '') + capitalised(added))
  const gap = !added || before.endsWith('\n') || added.startsWith('\n') ? '' : ' '
  return endSentence(endSentence(before) + gap + capitalised(added))
}

export function withoutLastSentence(draft: string): string {
  const last = splitSentences(draft).pop() ?? ''
  return draft.slice(0, draft.lastIndexOf(last)).trimEnd()
}

const MARKS: Record<string, string> = {
  comma: ',',
  fullstop: '.',
  period: '.',
  questionmark: '?',
  exclamationmark: '!',
  exclamationpoint: '!',
  semicolon: ';',
  colon: ':',
  newline: '\n',
  newparagraph: '\n\n',
  nextparagraph: '\n\n',
}

// A recogniser puts marks of its own around the spoken one.
const SPOKEN_MARK =
  /([,.?!]?) ?\b(comma|full[ -]?stop|period|question mark|exclamation (?:mark|point)|semi[ -]?colon|colon|new ?line|(?:new|next) paragraph)\b(?!['’-])[,.?!]?/gi

const NOUN_BEFORE =
  /\b(?:an?|the|my|his|your|their|our|no|(?:a|the|this|that) (?:very )?(?:long|short|brief|hard|difficult|rough|quiet|busy|big|whole)|trial|grace|recovery|notice|(?:a|the) (?:waiting|rest|time)|(?:on|in|of) her)$/i
const NOUN_AFTER = /^ (?:of (?!course)|(?:cancer|surgery|screening|drama|pain)\b)/i

function toMark(found: string, lead: string, name: string, at: number, all: string): string {
  const isNoun =
    (!lead && NOUN_BEFORE.test(all.slice(Math.max(0, at - 30), at))) ||
    (found.endsWith(name) && NOUN_AFTER.test(all.slice(at + found.length, at + found.length + 30)))
  if (isNoun) return found
  const mark = MARKS[name.toLowerCase().replace(/[ -]/g, '')]
  return mark.startsWith('\n') ? lead + mark : mark
}

function tidy(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/(^|\s)i(?=[\s,'’]|$)/g, '$1I')
}

function capitalised(text: string): string {
  return text.replace(/(^|[.!?] |\n)[a-z]/g, (start, _, at: number) =>
    /\b(?:[ap]\.m|e\.g|i\.e|etc)$/.test(text.slice(Math.max(0, at - 4), at))
      ? start
      : start.toUpperCase()
  )
}

function endSentence(text: string): string {
  return !text || /[.!?,:;…\n]["'”’)]*$/.test(text) ? text : `${text}.`
}
