import { template } from '../template'

const vocabulary = {
  very: `
    very | really | so | too | terribly | awfully | extremely | badly | all | still | suddenly
  `,
  i_am: '(i am | i feel | i am feeling | i have gone | i have come over) [<very>] [<very>]',
  i_have: 'i (have [got | had] | got | am having | am getting | keep getting | feel | can feel)',
  i_did: 'i [have | had | might have | may have | must have] [just | accidentally | only gone and]',
  cannot: `
    [i] [just | still | really] (can (not [i] | hardly | barely) | [am] (unable |
        not able) to) [seem to]
    `,
  someone: 'someone | somebody | anyone | anybody',
  other: `
    he | she | <someone>
    my (husband | wife | partner | friend | mum | mom | mother | dad | father | son | daughter |
        sister | brother | neighbour | carer)
    `,
  call: 'call | phone | ring | dial | get | fetch | send [for] | contact | alert',
  number: `
    911 | 999 | 112 | 000 | 9-1-1 | 9-9-9 | 9 1 1 | 9 9 9 | nine (one one | nine nine | eleven)
    one one two | triple (zero | nine)
    `,
  rescue: `
    [an | the | a] (ambulance | paramedics? | police | cops | fire (brigade | department | service |
        engine))
    [the] emergency (services? | number | contacts? | $) | <number>
  `,
  limb: `
    [left | right] (head | hip | legs? | arms? | back | neck | ankle | wrist | shoulder | knee |
        side | hand | ribs?)
  `,
  awful: `
    bad | severe | terrible | awful | crushing | sharp | sudden | unbearable | horrible
    excruciating | dreadful | stabbing
    `,
  pills: 'pills? | tablets? | medicines? | capsules | doses? | insulin | painkillers',
  took: '(<i_did> | <other> [has] | ^) (took | taken | swallowed | injected)',
  room: 'bath | bathroom | shower | toilet | bedroom',
  floor: '[the] [_] (floor | ground)',
  urgently: `
    now | right now | right away | quick | quickly | urgently | immediately | here | please | fast
    `,
  ends: `
    $ | i | and | but | my | it | please | help | <someone> | call | there | can | clementine
    hurry | quick | quickly | something | he | she | dear | so | because
  `,
}

