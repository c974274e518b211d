const ROSTER = ['PUT /device/coordinators', 'database']
const CONTEXT = ['POST /assistant/chat', 'model']
const QUESTION = [...CONTEXT, 'POST /assistant/facts']
const MAIL = ['POST /mail/send', 'mail provider']
const NOWHERE: string[] = []

/** A word for each private field, and every place where it must, and alone may, turn up. */
export const PLANTED = {
  surname: ['Quillfeather', MAIL],
  preferredName: ['Posiewick', [...ROSTER, ...CONTEXT, 'gateway']],
  birthYear: ['1938', NOWHERE],
  town: ['Marlowmere', [...CONTEXT, 'search']],

  coordinatorName: ['Annelwyn', ROSTER],
  coordinatorPhone: ['2025550178', [...ROSTER, 'gateway']],
  coordinatorEmail: ['tindlecott', ROSTER],

  medicineName: ['Zorbitol', ['POST /drugs/search']],
  medicineDose: ['dramlets', NOWHERE],
  medicineNickname: ['pipkinet', NOWHERE],
  medicineNotes: ['crumblewort', NOWHERE],
  misheardDose: ['flurrowing', NOWHERE],
  doseQuestion: ['gribbleton', NOWHERE],

  appointmentTitle: ['Osteoquill', NOWHERE],
  appointmentPlace: ['Harrowgleam', NOWHERE],
  appointmentNotes: ['vellumwick', NOWHERE],
  spokenAppointment: ['Brindlemoss', NOWHERE],

  checkInScore: ['"pain":8', ['PUT /device/checkin-trends', 'database']],
  checkInNote: ['twingelow', NOWHERE],
  misheardCheckIn: ['mumblethorpe', NOWHERE],

  memory: ['Larkspindle', CONTEXT],
  forgottenMemory: ['Thistlewaite', NOWHERE],
  chat: ['snorkelberry', QUESTION],
  search: ['wombleford', [...QUESTION, 'search']],

  cryForHelp: ['scullerine', NOWHERE],
  duringCountdown: ['ottomanx', NOWHERE],
  afterHelp: ['pantrywick', NOWHERE],

  mailSender: ['Fennimorrow', MAIL],
  mailSubject: ['picnicory', MAIL],
  mailBody: ['gooseberline', NOWHERE],
  mailReply: ['delightwick', MAIL],
  discardedReply: ['blunderwell', NOWHERE],
  misheardMail: ['wafflesome', NOWHERE],
} satisfies Record<string, [string, string[]]>

export const word = Object.fromEntries(
  Object.entries(PLANTED).map(([field, [planted]]) => [field, planted])
) as Record<keyof typeof PLANTED, string>

export function isIn(text: string, planted: string): boolean {
  if (planted !== word.birthYear) return text.toLowerCase().includes(planted.toLowerCase())
  // Four digits also turn up by chance, in ids and in counts of milliseconds.
  return new RegExp(`(?<![\\w-]|(ms|pid)":)${planted}(?![\\w-])`, 'i').test(text)
}
