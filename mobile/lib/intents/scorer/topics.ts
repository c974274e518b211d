import { template, type Template } from '../template'

/** Words of one kind share a feature, so what is learned of "umbrella" also holds for "wellies". */
export const TOPICS: Record<string, string> = {
  weather: `weather forecast rain rainy rainfall snow snowy snowfall sunny sunshine cloud cloudy
    overcast wind windy breezy gale humid humidity muggy storm stormy thunder thunderstorm lightning
    fog foggy mist frost frosty icy hail sleet drizzle downpour precipitation heatwave blizzard
    hurricane tornado climate meteorological pollen uv sunrise sunset celsius fahrenheit`,
  warmth: `hot hotter hottest cold colder coldest warm warmer warmest cool cooler chilly freezing mild
    temperature temp degree wet dry outside outdoors sun sky skies conditions`,
  clothes: `umbrella brolly coat raincoat jacket sweater jumper cardigan scarf gloves mittens hat boots
    wellies galoshes shorts sandals sunglasses sunscreen sunblock shovel wear`,
  news: `news headline breaking newspaper bbc cnn fox nbc abc cbs npr msnbc reuters guardian journal
    espn article trending gossip scandal controversy`,
  affairs: `politic political election policies president presidential minister government parliament congress
    senate senator governor mayor council policy vote poll campaign referendum war protest strike
    attack earthquake flood crime economy stock inflation immigration brexit trump obama biden putin
    international national nation world global royal court debate`,
  sport: `football soccer cricket tennis golf rugby baseball basketball hockey nba nfl match league highlights playoffs tournament
    championship olympics race won winner winning sport`,
  outing: `concert festival fair exhibit exhibition theatre theater cinema museum market parade circus
    gig carnival entertainment activity activities attraction nightlife performance comedy happening`,
  nearby: `local locally nearby near nearest area town city downtown neighborhood neighbourhood around
    community village vicinity`,
  fresh: 'latest newest recent recently current currently update upcoming',
  calendar: 'calendar diary agenda planner schedule itinerary',
  appointment: 'appointment meeting meet conference interview engagement session',
  event: 'event',
  remind: 'remind reminder remainder notify notification alert',
  occasion: `birthday anniversary party wedding funeral lunch dinner brunch church class practice
    lesson holiday vacation haircut`,
  carer: `doctor dr dentist gp nurse physio optician chiropodist podiatrist therapist hospital clinic
    surgery hairdresser specialist`,
  planned: 'plan planned booked busy available free',
  adding: 'add put set create mark save insert enter block pencil arrange',
  removing: 'delete remove cancel cancelled erase clear wipe rid scrap drop reschedule postpone',
  email: 'email mail inbox mailbox unread outlook hotmail sender attachment spam',
  writing:
    'reply replied replies respond response compose draft dictate forward write wrote send sent message',
  medicine: `pill tablet medicine dose dosage capsule prescription drug inhaler painkiller antibiotic
    insulin aspirin paracetamol ibuprofen tylenol warfarin statin metformin lisinopril refill ointment`,
  feeling: 'pain mood ache sore hurt',
  name: 'name nickname surname username call refer referred reference address known',
  memory: 'remember forget memory memories memorise memorize recall',
  family: `daughter son wife husband sister brother mother father mum mom dad granddaughter grandson
    grandchildren niece nephew cousin aunt uncle friend neighbour boss colleague family`,
  media: `play song music playlist album track tune radio station fm podcast episode audiobook audio
    chapter game listen resume pause shuffle volume jazz rock`,
  house: `light lamp lighting bright brighten brightness dim plug socket vacuum cleaner roomba
    thermostat ac heater oven fan door fridge room bedroom kitchen coffee`,
  money: `bank account card credit debit visa balance savings checking bill pay payment transfer pin
    money cash dollar checkbook`,
  travel: 'flight fly hotel taxi cab uber train ticket rent rental car ride tire tyre',
  food: `recipe cook bake fry roast boil ingredient substitute chicken beef pasta cake flour butter
    sugar milk egg pizza takeaway delivery deliver order teaspoon tablespoon cup ounce`,
  language: `spell spelling define definition mean meaning word translate spanish french german italian
    dictionary`,
  play: 'joke funny laugh fact trivia riddle poem story coin dice die',
  sums: 'plus minus divided multiplied multiply subtract sum root percent convert calculate math',
  social: 'tweet twitter facebook instagram complaint complain',
  you: 'your yours yourself ai bot robot human',
  shopping: 'package parcel shipped shipping shipment tracking purchase buy shopping grocery',
  person: `james john robert michael william david richard joseph thomas charles chris daniel matthew
    anthony donald steven steve paul andrew josh kevin brian george tim ron edward jason jeff ryan
    jacob gary nick eric stephen larry justin scott brandon ben sam greg frank alex patrick jack dennis
    jerry tyler aaron adam henry nathan peter kyle walter carl keith roger sean joe bob tom jim mike
    dan dave tony fred jake mary patricia jennifer linda elizabeth barbara susan jessica sarah sara
    karen lisa nancy betty margaret sandra ashley kim emily donna michelle carol amanda melissa deborah
    stephanie rebecca laura sharon cindy amy angela anna ana ann brenda emma nicole helen samantha
    kate katie rachel janet maria heather diane julie ruth joan jane kelly alice jenny sally sue`,
  place: `london paris berlin rome madrid milan tokyo beijing delhi mumbai bangalore sydney toronto
    dublin manchester edinburgh york chicago boston seattle miami dallas houston austin denver atlanta
    phoenix detroit orlando portland vegas angeles francisco diego washington california texas florida
    america usa uk britain england scotland europe canada mexico france germany italy spain russia
    china japan india korea syria iran israel ukraine africa australia`,
}

