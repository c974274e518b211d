import { sharedCoordinator } from '@clementine/contract/coordinators'
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js/min'
import mobileExamples from 'libphonenumber-js/mobile/examples'

/** A number as people type or paste it, as E.164, or else what is wrong with it. */
export function readPhone(typed: string, country: string): { number?: string; problem?: string } {
  // Contact cards wrap numbers in invisible direction marks, and 00 is written for + everywhere.
  const text = typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .replace(/^\(\s*\+/, '+(')
  if (text === '') return { problem: 'Please type their mobile number.' }
  const home = isSupportedCountry(country) ? country : undefined
  const phone = [text, text.replace(/^00/, '+')]
    .map((form) => parsePhoneNumberFromString(form, home))
    .find((reading) => reading && isPlausible(reading))
  if (phone?.ext)
    return { problem: 'A text cannot reach an extension. Please use a mobile number.' }
  if (phone) return { number: phone.number }
  return {
    problem: `${PROBLEMS[validatePhoneNumberLength(text, home) ?? ''] ?? 'That is not a phone number I know.'} ${ABROAD}`,
  }
}

export function formatPhone(number: string, country: string): string {
  const phone = parsePhoneNumberFromString(number)
  if (!phone) return number
  return phone.country === country ? phone.formatNational() : phone.formatInternational()
}

/** The number for an ambulance. Mobile networks also route 112 in most other places. */
export function emergencyNumber(country: string): string {
  return (
    Object.keys(EMERGENCY).find((number) => EMERGENCY[number].split(/\s+/).includes(country)) ??
    '112'
  )
}

const ABROAD = 'Please check it. For another country, start with + and its code.'

const PROBLEMS: Record<string, string | undefined> = {
  TOO_SHORT: 'That number is too short, and may need its area code.',
  TOO_LONG: 'That number is too long.',
}

// Each is an emergency number of its regions in libphonenumber's short number metadata.
const EMERGENCY: Record<string, string> = {
  '911': `US CA MX PR GU VI AS MP PH AR CR DO EC PA UY JO BM KY AC AG AI AW BS BZ DM FJ FM GD KN LC LR
    MH MS PW PY SH SV TC TO TV VC VG WS`,
  '999': 'GB IE GG JE IM HK MY BD KE QA BH FK MO NU SB SC SD SL SS SZ UG',
  '119': 'JP KR TW',
  '000': 'AU',
  '111': 'NZ',
  '995': 'SG',
  '998': 'AE',
  '120': 'CN',
  '192': 'BR',
  '101': 'IL',
}

// A mobile's usual length is enough, or a range opened since this version was built would be refused.
function isPlausible(phone: PhoneNumber): boolean {
  if (!sharedCoordinator.shape.phone.safeParse(phone.number).success) return false
  const { length } = phone.nationalNumber
  const usual = phone.getPossibleCountries().some((each) => mobileExamples[each].length === length)
  return phone.isValid() || (usual && !phone.nationalNumber.startsWith('0'))
}
