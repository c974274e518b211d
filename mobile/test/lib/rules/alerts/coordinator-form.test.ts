import { coordinatorFields, coordinatorForm } from '@/lib/rules/alerts/coordinator-form'
import { emergencyNumber, formatPhone, readPhone } from '@/lib/rules/alerts/phone-number'
import { sharedCoordinator } from '@clementine/contract/coordinators'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.each([
  ['US', '(202) 555-0143', '+12025550143'],
  ['US', ' 1.202.555.0143 ', '+12025550143'],
  ['US', '\u202a+1 (202) 555\u20110143\u202c', '+12025550143'],
  ['US', 'tel: 202\u00a0555\u20130143', '+12025550143'],
  ['US', '011 44 7700 900123', '+447700900123'],
  ['US', '0044 7700 900123', '+447700900123'],
  ['US', '+44 (0)7700 900123', '+447700900123'],
  ['US', '(+44) 7700 900123', '+447700900123'],
  ['GB', '07700 900123', '+447700900123'],
  ['AU', '0491 570 006', '+61491570006'],
  ['419', '+52 55 1234 5678', '+525512345678'],
])('in %s, %j is %s', (country, typed, number) => {
  expect(readPhone(typed, country)).toEqual({ number })
  expect(readPhone(formatPhone(number, country), country)).toEqual({ number })
})

test.each([
  ['US', ' ', 'Please type their mobile number'],
  ['US', '555-0143', 'too short'],
  ['US', '202 555 01433', 'too long'],
  ['US', '202 555 0143 ext 12', 'extension'],
  ['US', '0491 570 006', 'start with +'],
  ['US', 'Ana', 'not a phone number'],
  ['GB', '07400 12345', 'check'],
  ['GB', '946 0018', 'check'],
])('in %s, %j is refused with "%s"', (country, typed, cause) => {
  expect(readPhone(typed, country)).toEqual({ problem: expect.stringContaining(cause) })
})

test('the server takes every number that the form takes', () => {
  const typed = fc.stringMatching(/^\+?[\d ()-]{4,22}$/)
  fc.assert(
    fc.property(typed, fc.constantFrom('US', 'GB', 'DE', 'ID'), (text, country) => {
      const { number, problem } = readPhone(text, country)
      expect(
        number ? sharedCoordinator.shape.phone.safeParse(number).success : problem
      ).toBeTruthy()
    }),
    { seed: 4, numRuns: 1000, examples: [['030 1234567890123', 'DE']] }
  )
})

test('the form tidies what was typed, and refuses a number that is already used', () => {
  const typed = {
    ...coordinatorFields(undefined, 'US'),
    name: ' Ana  Alder',
    phone: '2025550143',
    email: ' Ana@Example.com ',
  }
  const ana = coordinatorForm('US', []).parse(typed)
  expect(ana).toMatchObject({
    name: 'Ana Alder',
    email: 'ana@example.com',
    alertFalls: true,
    alertSilence: false,
  })
  expect(coordinatorForm('US', []).parse({ ...typed, email: ' ' }).email).toBeNull()

  const others = [{ ...ana, id: '1', linkedAccountId: null, linkEnded: false }]
  expect(coordinatorForm('US', others).safeParse(typed).error?.issues).toMatchObject([
    { path: ['phone'], message: 'Ana Alder already has this number.' },
  ])
})

test('the emergency number follows the region', () => {
  expect(['US', 'GB', 'AU', 'NZ', 'DE'].map(emergencyNumber)).toEqual([
    '911',
    '999',
    '000',
    '111',
    '112',
  ])
})

test('a region where 112 is not listed has its own emergency number', () => {
  expect(['BS', 'FJ', 'UG', ''].map(emergencyNumber)).toEqual(['911', '911', '999', '112'])
})
