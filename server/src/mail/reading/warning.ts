import { getDomain } from 'tldts'

/** What to say before a message that has the marks of a scam. Empty for any other. */
export function warningFor(text: string, from: string, replyTo: string[]): string {
  const plain = text.normalize('NFKC').replaceAll('’', "'").replace(ADVICE, '')
  const asks = ASKS.filter(([, signs]) => signs.some((sign) => sign.test(plain)))
  const elsewhere = replyTo.find((address) => domainOf(address) !== domainOf(from))
  if (asks.length === 0 && !elsewhere) return ''
  return [
    'A gentle warning before I read this one.',
    asks.length > 0 && `It seems to ask for ${list.format(asks.map(([what]) => what))}.`,
    elsewhere && "A reply would go to a different address from the sender's.",
    'It may be fine, but scams often do that. Please check with someone you trust before you act on it.',
  ]
    .filter(Boolean)
    .join(' ')
}

const list = new Intl.ListFormat('en-GB')

// "We will never ask for your password" is the opposite of asking. It ends at the clause.
const ADVICE =
  /\b(?:never|(?<!\b(?:you|why) )(?:do not|don't|will not|won't))(?: ever)? (?:ask|share|give|tell|disclose|request)\b(?:(?!\b(?:but|and|just|except)\b)[^.!?,;]){0,80}(?=[.!?]|$)/gi

const GIFT_CARD =
  '(?:e-?)?gift[ -]?(?:cards?|vouchers?|certificates?)|(?:itunes|apple|google play|steam|amazon|ebay|prepaid|vanilla) (?:cards?|vouchers?)'
const HAND_OVER =
  "send|give|tell|share|provide|confirm|verify|validate|(?:re-?)?enter|type|submit|supply|reply|respond|text|e-?mail (?:me|us)|forward|read|needs?|requires?|let (?:me|us) (?:know|have)|what(?:'s| is| was)|(?:can|could|may) (?:i|we) (?:have|get)"
const PASSWORD =
  'pass ?words?|pass ?phrase|(?:log|sign)[ -]?in (?:details|information|credentials)|credentials'
const CODE =
  '(?<!(?:zip|post|postal|dress|area|promo|discount|coupon|qr|source) )codes?|passcode|otp|your pin|pin number|cvv|(?:\\d|four|six)[ -]digit number'
const MONEY = 'money|funds|cash|(?<=[$£€] ?)\\d+|dollars|pounds|euros|bitcoins?|btc|crypto\\w*'
const SEND_IT = '(?:send|give|tell|text|read|forward|share) (?:it|them|that)|reply with'

const ASKS: [what: string, signs: RegExp[]][] = [
  [
    'gift cards',
    [
      near(
        'buy(?:ing)?|get(?:ting)?|purchas(?:e|ing)|pick(?:ing)? up|grab|send|needs?|pay|paid|payment|order',
        GIFT_CARD
      ),
      near(
        GIFT_CARD,
        `scratch|(?:send|text|e-?mail) (?:me|us)|${SEND_IT}|(?:can|could|would) you (?:buy|get)`,
        true
      ),
    ],
  ],
  [
    'a money transfer',
    [
      near(
        "(?<!\\b(?:i|we)(?:'ll| will| can) )(?:send|wire|transfer|move|lend|loan|deposit|remit)|borrow|(?:i|we) (?:really |urgently )?need",
        MONEY
      ),
      near(
        'make|send|needs?|arrange|complete|do|pay|paid|payment|process|initiate|authori[sz]e',
        '(?:wire|bank|money|a|urgent) transfer|(?:a|by) wire|western union|moneygram|zelle|venmo|cash ?app|bitcoins?'
      ),
      near(
        'wire|transfer|move|pay',
        '(?:in)?to (?:this|the following|(?:a|our|my) (?:new|safe|secure)|my)(?: bank)? account'
      ),
      near(
        HAND_OVER,
        'your (?:bank(?:ing)?|(?:credit |debit )?card|(?:bank )?account) (?:details|number|information)'
      ),
    ],
  ],
  [
    'a password',
    [
      near(`${HAND_OVER}|update|reset`, PASSWORD),
      near(PASSWORD, `${SEND_IT}|is (?:required|needed)|expire[sd]?`, true),
    ],
  ],
  ['a code', [near(HAND_OVER, CODE), near(CODE, SEND_IT, true)]],
]

function near(first: string, second: string, acrossSentences: boolean = false): RegExp {
  const gap = acrossSentences ? '[^]{0,100}' : '[^.!?]{0,50}'
  return new RegExp(`\\b(?:${first})\\b${gap}?\\b(?:${second})\\b`, 'i')
}

// One owner has mail.bank.co.uk and bank.co.uk, but not bank.co.uk and thief.co.uk.
function domainOf(address: string): string {
  const host = address.slice(address.lastIndexOf('@') + 1).toLowerCase()
  return getDomain(host, { allowPrivateDomains: true }) ?? host
}
