export type DraftCommand = { action: keyof typeof DRAFTING } | { action: 'append'; words: string }

/** A command is the whole utterance, so the same words inside a sentence stay part of the reply. */
export function readDraftCommand(text: string): DraftCommand | null {
  const action = match(DRAFTING, text)
  if (action) return { action }
  const words = /^\W*(?:please )?(?:also )?add(?: more| this)?[\s,.:]+(\S[^]*)/i.exec(text)?.[1]
  return words ? { action: 'append', words } : null
}

export function readInboxCommand(text: string): keyof typeof READING | null {
  return match(READING, text)
}

/** 1 for "read the second one", and 0 when no place is named. */
export function placeIn(text: string): number {
  return PLACES.findIndex((place) => text.toLowerCase().includes(place)) + 1
}

const PLACES = ['second', 'third', 'fourth', 'fifth']

const DRAFTING = {
  more: /^(?:(?:add|say) (?:some |a bit |a little )?more(?: to it)?|add(?: something(?: else)?| to it)?|more|continue|keep going|carry on|(?:im )?not (?:done|finished)(?: yet)?)$/,
  'delete-last':
    /^(?:(?:delete|remove|erase|take out|undo|scratch) (?:the |that |my )?last (?:sentence|bit|part|line)|(?:scratch|strike|delete) that)$/,
  restart:
    /^(?:(?:start|begin) (?:it )?(?:again|(?:all )?over(?: again)?|afresh)|(?:delete|clear) (?:it all|everything))$/,
  'read-back':
    /^(?:read (?:(?:it|that|my reply|the reply)(?: back| again| out)?|back)(?: to me)?|(?:im |i am |ive |all )?(?:done|finished)|that(?:s| is) (?:all|it)|again|repeat(?: that| it)?|say (?:that|it) again)$/,
  pause:
    /^(?:stop(?: dictating| dictation| listening)?|cancel(?: it| that| (?:the|this|my) (?:reply|email|message))?|(?:dont|do not) send(?: it| that| this)?|save it(?: for later)?)$/,
}

const READING = {
  read: /^(?:yes )?read (?:it|them)(?: out| to me)?$/,
  next: /^(?:(?:read )?(?:the )?next(?: one| e ?mail| message)?|skip (?:this|that) (?:one|e ?mail|message))$/,
  again: /^(?:(?:(?:read|say) (?:it |that )?)?again|repeat(?: it| that)?|once more)$/,
  rest: /^(?:(?:read )?(?:me )?the rest(?: of it)?|read (?:more|on)|keep reading)$/,
  reply: /^(?:reply|answer|respond|write back)(?: to)?(?: it| that| this| her| him| them)?$/,
}

const COURTESY =
  /^(?:(?:please|ok|okay|oh|um|uh|er|no|now|sorry|actually|lets|can you|could you|id like to|i want to) )+|(?: (?:please|thanks|thank you))+$/g

function match<K extends string>(commands: Record<K, RegExp>, text: string): K | null {
  if (text.length > 100) return null
  const words = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,!?"“”-]+/g, ' ')
    .trim()
    .replace(COURTESY, '')
  return (Object.keys(commands) as K[]).find((name) => commands[name].test(words)) ?? null
}
