import type { IntentOf } from '../types'
import { say, type Phrasing } from './vocabulary'

export const EMAILS: Phrasing<IntentOf<'email'>['action']>[] = [
  {
    action: 'next',
    say: say('[read [me] | go to | skip to | on to] [the] next [one | email | mail | message]'),
  },
  {
    action: 'rest',
    say: say(
      `
      (read [me] | hear) the (rest [of (it | the (email | message))] | whole (thing | email |
          message) | earlier messages?)
      the rest | read (on | more) | (keep | continue | carry on) reading
      `
    ),
  },
  {
    action: 'reply',
    say: say(`
      (reply | respond | write back | (send | write | dictate) a reply) [[to] (it | that | this |
          him | her | them | (the | this | that) [last | latest] (email | mail | message | one))]
      send [it | (my | the) (reply | draft)]
      read (it back | [back] (my | the) (reply | draft) [back]) [to me] | add more
      answer (it | him | her | them | (the | this | that) (email | message))
      (reply | respond | write back | (send | write) a reply) to [(the | that) [last |
          latest] (email | mail | message | one) from] {sender} [[last | latest] (email | mail |
          message)] [(saying | and | that | with) *]
    `),
    unless: say('<elsewhere> | to me | my name'),
  },
  {
    action: 'read',
    say: say(`
      (read | open | play | hear) [me] [out] [the | my | any] [last | latest | new | newest] (one |
          emails? | mails? | messages?) from {sender}
      (read | hear) [me] [out] [all] [the | my | that | this] [first | last | latest | new |
          newest | unread | recent | most recent] (emails? | mails? | messages?) [out |
          aloud] [to me]
      read [me] (it | that | the (first | last | latest | newest) one) [out | aloud] [to me] | read
      read [me] [out] {sender} [last | latest | new] (emails? | message)
      what does {sender} email say | what did {sender} (write | say in (his | her | the) email)
    `),
  },
  {
    action: 'check',
    say: say(`
      [<tell> [for] | refresh | look at | get | what is in | (is there | ^) anything [new] in] [my |
          the] [new | unread | latest | recent] <email>
      [(do | did | have) i (have | get | got | gotten | had | receive | received) | have i | (is |
          are) there | check for] [any | an | a] [new | unread] (emails? | mails? |
          messages?) [from {sender}] [for me] [today | yet | this morning]
      check my messages | how many [new | unread] (emails | messages) *
      (has | did) {sender} (email | emailed | written [to] | write [to]) me [back] [today | yet]
      (has | did) {sender} (emailed | replied | reply | written | write back) [today | yet]
    `),
  },
  {
    action: 'unclear',
    say: say(
      `
      (delete | forward | archive | bin | remove) [all] [this | that | the | my] (emails? |
          messages?) *
      `
    ),
  },
  {
    action: 'compose',
    say: say(`
      (send | write | compose | draft | start | dictate | create) [a | an] [new | quick] (email |
          mail) [to {sender} [(saying | and | that | about | with | to) *]]
      (send | write) {sender} an email *
    `),
  },
]
