import type { IntentOf } from '../types'
import { say, type Phrasing } from './vocabulary'

export const SCREENS: Phrasing<string>[] = Object.entries({
  '/': 'home | main | start | front | first',
  '/today': 'today | timeline',
  '/settings': 'settings? | options | preferences',
  '/medicines': 'medicines? | pills? | tablets',
  '/appointments': 'appointments? | calendar | diary',
  '/check-in': 'check ins? | charts',
  '/email': '<email>',
  '/memory': 'memory | memories | [conversation] history',
  '/fall-watch': 'falls? (watch | detection | detector) | fallwatch | camera',
  '/coordinators':
    '[care] coordinators? | co ordinators? | [emergency] contacts | caregivers | carers',
  '/phrases': 'phrases | commands | what can i say',
  '/protection': 'protection | am i protected',
}).map(([path, name]) => ({
  action: path,
  say: say(`<open> [the | my] (${name}) [screen | page | tab | list]
    [show [me]] [the | my] (${name}) (screen | page | tab)`),
}))

export const SCREEN_SHORTCUTS: Phrasing<string>[] = [
  { action: '/', say: say('[go | go back | take me | back] home | [main] menu') },
  { action: '/today', say: say('show [me] today') },
  {
    action: '/settings',
    say: say(`
      [show [me] | change] [the | my] settings
      make the (text | writing | words) (bigger | larger | smaller)
      turn (on | off) [the] [web] (search | wake phrase)
      turn [the] [web] (search | wake phrase) (on | off) | change your voice
    `),
  },
  { action: '/memory', say: say('[show [me]] [my | your] (memory | memories)') },
  {
    action: '/fall-watch',
    say: say(
      `
      [start | show [me] | turn on | switch on] [the] fall (watch | detection)
      (watch | start watching) for falls
      `
    ),
  },
  {
    action: '/coordinators',
    say: say(
      '[show [me] | who (is | are) | add | change] [my | a] (coordinators? | emergency contacts?)'
    ),
  },
]

export const COMMANDS: Phrasing<Exclude<IntentOf<'app'>['action'], 'open' | 'away'>>[] = [
  {
    action: 'back',
    say: say(
      `
      [go | take me] back [(a | one) (page | screen | step)]
      [[go] [back] to] [the] (previous | last) (screen | page)
      close (this | that | the) (screen | page)
      `
    ),
  },
  {
    action: 'repeat',
    say: say(`
      repeat [that | it | yourself | what you [just] said | the question] [again]
      [say [that | it] | tell me [that] | come | read (it | that)] (again | once more |
          one more time)
      pardon [me] | sorry | i beg your pardon | what | what (did you [just] say | was that)
      i did not [quite] (hear | catch | get) [that | you | it | what you said] | i missed that
      i can not hear you
    `),
  },
  {
    action: 'slower',
    say: say(`
      [speak | talk | go | read | say (it | that)] [a bit | a little [bit] | much | even] (slower |
          [more] slowly)
      slow [it] down [a bit | a little]
      [you are | that is | you] [speak | talk | speaking | talking | going] [a bit | much |
          far] too (fast | quick | quickly)
      (not | do not (speak | talk)) so (fast | quickly)
    `),
  },
  {
    action: 'faster',
    say: say(`
      [speak | talk | go | read | say (it | that)] [a bit | a little [bit] | much | even] (faster |
          quicker | more quickly)
      speed [it] up [a bit | a little]
      [you are | that is | you] [speak | talk | speaking | talking | going] [a bit | much |
          far] too (slow | slowly)
    `),
  },
  {
    action: 'time',
    say: say(`
      [<tell> | do you know] (what time (is it | it is) | [what is] the [current] time [and (date |
          day)] | what the time is) [now | right now]
      time | (do you have | have you got) the time
      what (time and day | day and time | date and time | time and date) is it
      what is the (date | day) and time
    `),
  },
  {
    action: 'date',
    say: say(`
      [<tell> | do you know] (what | which) (day [of the (week | month)] | date | month |
          year) (is it | it is | is this | is today | are we (on | in)) [today | now]
      [<tell> | what is | do you know] (the | todays) (date | day) [today] | what is today | date
      is (it | today) (monday | tuesday | wednesday | thursday | friday | saturday | sunday) [today]
    `),
  },
  {
    action: 'undo',
    say: say(
      `
      undo [that | it | this | the last (one | thing) | what i [just] did] | take (that | it) back
      put it back | that was a mistake | i made a mistake | i did not mean (that | to)
      `
    ),
  },
  {
    action: 'stop-alarm',
    say: say(`
      (stop | silence | mute | cancel | (turn | switch | shut) off) [the | that | this] (alarm |
          siren | noise | beeping | ringing)
      (turn | switch | shut) (the | that | this) (alarm | siren | noise) off | alarm off
    `),
  },
  {
    action: 'stop',
    say: say(`
      stop [it | that | now | talking | speaking | reading | listening] | [be] quiet | hush | shush
      shut up | silence | [that is] enough
      cancel [that | it] | never mind | forget [about] it | nothing | that is all | go to sleep
    `),
  },
  {
    action: 'phrases',
    say: say(`
      [<tell>] what [else | all | (sort | sorts | kind | kinds | type | types) of things |
          things] ((can i | i can | do i | should i) (say [to you] | ask [you]) | (can you |
          you can) (do [for me] | help [me] with))
      how (can you help [me] | do i use (you | this [app]) | does this [app] work)
      [<tell> | what are] [the | your] [voice] commands
    `),
  },
  {
    action: 'returned',
    say: say(`
      (i am | we are | i have come) (back [home] | home) [now | again | from *] | i have returned
      i am (not | no longer) away [any more | anymore]
      (resume | restart) [my | the] alerts | turn [my | the] alerts back on
    `),
  },
  {
    action: 'protected',
    say: say(`
      am i [still] (protected | covered | safe)
      check (that | if | whether) (i am protected | everything is working)
      is everything (working | set up) [properly | ok]
      (check | test) (my protection | yourself | everything)
      (run | do) a (safety | protection) check | are (you | my alerts) working [properly]
    `),
  },
  {
    action: 'sent-today',
    say: say(`
      [<tell>] what [data | information] (did you | have you | you | you have | was |
          has been) (send | sent | share | shared) [out] [about me] [today]
      what [has] left (my | the | this) (phone | device) [today]
      (did | have) you (send | sent | share | shared) anything [today]
    `),
  },
]

export const AWAY = say(`
  ((i am | we are | i will be | we will be | i am going to be) [going] (away | on (holiday |
      vacation | a trip) | (in | into) [the] hospital | out of town) [now | [from] today] |
      pause [my | the] alerts) [(until | back | and [i will be] back) {until} | for {span}]
`)