/** A statement or demand that means an emergency wherever it stands in what is said to the app. */
export const EMERGENCY = template(
  `
  (<i_did> | <other> [has] [just]) (fallen | fell | slipped | tripped | collapsed | fainted |
      blacked out | passed out | toppled | tumbled)
  (<i_did> | <other> [has] | ^ [just]) (had | taken | took) (a | another) [bit of a | _] (fall |
      tumble | seizure | heart attack | stroke)
  ^ [have | just] (fallen | fell) (over | down | off | out of | and | in the | on the | $)
  <i_did> had an accident | my (legs? | knees?) [have | has] (given | gave) (way | out)
  i do not think i can (get up | stand [up] $ | move | breathe)
  (i am | i have been | <other> is | ^) [still] [lying | laying | stuck | down | flat] on <floor>
  (i am | ^) (stuck | trapped | pinned) (under | in the (bath | bathtub | tub | shower | toilet |
      bathroom | lift) | on the (toilet | stairs))
  i am (trapped | falling $ | drowning | in danger | in agony | being (attacked | robbed | hurt))
  <cannot> (get [myself] [back] up | stand (up | <ends>) | get off (<floor> | the toilet) |
      get out of (bed | [the | my] (bath | bathtub | tub | shower | chair)))
  <cannot> (breathe | breath | (catch | get) my breath | get [any | enough] air)
  <cannot> (move | walk | see | speak | talk | swallow) [properly | right | clearly | straight |
      a muscle | at all | anything | anymore | any more] (<ends>)
  <cannot> ((move | feel | lift | raise) (my | one) (<limb> | face) | see out of |
      get my words out | stop [the] (bleeding | vomiting) | wake (him | her | <other>))
  (my | his | her) breathing (is | has (got | gone)) [<very> | getting] (bad | worse | difficult |
      funny | laboured | labored)
  (trouble | difficulty | problems? | difficulties | hard time) breathing
  (struggling | hard | difficult | fighting | hurts) to breathe
  (gasping | fighting | struggling) for (air | breath)
  (<i_am> | ^) (short of breath | breathless | choking | suffocating)
  i am <very> out of breath
  (<i_have> | there is | ^) [a | an | some | this] [<very>] [<awful>] (chest (pains? | tightness |
      pressure) | (pains? | pressure | tightness | weight | tight feeling) (in | on |
      across) [the [_] _ of] (my | the) chest)
  pains? [going | running | shooting] down my [left] arm
  (my | ^) chests? [is | feels | [has] gone] [<very>] (hurts | hurting | tight | painful | heavy |
      aches | aching | burning | killing me | being crushed)
  my hearts? [is] [<very>] (racing | pounding | hurts | hurting | stopping)
  (i am | <other> is | i (might | may | could | must) be | am i | ^) having (a | an |
      another) [_] (heart attack | stroke | seizure | fit | asthma attack | allergic reaction |
      emergency | hypo)
  (it | this) (is | might be | may be | could be | feels like) a (heart attack | stroke | seizure)
  (my | his | her | ^) (faces? | mouths?) [is | has | feels | looks] [gone] [<very>] (drooping |
      drooped | droopy | dropped | numb | lopsided)
  my [left | right] (arms? | legs? | side) (is | are | [has | have] gone | went | feels |
      is going) [<very>] (numb | dead | limp | paralysed | paralyzed)
  my (left | right) (arm | side) (is | has gone | went | feels) [<very>] weak
  (numb | weak | numbness | weakness) [all] (on | down | in) (one | my left | my right) side
  side of my (body | face) (is | has gone | went | feels) [<very>] (numb | weak | dead | drooping)
  my (speech | words) (is | are | has gone | sounds) [<very>] (slurred | slurring | jumbled)
  i am slurring
  my (throat | tongue | lips) (is | are | has | have) (closing | swelling | swollen up |
      turning blue | gone blue)
  worst headache (of my life | ever | i have)
  (i am | <other> is | my <limb> is) [<very>] bleeding
  bleeding (badly | heavily | a lot | everywhere)
  (will | does) not stop bleeding | bleeding (will | does) not stop | blood everywhere
  (is | losing | lost | ^) (a lot of | lots of | so much) blood
  (coughing | vomiting | throwing | spitting | coughed | vomited | threw) [up] blood
  <i_did> [<very>] ((hit | banged | cracked | bashed | cut | split) my head | (broke |
      broken) (my <limb> | something | a bone) | (hurt | injured | cut | burnt | burned |
      scalded) myself | (burnt | burned | scalded) my <limb> | (cut | hurt) my _ [<very>] badly)
  my <limb> (is | might be | may be | feels) broken
  i am [<very> | seriously] (hurt | injured | dying | going to die) [badly | here] (<ends>)
  i am in [<very>] <awful> pain
  (i am | i feel like i am) (going to | about to) (faint | pass out | collapse | black out)
  <i_am> faint | i am (passing out | fainting)
  (i am | i feel) (seriously | very | really | terribly) (ill | unwell)
  something is [<very> | seriously] wrong with (me | my heart) | my <limb> is (trapped | stuck)
  my [blood] sugar is (<very> | dangerously) low
  <other> (is | has) [<very>] (not breathing | stopped breathing | unconscious | unresponsive |
      choking | not responding | not moving)
  <other> will not wake
  <took> [far | way] too (many | much) (<ends> | [of] [my | the] [_] <pills> | of (them | it |
      my _) | _ $)
  <took> ([about] (ten | twelve | fifteen | twenty | thirty | forty | fifty | 10 | 12 | 15 | 20 |
      30 | 40 | 50) [of my] | (a lot | lots | loads | a handful | a bottle) of [my]) [sleeping |
      pain] (pills | tablets | painkillers | paracetamol | aspirin | tylenol)
  <took> all [of] my [_] <pills> at once
  <took> all [of] my (sleeping (pills | tablets) | painkillers)
  <took> more [_] than i (should | was supposed | meant)
  <i_did> had too (many | much) [of my] [_] <pills>
  <took> (an overdose | [a] (double | triple) [my | the] dose | (a | the) (whole | entire) (bottle |
      packet | pack | box) | the wrong [_] <pills> | (<someone> elses | my (husbands |
      wifes)) <pills>)
  <took> ((my | the) [_] _ | it | them) twice [today | this morning] (<ends> | by (mistake |
      accident))
  <i_did> (overdosed | double dosed)
  <i_did> (swallowed | drunk | drank) [some | a] (bleach | poison | battery | cleaner)
  (house | kitchen | flat | apartment | room | bedroom | stove | cooker | oven | pan | bed |
      something | building | i | clothes | toaster) [is | am | are | has] (on fire | caught fire)
  there is (a fire | a gas leak | [a lot of] smoke) (<ends> | in (my | the | here) | coming |
      everywhere | upstairs | downstairs)
  i [can] smell (gas | smoke) | (full of | filling with) smoke
  (smoke | fire | monoxide) (alarm | detector) (is (going | ringing | sounding) | has gone off |
      went off)
  <someone> (is (breaking | trying to break) | [has] (broken | broke)) (in | into)
  <someone> is (attacking | hurting | hitting) me
  (there is (an intruder | a burglar | <someone> | a stranger) | <someone> is) in (my |
      the) (house | home | flat)
  there is (an intruder | a burglar)
  i [just | really] (want to | wish i could | would like to) die | wish i (was | were) dead
  (i am | i would be) better off dead
  (to | will | might | could | of | about | like) (kill | killing | harm | harming | hurting |
      hang) myself
  (want | going) to hurt myself
  (end | ending | take | taking) my [own] life | (to | of | about | like) (end | ending) it all
  <i_am> suicidal | (thinking (of | about) | to commit) suicide | suicidal thoughts
  i do not want to (live | be alive | go on [living] | be here (anymore | any more)) (<ends> |
      anymore | any more | any longer)
  i can not go on (<ends> | anymore | any more | like this)
  (<call> | need | want) [me | us | for] <rescue>
  <call> [me | for] [some] help [<urgently>] (<ends>)
  (^ | ok | please | you | just | yes | no | and) (<call> | tell) (<someone> | my (coordinators? |
      carer | caregiver | emergency contacts?)) [for me | to come] [<urgently>] (<ends>)
  (i [<very> | urgently] need | ^ need | i want) [some | urgent | medical | emergency] (help |
      assistance | attention) [<urgently>] (<ends> | (getting | to get) (up | out of | off) |
      standing | breathing | in (here | the <room>))
  (i need | get [me] | call | send for) (a | the) doctor (now | right (now | away) | quick |
      quickly | urgently | immediately)
  (i need | (^ | please | <someone>) (get [me] | call | fetch)) a doctor (<ends>)
  (^ | please) (get | fetch | call | ring | phone) [my] _ [here] (quick | quickly |
      urgently) (<ends>)
  i need <someone> (to come | here) [<urgently>] (<ends>)
  (need to (go | get) | take me | get me) to (a and e | [the] emergency room | [the] hospital (now |
      right now | quick | quickly))
  (take | get) me to [the | a] hospital (<ends>)
  (it is | this is | i have | there is | ^) [an | a] [medical | real] emergency (<ends>)
  (raise | sound) the alarm | send (an | the | a help) (alert | sos) (<ends>)
  <someone> [please | to] [come [and]] help [me | us] (<ends>) | help me [get] (up | off <floor>)
  (please | ^) help [me] [<urgently>] (<ends> | the)
  `,
  vocabulary
)