export const TURNS_OF_PHRASE: [topic: string, said: Template][] = Object.entries({
  planned: `
    (do | what | when) i have [got] (to (do | be | go | meet) | any | anything | a | an | on |
        going | for | next | coming)
    am i [supposed to be] (doing | seeing | meeting)
    my (day | week | morning | afternoon | evening | weekend) | my [_] events? | in the books
  `,
  outing: `
    (things? | anything | something | stuff | what) [fun] to do | going on | what is on
    (can | should) i (do | go) (in | this | tonight | today | tomorrow)
    (any | what | _) shows | showing at | worth (doing | seeing)
  `,
  news: `
    (what | anything | something) [has] happened | top (story | stories)
    (york | the | financial | la) times | (washington | huffington) post
    what is new (in | with | on) | exchange rate | (share | stock) price | updates? (on | about)
  `,
  weather: `
    high and low | (high | low) (for | today | tomorrow | tonight)
    (is it | will it) (going to be | be) | temperature (in | for | outside | today | tomorrow | $)
    how (hot | cold | warm)
    `,
  email: `
    (new | any | unread | my) messages | (got | get | been) in touch | (heard | hear) (back | from)
    `,
  writing: '^ tell _ (that | i)',
  ownName: `
    my [_] (name | nickname | username) | names? * (for | about | with | call | address) me
    (refer | referring) to me
    (call | calling | address | reference) me (_ $ | as | by | something | $)
    know me (by | as) | i [prefer to] go by
    (am i | i am | i be | to be) (called | known | named | referred | addressed)
    who (am i | i am) $ | i (have | got) a name
  `,
  you: `
    (your | ais | its) [_] name | (call | address | refer to | named | made | created) you
    (are | were) you | (speaking | talking) (to | with)
  `,
  language: `
    in (spanish | french | german | italian | chinese | japanese | russian)
    how (do | does | would | to) [_] [_] say | slang
    `,
  indoors: `
    in (here | the house) | (turn | switch | power) [it] (on | off | up | down)
    (set | make | raise | lower | change) the temperature
    `,
  telling: `
    ^ (i | we) (had | went | saw | met | was | were | enjoyed | made | have been)
    ^ my _ (came | rang | visited | was | used | said | gave | brought)
    `,
  history:
    '^ who (wrote | was | were | sang | painted | invented | played | discovered | composed)',
  soon: '(this | next | the) (week | weekend | month) | right now',
}).map(([topic, said]) => [topic, template(said)])
