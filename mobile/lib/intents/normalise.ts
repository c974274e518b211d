/** One word in its plain form, and where it stands in the text as it was given. */
export type Word = { text: string; start: number; end: number }

/** In characters. Nothing longer is a command, so nothing longer is searched for one. */
export const LONGEST_REQUEST = 500

/** Lower case, contractions spelled out, and hesitations, stammers and usual mishearings mended. */
export function toWords(text: string): Word[] {
  const words: Word[] = []
  for (const found of text.matchAll(TOKEN)) {
    const span = { start: found.index, end: found.index + found[0].length }
    for (const part of spellOut(found[0])) words.push({ text: part, ...span })
  }
  return mend(words.filter((word) => !HESITATION.test(word.text))).filter(
    (word, index, all) => word.text !== all[index + 1]?.text || MAY_DOUBLE.test(word.text)
  )
}

/** The form that templates match: every word followed by one space. */
export function toLine(words: Word[]): string {
  return words.map((word) => `${word.text} `).join('')
}

/** The words that lie between two offsets of `toLine(words)`. */
export function wordsBetween(words: Word[], from: number, to: number): Word[] {
  let offset = 0
  return words.filter((word) => {
    const start = offset
    offset += word.text.length + 1
    return start >= from && start < to
  })
}

/** Words as the person gave them, with their capitals and the punctuation between neighbours. */
export function asGiven(text: string, words: Word[]): string {
  return words
    .map((word, index) => {
      const previous = words[index - 1]
      if (previous?.start === word.start) return ''
      const between = previous ? text.slice(previous.end, word.start) : ''
      return (/[a-z\d]/i.test(between) ? ' ' : between) + text.slice(word.start, word.end)
    })
    .join('')
    .replace(/\s+/g, ' ')
}

