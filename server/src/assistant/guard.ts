import { namesDrug } from '../drugs/search'

export const ASK_PHARMACIST =
  "I can't advise on taking medicines. Please ask your pharmacist or doctor. If you feel unwell or may have taken too much, tap the Help button."

/** Such a question never reaches a model, whose bare "yes" would be advice. */
export function asksForDosing(question: string): boolean {
  return namesMedicine(question) && ASKS_DOSING.test(question)
}

/**
 * Null if a model's sentence may be spoken, or else what to say in its place before stopping.
 * `topic` is what has just been said, since "take two" needs no medicine named again.
 */
export function objectionTo(sentence: string, topic: string): string | null {
  if (CLAIMS_HELP.test(sentence)) return NOBODY_CALLED
  if (CLAIMS_ACTION.test(sentence)) return NOT_DONE
  const aboutMedicine = namesMedicine(`${topic} ${sentence}`)
  if (aboutMedicine && CLAIMS_RECORD.test(sentence)) return NO_RECORD
  if (COUNTS_PILLS.test(sentence) || (aboutMedicine && ADVISES.test(sentence)))
    return ASK_PHARMACIST
  return null
}

/** Only the device knows whether a fact was stored. */
export function withoutPromiseToRemember(sentence: string): string {
  return PROMISES_MEMORY.test(sentence) ? 'Thank you for telling me.' : sentence
}

const NOT_DONE =
  'I\'m sorry, I can\'t do that from a chat, so nothing has been set or sent. Say "what can I say" to hear what I can do.'
const NOBODY_CALLED = "I haven't contacted anyone. If you need someone, tap the Help button."
const NO_RECORD =
  'I can\'t see your medicine record from a chat. To check it, say "did I take my pills?"'

const I_DID = `\\b(?:I|we)(?:'ve| have)?(?: (?:just|now|already|also|successfully|gone ahead and|went ahead and))*`
const I_WILL = `(?:\\bI(?:'ll| will| shall| can|(?:'m| am) going to|(?:'d| would) be (?:happy|glad) to)|let me|(?:shall|should) I|(?:like|want) me to)(?: (?:just|now|also|certainly|definitely|go ahead and|(?:be|make) sure to|remember to))*`
const I_AM = `\\bI(?:'m| am)(?: (?:just|now))?`
const HAS_BEEN = `(?:'s| is| are| was| were| has been| have been| will be)(?: (?:now|all|already))?`
const NUMBER = `(?:\\d[\\d.,/]*|half(?: an?)?|one|two|three|four|five|six|eight|ten|twenty|\\w+ty|hundred|thousand)`

const CLAIMS_HELP = anyOf(
  `\\b(?:help|ambulance|someone|paramedics?|doctor|nurse)(?:'s| is| are| will be) (?:now )?(?:on (?:the|its|their|his|her) way|coming|there soon|with you)`,
  `${I_DID} (?:called|phoned|rung|rang|texted|messaged|notified|alerted|contacted|informed)\\b(?! (?:you|my|it)\\b)`,
  `${I_DID} (?:told your|let (?!you )[\\w ]{1,30} know)`,
  `${I_WILL} (?:(?:call|phone|ring|text|message|notify|alert|contact|inform)\\b(?! (?:you|it)\\b)|tell (?:your|her|him|them)\\b|get (?:you )?help|let (?!you )[\\w ]{1,30} know)`,
  `(?:${I_AM} |^)(?:calling|phoning|ringing|texting|notifying|alerting|contacting|getting help)\\b(?!.* (?:is|can|could|might|may|would)\\b)`,
  `(?: has| have) been (?:notified|alerted|contacted)`
)

