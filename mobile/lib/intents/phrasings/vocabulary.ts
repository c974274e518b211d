import { template, type Template } from '../template'

export type Phrasing<Action> = {
  action: Action
  say: Template
  /** The phrasing does not count when this is anywhere in the request. */
  unless?: Template
}

/** Compiles phrasings that may use the words below. */
export function say(phrasings: string): Template {
  return template(phrasings, vocabulary)
}

const vocabulary = {
  tell: `
    (tell | show | read | give) [me | us] [out] | list | check [on] | let me (know | see | hear)
    know | see | hear
  `,
  open: `
    open [up] | (go | go back | switch | take me [back] | navigate) to | (bring | pull) up | display
  `,
  pills: `
    pills? | tablets? | medicines? | doses? | capsules? | prescriptions? | drugs | inhaler
    painkillers? | antibiotics? | vitamins? | eye drops
    `,
  drug: `
    aspirin | paracetamol | tylenol | ibuprofen | advil | insulin | warfarin | statins? | metformin
    codeine | morphine
    naproxen | antihistamines? | laxatives? | steroids | blood thinners?
  `,
  calendar: 'calendars? | diary | schedules? | agenda | planner',
  event: 'appointments? | meetings? | events? | reminders? | engagements?',
  visit: `
    dentists? | dental | doctors? | dr | gp | nurse | hospital | clinic | surgery | physio
    physiotherapy | physiotherapist | therapy | therapist
    opticians? | optometrist | (eye | blood | hearing) (test | exam) | chiropodist | podiatrist
    cardiologist | specialist | consultant | audiologist
    check up | scan | x ray | dialysis | (flu | covid) (jab | shot) | vaccination | haircut
    hair cut | hairdressers? | barbers? | vets?
  `,
  outing: `
    lunch | dinner | breakfast | brunch | (coffee | tea) (with | morning) | party | birthday
    anniversary | church | bingo | bridge | choir | class | club | visit | wedding | funeral
    `,
  booked: '<event> | <visit> | <outing> | <calendar>',
  email: 'emails? | mails? | inbox | mailbox',
  relative: `
    [eldest | oldest | youngest | best | late | little | big] (daughters? | sons? | wife | wifes |
        husbands? | partners? | sisters? | brothers? | mothers? | fathers? | mums? | moms? | dads? |
        granddaughters? | grandsons? | grandchild | grandchildrens? | grandkids | childrens? |
        kids | nieces? | nephews? | cousins? | aunts? | uncles? | friends? | neighbours? | carers? |
        caregivers? | doctors? | gp | nurses? | dentists? | pharmacists? | cleaners? | dogs? |
        cats? | pets?) [in laws?]
  `,
  detail: `
    [first | last | full | middle | maiden | preferred] name | nickname | surname | birthday
    date of birth | [wedding] anniversary | age
    address | postcode | blood (type | group) | favourite _ [_] | hobby | hobbies | allergies
    pharmacy | home town | hometown
  `,
  belonging: `
    keys? | glasses | spectacles | wallet | purse | handbag | passport | hearing aids? | remote
    stick | cane | teeth | dentures | will | cheque book | checkbook
    `,
  weather: `
    weather | forecast | rain | raining | rainy | snow | snowing | sunny | cloudy | windy | humid
    humidity | umbrella | raincoat | storms? | stormy
    thunderstorms? | foggy | fog | frost | frosty | icy | pollen | sunrise | sunset | drizzle | hail
    sleet | precipitation | heatwave
  `,
  news: 'news | headlines? | current (events | affairs)',
  // What the app cannot act on. These keep "add milk to my list for Friday" out of the calendar.
  elsewhere: `
    playlists? | songs? | music | album | radio | podcasts? | audiobook | audio book
    (shopping | grocery) list | recipes? | jokes? | lights? | lamp | thermostat | oven
    taxi | cab | uber | flights? | hotel | tickets? | rental | bank | account | card | dollars
    bills? | pin | order | tweet | twitter | facebook | instagram | timer
  `,
  word_game: `
    spell | spelled | spelt | spelling | define | definition | translate | meaning of | mean $
    (you | i | to) say * in _ $ | jokes? | poem | story | stories | riddle | facts?
    `,
}