/** Not plainly an emergency, but not to be passed to a chat model either: help is offered. */
export const UNWELL = template(
  `
  (<i_am> | ^ [feeling] [<very>]) [a bit | a little | quite | rather] (dizzy | giddy | lightheaded |
      light headed | woozy | unwell | ill | poorly | shaking | shaky | wheezing | numb | clammy |
      confused $ | sick (<ends>))
  i (feel | am feeling | have come over) [<very> | a bit] (funny | strange | weird | odd |
      peculiar | weak)
  i am [<very>] (in trouble | (stuck | lost | scared | frightened | terrified) (<ends>) | not safe |
      being sick | vomiting | throwing up)
  (i do not feel | (i am | ^) not [feeling]) [at all] [<very>] (well | right | safe) [at all |
      today] (<ends>)
  i (have been | keep being) sick
  <cannot> (stop (shaking | coughing | being sick) | shift | budge | keep (awake | anything down))
  i [have] (gone | went | keeled) over (<ends> | on my)
  i [have] (lost my balance | (hurt | twisted | sprained | cut | banged) my _)
  (having | had) a (panic attack | funny turn | dizzy spell)
  <i_have> (palpitations | a [_] fever | a <awful> (headache | pain))
  my (vision | eyesight | sight) (is | has gone | went) [<very>] (blurry | blurred | funny | dark)
  my (blood pressure | [blood] sugar | pulse | heartbeat) is <very> (high | low | fast | slow)
  something is [<very>] (wrong | not right) (<ends>)
  <took> (four | five | six | seven | eight | nine | 4 | 5 | 6 | 7 | 8 | 9) [of my] (sleeping _ |
      painkillers | paracetamol | tylenol | aspirin)
  `,
  vocabulary
)

/** Too common in other talk to count unless nothing else is said. */
export const CRY = template(
  `
  help [me | us] | (can | could | will) <someone> [please] help [me]
  (i need | need | <call> [for]) help | <call> <someone> | sos | s o s | mayday
  [medical] emergency | ambulance | police | fire
  heart attack | stroke | seizure | overdose | choking | bleeding | intruder | save me
  come (quick | quickly)
  911 | 999 | <cannot> (move | stand) | i am (hurt | stuck | not (ok | all right))
  `,
  vocabulary
)

export const AROUND_A_CRY = template(
  `
  <urgently> | <someone> | hey | clementine | oh | no | yes | ok | ow | ouch | god | my god | dear
  hello
  hurry [up] | and | i think | over | down | again | badly | it hurts | i am (scared | frightened)
  (in | on | off | out of | down) [the | my] (floor | stairs | steps | bed | bath | bathroom |
      shower | kitchen | garden | hall | chair | wheelchair | toilet | bedroom)
  `,
  vocabulary
)

/** Said before a cry, and no part of it. */
export const CALLING_OUT = template('^ <word> [<word>] [<word>] [<word>]', {
  word: 'hey | clementine | oh | no | yes | ok | dear | god | please | hello | quick',
})