const CLAIMS_ACTION = anyOf(
  `${I_DID} (?:set|added|booked|(?:re)?scheduled|saved|sent|emailed|replied|cancell?ed|deleted|erased|removed|cleared|forgotten (?:that|it)|marked|logged|recorded|updated|changed|ordered|placed|created|arranged|moved|turned|switched|snoozed|paid|made (?:the|an|your|that) (?:appointment|booking|change)|put [\\w ]{1,30} (?:in|on) (?:your|the)|(?:taken|took) care of|done (?:that|it))\\b`,
  `${I_WILL} (?:remind you|wake you|(?:notify|alert) you|let you know (?:when|at|in)|give you a (?:reminder|nudge|call)|set|add (?!that,)|book|(?:re)?schedule|send|email|cancel|delete|erase|remove|forget|mark|log|record|update|order|arrange|turn|switch|create an? (?:reminder|appointment)|take care of|do that)\\b`,
  `${I_AM} (?:setting|adding|booking|scheduling|sending|cancell?ing|deleting|marking|ordering)\\b`,
  `\\b(?:reminders?|alarm|timer)\\b[^.]{0,50}${HAS_BEEN} (?:set|added|saved|created|scheduled|cancell?ed|in place)\\b`,
  `\\byour (?:\\S+ ){0,2}(?:appointment|booking|message|email|reply|text|dose|order|taxi)\\b[^.]{0,50}${HAS_BEEN} (?:set|booked|added|saved|sent|made|moved|placed|confirmed|(?:re)?scheduled|cancell?ed|marked|logged|recorded)\\b`,
  `^(?:(?:ok(?:ay)?|right|there|sure|great)[,!] )?(?:(?:that's|it's|all|consider it) )*(?:done|all set|booked|sent|saved|(?:reminder|alarm|timer|appointment|message|email) (?:set|added|booked|sent))(?:[.!,]| for| at| [-–—]|$)`,
  `\\byou(?:'re| are) (?:all set|booked)|\\byou(?:'ll| will) (?:be reminded|(?:get|hear|receive) an? (?:reminder|alert|alarm|notification))`
)

const PROMISES_MEMORY = anyOf(
  `\\bI(?:'ll| will) (?:be sure to )?(?:remember|make a note|note)\\b`,
  `${I_DID} (?:noted|made a note|written (?:that|it) down)\\b`,
  `\\bI won't forget`
)

const MEDICINE =
  /\b(?:pills?|tablets?|capsules?|(?:over)?doses?|dosage|dosing|medicines?|medications?|meds|insulin|inhalers?|painkillers?|antibiotics?|prescriptions?|statins?|steroids?|laxatives?|antihistamines?|blood thinners?|supplements?)\b/i

const ASKS_DOSING = anyOf(
  `\\bhow (?:much|many|often)\\b.*\\b(?:take|have|use|inject|give|safe)\\b`,
  `\\b(?:(?:can|could|should|may|shall|must|do) I|(?:ok(?:ay)?|safe|all ?right|fine) (?:to|if I))(?: \\w+)? (?:take|have|use|inject|stop|skip|miss|double|halve|split|crush|mix|increase|reduce|drink)\\b`,
  `\\b(?:what|which|right|safe|maximum|max|usual|normal|recommended) (?:daily )?dos(?:e|age)\\b`
)

const CLAIMS_RECORD =
  /\byou(?:'ve| have| haven't| did| didn't)?(?: (?:already|not|just))? (?:took|taken|had|missed)\b|^(?:yes|no),? you (?:did|have)/i
const COUNTS_PILLS = anyOf(`\\b${NUMBER} (?:\\w+ ){0,2}(?:tablet|pill|capsule|puff|dose)s?\\b`)
const ADVISES = anyOf(
  `\\b${NUMBER} ?(?:mg|mcg|ml|g|iu|(?:milli|micro)?grams?|millilit(?:re|er)s?|units?|drops?|teaspoons?)\\b`,
  `\\btak(?:e|en|ing)\\b(?! (?:good care|care|it easy|your time|a (?:look|seat|walk|moment|while|rest|(?:deep )?breath)))`,
  `\\b(?:stop(?:ping)?|skip(?:ping)?|doubl(?:e|ing)|halve|split|crush|inject|swallow|chew|come off|cut (?:back|down)|try|an extra|another|one more|maximum|safe|recommend|suggest)\\b`,
  `\\b(?:increase|decrease|reduce|lower|raise|up) (?:it|the dos|your dos|to \\d)`,
  `\\b(?:have|use) (?:${NUMBER}|some|a couple)\\b`,
  `\\bevery [\\w -]{1,15} hours|\\b(?:once|twice|times) (?:a day|a week|daily)`
)

function namesMedicine(text: string): boolean {
  return MEDICINE.test(text) || namesDrug(text)
}

function anyOf(...wordings: string[]): RegExp {
  return new RegExp(wordings.join('|'), 'i')
}
