// Worked out by reading the week's story, with none of the app's code.

/** A medicine was taken unless it says otherwise. */
export const DOSES = Object.entries({
  'Wed 08:00': 'Metformin Lisinopril Furosemide Iron',
  'Wed 20:00': 'Metformin Atorvastatin Warfarin',
  'Thu 08:00': 'Metformin Lisinopril:skipped',
  'Thu 20:00': 'Metformin:missed Atorvastatin:missed Warfarin',
  'Fri 08:00': 'Metformin Lisinopril Furosemide Iron',
  'Fri 20:00': 'Metformin Atorvastatin Warfarin',
  'Sat 02:30': 'Amoxicillin',
  'Sat 08:00': 'Metformin Lisinopril',
  'Sat 20:00': 'Metformin Atorvastatin Warfarin',
  'Sun 03:00': 'Amoxicillin',
  'Sun 08:00': 'Metformin Lisinopril Alendronate Iron',
  'Sun 20:00': 'Metformin Atorvastatin Warfarin',
  'Mon 08:00': 'Metformin Lisinopril Furosemide',
  'Mon 20:00': 'Metformin Atorvastatin Warfarin',
  'Tue 08:00': 'Metformin:missed Iron:missed',
  'Tue 20:00': 'Metformin Atorvastatin Warfarin Lisinopril',
}).flatMap(([when, doses]) =>
  doses.split(' ').map((dose) => `${when} ${dose.includes(':') ? dose : `${dose}:taken`}`)
)

/** Every reminder that is spoken, in order, by its opening words. */
export const REMINDERS = [
  "Wed It's time for your 8:00 AM medicines",
  "Wed Rose, it's time for your check-in",
  "Wed It's time for your 8:00 PM medicines",
  'Wed A reminder about your 8:00 PM medicines',

  "Thu It's time for your 8:00 AM medicines",
  "Thu It's time for your 8:00 AM medicines",
  "Thu Rose, it's time for your check-in",

  "Fri It's time for your 8:00 AM medicines",
  "Fri Rose, it's time for your check-in",
  "Fri It's time for your 8:00 PM medicines",

  "Sat It's time for your 2:30 AM medicine",
  "Sat It's time for your 8:00 AM medicines",
  "Sat Rose, it's time for your check-in",
  'Sat A reminder: Dentist, tomorrow, Sunday, at 2:00 PM',
  "Sat It's time for your 8:00 PM medicines",

  "Sun It's time for your 3:00 AM medicine",
  "Sun It's time for your 8:00 AM medicines",
  "Sun Rose, it's time for your check-in",
  'Sun A reminder: Dentist, today at 2:00 PM',
  'Sun A reminder: Dentist, today at 2:00 PM',
  "Sun It's time for your 8:00 PM medicines",

  "Mon It's time for your 8:00 AM medicines",
  "Mon Rose, it's time for your check-in",
  "Mon It's time for your 8:00 PM medicines",

  "Tue It's time for your 8:00 AM medicines",
  'Tue A reminder about your 8:00 AM medicines',
  'Tue A reminder about your 8:00 AM medicines',
  'Tue A reminder about your 8:00 AM medicines',
  "Tue Rose, it's time for your check-in",
  "Tue It's time for your 8:00 PM medicines",
]

/** The day before is 23 hours before, because the clocks change in between. */
export const APPOINTMENT_REMINDERS = [
  { offsetMin: 1440, fireAt: '2027-03-13T19:00:00.000Z', status: 'fired' },
  { offsetMin: 120, fireAt: '2027-03-14T16:00:00.000Z', status: 'fired' },
  { offsetMin: 30, fireAt: '2027-03-14T17:30:00.000Z', status: 'fired' },
]

/** Every text that Ana gets, with the day on which it arrives. */
export const TEXTS = [
  /^Thu .* Rose had 3 doses not confirmed in 24 hours, all due at one time .* may be off or offline/,
  /^Fri .* We have not heard from Rose today .* may be off or offline/,
  /^Fri .* Rose had 3 doses not confirmed in 24 hours .* may be off or offline/,
  /^Sat .* Rose reported high pain in their check-in at 9:0\d AM EST on Mar 12\. This is a late notice/,
  /^Sat .* All clear .* the alert at 12:0\d PM EST on Mar 12 no longer applies/,
  /^Sat .* All clear .* the alert about doses at 9:0\d PM EST on Mar 12 no longer applies/,
  /^Mon .* URGENT: A possible call for help at 3:0\d PM EDT, then we lost contact/,
]