const TOKEN = /\d+(?:[:./-]\d+)*(?:(?:st|nd|rd|th)\b)?|[a-zà-öø-ɏͰ-῿぀-퟿]+(?:['’‘`´ʼ][a-z]+)*|[&@]/gi
const HESITATION = /^(u+[hm]+|e+r+m*|a+h+|e+h+|h+m+|mm+|oo+h*)$/
const MAY_DOUBLE = /^(\d+|ten|eleven|twelve|twenty|five|nine|one|zero)$/

const SPELLINGS = table(`
  can't cant cannot cannae = can not; won't wont = will not; shan't shant = shall not
  ain't aint = am not; let's lets = let us; im = i am; ive = i have; youre = you are
  youve = you have; theyre = they are; gonna = going to; wanna = want to; gotta = got to
  gimme = give me; lemme = let me; dunno = do not know; okay okey = ok; alright allright = all right
  yeah yep yup yea aye yeh = yes; nope nah = no; pls plz = please; thanks thankyou thx = thank you
  nevermind = never mind; checkin = check in; checkins = check ins; checkup = check up
  appt apointment appointement appoinment = appointment; appts = appointments
  calender calandar calander calandra = calendar; favorite = favourite; color = colour
  neighbor = neighbour; tmr tmrw tomorow tommorow tommorrow tomoro = tomorrow; tonite = tonight
  til till untill = until; medication medecine = medicine; meds medications = medicines
  gmail = email; halp hlep = help; cancle = cancel; remeber rember = remember; & = and; @ = at
  clementyne clemantine clementina clemintine = clementine; u = you; em = them
`)

const ENDINGS: [RegExp, string][] = [
  [/^(do|does|did|have|has|had|is|are|was|were|could|would|should|must|need)n'?t$/, '$1 not'],
  [/^(what|when|where|who|how|that|there|here|it|he|she)'?s$/, '$1 is'],
  [/^(everything|something|someone|somebody|nothing|all)'?s$/, '$1 is'],
  [/'m$/, ' am'],
  [/'ve$/, ' have'],
  [/'re$/, ' are'],
  [/'ll$/, ' will'],
  [/'d$/, ' would'],
  [/^h+e+l+p+$/, 'help'],
]

// Each pattern's first group is replaced. The words around it are only context.
const MISHEARINGS: [RegExp, string][] = [
  [/\b(e mail|e male|ee mail) /g, 'email'],
  [/\b(e mails|e males) /g, 'emails'],
  [/\b(?:my|any|new) (male) $/g, 'mail'],
  [/\b(o k) /g, 'ok'],
  [/\b(o clock) /g, 'oclock'],
  [/\b(p m) /g, 'pm'],
  [/\b(a m) /g, 'am'],
  [/\b(to morrow) /g, 'tomorrow'],
  [/\b(mid day) /g, 'midday'],
  [/\b(mid night) /g, 'midnight'],
  [/\b(fort night|fortnite) /g, 'fortnight'],
  [/\b(a point ments?|a point meant|appoint ment|a pointment) /g, 'appointment'],
  [/\b(?:dentists?|doctors?|hospital) (apartment|a ointment) /g, 'appointment'],
  [/^(at|ad|had|and) (?:a|an) (?:\S+ ){0,2}appointment (?:on|for|at|tomorrow) /g, 'add'],
  [/day (or|it) (?:\d\S*|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) $/g, 'at'],
  [/^(one|won|went|win) is my next /g, 'when'],
  [/^(starred|started|star|stark) my (?:check in|checking|chicken) /g, 'start'],
  [/^(moo|mood|moved|movie) (?:my|the) (?:\S+ ){0,2}(?:appointment|dentist|doctor) /g, 'move'],
  [/^(counsel|council|console) (?:$|it |that |my |the )/g, 'cancel'],
  [/\b(?:the|todays|tomorrows) (whether) /g, 'weather'],
  [/\b(?:do|start|begin|open) (?:my|the) (?:\w+ly |morning )?(chicken|checking) $/g, 'check in'],
  [/\b(?:take|took|taken|had) my (?:\S+ )?(peels|bills|pils|pearls) $/g, 'pills'],
  [/\b(?:my|no|chest) (pane|payne) /g, 'pain'],
  [/\b(full|fault|four|fool) watch /g, 'fall'],
  [/\b(?:not|to|hardly|barely) (breath|breeze|breed) $/g, 'breathe'],
  [/\bi have (falling|fall in|fall and|followed|pollen) (?:$|and |over |down |i )/g, 'fallen'],
  [/^(snoose|snoos|snews|snows|snoozed|snooze?s) /g, 'snooze'],
  [/^(un do|undue|and do) (?:$|that |it $)/g, 'undo'],
  [/\b(?:at|past) (to|too) (?:$|oclock |pm |thirty |fifteen |on |tomorrow )/g, 'two'],
  [/\b(?:at|past) (for|fore) (?:$|oclock |pm |thirty |fifteen |on )/g, 'four'],
  [/\b(?:at|past) (ate) /g, 'eight'],
  [/\b(?:at|past) (won) /g, 'one'],
  [/\b(ill) (?:take|skip|do|be|have|get|leave|go|pass) /g, 'i will'],
  [/\b(id) (?:like|love|rather|say|prefer) /g, 'i would'],
  [/\bmy (?:\S+ )?(names) (?!is |are )/g, 'name is'],
  [/\bmy (pains) (?!is |are )\S/g, 'pain is'],
  [/\bmy (moods) (?!is |are |been )\S/g, 'mood is'],
]

function spellOut(token: string): string[] {
  const word = token.toLowerCase().replace(/[’‘`´ʼ]/g, "'")
  const ending = ENDINGS.find(([pattern]) => pattern.test(word))
  const spelled = SPELLINGS.get(word) ?? (ending ? word.replace(...ending) : word)
  return spelled.replace(/'/g, '').split(' ')
}

function mend(heard: Word[]): Word[] {
  let words = heard
  let line = toLine(words)
  for (const [pattern, meant] of MISHEARINGS) {
    if (line.search(pattern) < 0) continue
    for (const found of [...line.matchAll(pattern)].slice(0, 8).reverse()) {
      const from = found.index + ` ${found[0]}`.indexOf(` ${found[1]} `)
      const wrong = wordsBetween(words, from, from + found[1].length)
      const span = { start: wrong[0].start, end: wrong[wrong.length - 1].end }
      const at = words.indexOf(wrong[0])
      const right = meant.split(' ').map((text) => ({ text, ...span }))
      words = [...words.slice(0, at), ...right, ...words.slice(at + wrong.length)]
    }
    line = toLine(words)
  }
  return words
}

function table(entries: string): Map<string, string> {
  const pairs = entries.trim().split(/\s*[;\n]\s*/)
  return new Map(
    pairs.flatMap((pair) => {
      const [spellings, plain] = pair.split(' = ')
      return spellings.split(' ').map((spelling) => [spelling, plain] as const)
    })
  )
}
