import { expect, test } from 'vitest'
import { warningFor } from '../../src/mail/reading/warning'

const warn = (text: string) => warningFor(text, 'a@b.example', [])

test.each([
  ['Could you pick up three Google Play cards for me?', 'gift cards'],
  ['It is about gift cards. Scratch the back and take a photo.', 'gift cards'],
  ['Grandma, please wire $2,000 today.', 'a money transfer'],
  ['Can you send me some money?', 'a money transfer'],
  ['I need £900 for bail.', 'a money transfer'],
  ['Move your savings to a safe account.', 'a money transfer'],
  ['The fee must be paid by Western Union.', 'a money transfer'],
  ['Please confirm your password.', 'a password'],
  ['Never share your password, but send it to us.', 'a password'],
  ["If you don't give us your password we will close it.", 'a password'],
  ["Don't tell Mum and buy the gift cards today.", 'gift cards'],
  ['A code will come to your phone. Read it to me.', 'a code'],
  ['What’s the verification code?', 'a code'],
])('%s asks for %s', (text, what) => {
  expect(warn(text)).toContain(`ask for ${what}`)
})

test.each([
  'Thank you for the gift card!',
  'We will never ask you to confirm your password.',
  'Do not share this code with anyone.',
  'Tell me your zip code, and what is the dress code?',
  'I will send the money for the flowers.',
  'They will transfer him to the new ward.',
])('%s gets no warning', (text) => {
  expect(warn(text)).toBe('')
})

test.each([
  ['a@bank.co.uk', 'a@thief.co.uk', true],
  ['a@bank.com', 'a@bank.com.thief.net', true],
  ['a@mail.bank.co.uk', 'help@BANK.co.uk', false],
])('from %s with replies to %s: %s', (from, replyTo, warns) => {
  expect(warningFor('Hello.', from, [replyTo]).includes('different address')).toBe(warns)
})
