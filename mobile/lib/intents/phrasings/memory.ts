import type { IntentOf } from '../types'
import { say, type Phrasing } from './vocabulary'

/** With no `{content}`, a statement or question is its own content. The first that fits wins. */
export const MEMORIES: Phrasing<IntentOf<'memory'>['action']>[] = [
  {
    action: 'about-me',
    say: say(`
      [<tell>] (what | everything | all) [else] [do | have] you [have] (know | remember | learned |
          learnt | remembered | saved) about me
      [<tell>] what [do] you remember | tell me about (me | myself)
    `),
  },
  {
    action: 'forget',
    say: say(`
      forget [(what | everything | all) (i [just] (said | told you) | you know) about | about |
          that] {content}
      (delete | erase | remove) (the (memory | fact | note) (about | that | of) | what (i (said |
          told you) | you (know | remember)) about) {content}
      (delete | erase | clear | wipe) [all] [of] [my | your | our | the] (memory | memories |
          conversations? | [conversation | chat] history)
      (do not remember | stop remembering) that {content}
    `),
    unless: say('forget (me not | it)'),
  },
  {
    action: 'recall',
    say: say(
      `
      what did i (tell you | say) about {content} | what do you remember about {content}
      do you remember {content}
      `
    ),
  },
  {
    action: 'recall',
    say: say(`
      [<tell> | do you know | remind me [of] | remember] (who | what | when | how old) (is | are |
          was) my (<relative> [called | names? | <detail>] | <detail>) [again]
      (<tell> | do you know | remind me [of] | remember | say) [who | what |
          when] my (<relative> (is | are | names? | <detail>) | <detail>) [is] [called]
      what do you know about my _ [_] | tell me about my <relative> | who am i | how old am i
      where do i live | (when | where) was i born | what am i allergic to
      where (does | do) my <relative> (live | work)
      what [_] do i (like | love | enjoy | prefer) [to _] | what do you call me
      where ((is | are) | (did | do | have) i (put | leave | left | keep)) (my |
          the) [_] <belonging>
      remember (where | what | who | when) *
      i ((do not | can not) (remember | think) where [i (put | left)] | can not find |
          [have] lost) (my | the) [_] <belonging> [is | are]
    `),
  },
  {
    action: 'unclear',
    say: say('[help me [to]] remember [something | this | that] [for me] | (make | take) a note'),
  },
  {
    action: 'remember',
    say: say(
      `
      (remember | do not forget | (keep | bear) in mind | (make | take) a note | you should know |
          for future reference) [that | this] {content}
      note that {content}
      `
    ),
    unless: say('<calendar> | (forget | remember) (me | it | now) $'),
  },
  {
    action: 'remember',
    say: say(`
      [no] my [new | other] <relative> ((is | are | was) (called | named) | (lives | live | works |
          work) (in | at | near | as | next) | (<detail> | names) (is | are)) _ *
      [no] ((she | he) is (called | named) | (her | his) name is) _ [_]
      [no] my <detail> (is | are) _ * | _ [_] is my (<relative> | name)
      i have [got] _ <relative> (called | named) _ *
      i (live (in | at | with) | was born | grew up in | am allergic to | used to (be a | be an |
          work)) _ *
      i live alone | i am _ [_] years old
      i (keep | put | have put) (my | the) [_] <belonging> (in | on | under | behind | by) _ *
      (my | the) [_] <belonging> (is | are) (in | on | under | behind | by) _ *
    `),
    unless: say(
      `
      what | who | where | when | how | why | (can | could | do | will) you | play
      is (wrong | not | coming)
      `
    ),
  },
  {
    action: 'remember',
    say: say(`
      [from now on] [you can | you may | you should] [just] (call me | start calling me |
          refer to me as | address me as) _ [_] [from now on]
      [i (prefer | like) to | i] (be called | go by) _ [_]
    `),
    unless: say(
      `
      me (a | an | the | at | in | on | back | later | tomorrow | when | if | something | by |
          this | that | what | now)
      <elsewhere> | by (bus | train | car)
      `
    ),
  },
  {
    action: 'remember',
    say: say(
      `
      i [really] (like | love | enjoy | prefer | hate | dislike | do not like |
          can not stand) _ [_] [_] [_]
      `
    ),
    unless: say(
      `
      you | your | it | this | that | these | those | them | him | her | myself | my life | being
      how | what | when | (like | love | prefer) (to | a | an | some)
      `
    ),
  },
]

/** A relative and one more word, which is a fact only if that word is a name. */
export const RELATIVE_IS = say('my <relative> is [dr | doctor | mr | mrs] _')
