import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { readMessage } from '../../src/mail/reading'
import { compose } from '../helpers/mail'

const read = async (message: object) => (await readMessage(await compose(message))).reading
const readRaw = async (source: string) => (await readMessage(Buffer.from(source, 'latin1'))).reading

describe('quoted messages', () => {
  test.each([
    'On Tue, Jan 5, 2027 at 9:14 AM Rose Alder <rose@a.example> wrote:\n> Old words',
    'On Tue, Jan 5, 2027 at 9:14 AM Rose Alder <\nrose@a.example>\nwrote:\n\n> Old words',
    '> On 5 Jan 2027, at 09:14, Rose Alder <rose@a.example> wrote:\n> \n> Old words',
    'On Tuesday, January 5, 2027, 09:14:02 AM EST, Rose Alder <rose@a.example> wrote:\n\nOld words',
    'Am 05.01.2027 um 09:14 schrieb Rose Alder <rose@a.example>:\n> Old words',
    'Le 5 janv. 2027 à 09:14, Rose Alder <rose@a.example> a écrit :\n> Old words',
    'El mar, 5 ene 2027 a las 9:14, Rose Alder (<rose@a.example>) escribió:\n> Old words',
    'Op 5 jan. 2027 om 09:14 heeft Rose Alder <rose@a.example> het volgende geschreven:\n> Old words',
    '05.01.2027 9:14 пользователь "Rose Alder" <\nrose@a.example> написал:\n\n> Old words\n>',
    '2027/1/5 Rose Alder <rose@a.example>\n\n> Old words',
    '2027年1月5日(火) 9:14 Rose Alder <rose@a.example>:\n> Old words',
    'Rose Alder wrote:\n> Old words',
    '--- On Tue, 1/5/27, Rose Alder <rose@a.example> wrote:\n\nOld words',
    '-----Original Message-----\nFrom: Rose Alder <rose@a.example>\nTo: a@b.example; c@d.example;\ne@f.example\nSent: Tue\nSubject: Lunch\n\nOld words',
    '________________________________\nFrom: Rose Alder [mailto:rose@a.example]\nSent: Tuesday\nTo: Ana\nSubject: Lunch\n\nOld words',
    '*Von:* Rose Alder\n*Gesendet:* Dienstag\n*An:* Ana\n*Betreff:* Lunch\n\nOld words',
    'De : Rose Alder\n\nEnvoyé : mardi\n\nObjet : Lunch\n\nOld words',
    '> Date: Tue\n> Subject: Lunch\n> From: Rose Alder <rose@a.example>\n>\n> Old words',
  ])('are left for later: %j', async (quote) => {
    const { body, rest } = await read({ subject: 'Re: Lunch', text: `New words\n${quote}` })
    expect({ body, rest }).toEqual({
      body: 'New words.',
      rest: 'Earlier message from Rose Alder.\n\nOld words.',
    })
  })

  test('answers between and under quotations are read, and so is a postscript', async () => {
    const text =
      'Rose wrote:\n> Noon?\nYes\n> Cake?\nLemon\n\n-- \nAna\n\nSent from my iPad\n\nP.S. Bring a coat'
    expect((await read({ subject: 'Re: Lunch', text })).body).toBe(
      'Yes.\n\nLemon.\n\nAna.\n\nP.S. Bring a coat.'
    )
    const unmarked = 'Yes\n\n----- Original Message -----\nFrom: Rose\n\nNoon?\n\nPS bring a coat'
    expect((await read({ text: unmarked })).body).toMatch(/^Yes\.[^?]*PS bring a coat/)
  })

  test('are found in HTML, and indented text is not taken for one', async () => {
    const html = `<blockquote style="margin:0 0 0 40px;border:none">A verse</blockquote>
      <div>On 5 Jan 2027, at 09:14, Rose wrote:</div><blockquote type="cite">Old words</blockquote>Last`
    expect(await read({ subject: 'Re: Lunch', html })).toMatchObject({
      body: 'A verse.\n\nLast.',
      rest: 'Earlier message from Rose.\n\nOld words.',
    })
  })

  test.each([
    'On Monday the doctor wrote:\nRest for a week',
    'From: Leeds\nTo: York\nDate: Friday\n\nRest for a week',
    'On 3/4/2027 we leave. Rest for a week\nRose wrote:\n> When?',
    'The leaflet says\n> Rest for a week',
    'Here is what the doctor wrote:\n> Rest for a week',
    'Rest for a week, says tom@a.example about this:\n> When?',
    'Rest for a week.On Jan 5, 2027 9:14 AM, Rose <rose@a.example> wrote:\n> When?',
    'Tom (tom@a.example) wrote:\nRest for a week',
  ])("a sender's own words are not taken for one: %j", async (text) => {
    expect((await read({ text: `Hello\n\n${text}` })).body).toContain('Rest for a week')
  })
})

describe('forwards', () => {
  const headers = 'From: Tom <tom@a.example>\nDate: Monday\nSubject: Snow\nTo: Ana\n\nIt snowed'
  test.each([
    ['Look', `---------- Forwarded message ---------\n${headers}`],
    ['Re: Look', `Begin forwarded message:\n\n${headers.replace(/^/gm, '> ')}`],
    ['Look', `Begin forwarded message:\n\n${headers}`.replace(/^/gm, '> ')],
    ['FW: Snow', `-----Original Message-----\n${headers}`],
    ['WG: Snow', headers],
  ])('are read at once: %s %j', async (subject, text) => {
    expect(await read({ subject, text: `See this\n\n${text}` })).toMatchObject({
      body: 'See this.\n\nForwarded message from Tom, about Snow.\n\nIt snowed.',
      rest: '',
    })
  })

  test('are read when attached, one inside another', async () => {
    const attach = async (message: object) => [
      { filename: 'a.eml', content: await compose(message) },
    ]
    const inner = await attach({
      text: 'Inner',
      attachments: [{ filename: 'Menu.pdf', content: 'x' }],
    })
    expect(
      await read({
        text: 'Outer',
        attachments: await attach({ text: 'Middle', attachments: inner }),
      })
    ).toMatchObject({
      body: expect.stringMatching(/Outer.*forwarded message from Ana.*Middle.*Inner/s),
      attached: 'Attached is a PDF document called Menu.',
    })
  })
})

test.each([
  ['See https://a.example/x?y=1&z=(2), or www.b.example.', 'See a link, or a link.'],
  ['https://a.example/one\nhttps://a.example/two', 'Some links.'],
  [
    'Our hours<https://a.example/\nhours> are short [cid:image001.png@01D2]',
    'Our hours are short.',
  ],
  ['Ask Tom <tom@a.example<mailto:tom@a.example>>', 'Ask Tom tom@a.example.'],
  ['=======\n*Big* __news__!!! 🎉 :-)\n-=-=-=-=-', 'Big news!'],
  ['Bring:\n- milk\n- 2.5 mg of salt', 'Bring: milk. 2.5 mg of salt.'],
  [
    'Call if it is <90 or > 140, or -5 outside. Room #4',
    'Call if it is under 90 or over 140, or -5 outside. Room number 4.',
  ],
  ['Take 1~2 tablets, 1/2 at night', 'Take 1 to 2 tablets, 1/2 at night.'],
  ['Fish &amp; chips<br>at&nbsp;six', 'Fish & chips at six.'],
  ['Hello\n-----BEGIN PGP SIGNATURE-----\n\nabc\n-----END PGP SIGNATURE-----', 'Hello.'],
])('%j is read as %j', async (text, spoken) => {
  expect((await read({ text })).body).toBe(spoken)
})

test('HTML is read without its markup, links or hidden text, also behind a stub', async () => {
  const html = `<head><title>T</title><style>p{color:red}</style></head><div style="display:none">Hidden</div>
    <h1>Your bill</h1><table><tr><td>Total</td><td>$12</td></tr></table><hr>
    <a href="https://a.example/pay"><img src="https://a.example/a.png">Details</a>`
  for (const text of [undefined, ' ', 'Your mail program cannot display HTML.'])
    expect((await read({ html, text })).body).toBe('Your bill.\n\nTotal $12.\n\nDetails.')
})

test('attachments are told, also when they are all there is', async () => {
  const attachments = ['IMG_1.jpg', 'IMG_2.jpg', 'gas_bill.pdf'].map((filename) => ({
    filename,
    content: 'x',
  }))
  expect(await read({ subject: '', attachments })).toMatchObject({
    opening: 'An email from Ana Ruiz. It has no subject.',
    body: 'There is no written message.',
    attached: 'Attached are 2 pictures and a PDF document called gas bill.',
  })
})

test('an invitation is told with its time and place', async () => {
  const icalEvent = `BEGIN:VCALENDAR\nMETHOD:REQUEST\nBEGIN:VEVENT\nSUMMARY:Tea\\, and cake\nLOCATION:The hall
DTSTART;TZID=America/New_York:20270110T150000\nEND:VEVENT\nEND:VCALENDAR`
  expect(await read({ text: 'Do come', icalEvent })).toMatchObject({
    body: 'Do come.\n\nIt has a calendar invitation: Tea, and cake, on Sunday, January 10, 2027 at 3:00 PM New York time, at The hall.',
    attached: '',
  })
})

test('a bounce is explained without the talk between servers', async () => {
  const { body, rest, attached } = await readRaw(`From: MAILER-DAEMON@a.example
Content-Type: multipart/report; boundary=b

--b

Sorry, it did not arrive.

host mx.b.example[192.0.2.1] said: 550 5.1.1 unknown
--b
Content-Type: message/delivery-status

Reporting-MTA: dns; a.example

Final-Recipient: rfc822; tom@b.example
Action: failed
Status: 5.1.1
--b
Content-Type: message/rfc822

From: Rose <rose@a.example>
Subject: Snow

My own words
--b--`)
  expect(body).toBe(
    'Your email to tom@b.example could not be delivered. That address was not found.\n\nSorry, it did not arrive.'
  )
  expect(rest).toContain('My own words')
  expect(attached).toBe('')
})

test.each(['windows-1252', 'iso-8859-1', 'us-ascii', 'utf-8', 'x-unknown', ''])(
  'Windows-1252 is read when it is labelled %j',
  async (label) => {
    const type = label && `Content-Type: text/plain; charset=${label}\n`
    expect(
      await readRaw(
        `From: Ren\xe9e <r@a.example>\nSubject: Caf\xe9\n${type}\nIt\x92s \x805 \x96 \x93cheap\x94.`
      )
    ).toMatchObject({
      opening: 'An email from Renée. The subject is Café.',
      body: 'It’s €5 – “cheap”.',
    })
  }
)

test.each([
  ['koi8-r', '\xf0\xd2\xc9\xd7\xc5\xd4', 'Привет'],
  ['gb2312', '\xc4\xe3\xba\xc3', '你好'],
  ['iso-2022-jp', '\x1b$B$O$$\x1b(B', 'はい'],
])('%s is decoded', async (charset, bytes, words) => {
  expect(
    (await readRaw(`Content-Type: text/plain; charset=${charset}\n\n${bytes}`)).body
  ).toContain(words)
})

test.each([
  'Still here',
  '\n\nSubject: A\n\nStill here',
  'Subject: A\rFrom: a@b.example\r\rStill here',
  'From: a@b.example\nSubject: A\nStill here',
  'Content-Type: text\n\nStill here',
  'Content-Type: text/plain charset=us-ascii\n\nStill here',
  'Content-Type: multipart/mixed\n\nStill here',
  'Content-Type: multipart/mixed; boundary=a\n\n--b\nContent-Type: text/plain\n\nStill here\n--b--',
  'Content-Type: multipart/mixed; boundary=a\n\n--a\nContent-Type: text/html\n\n<p>Still here',
  'Content-Type: multipart/mixed; boundary=a\n\n--a\nContent-Type: multipart/alternative; boundary=x\n\nStill here\n--a--',
  'Content-Transfer-Encoding: nonsense\nFrom: <>\n\nStill here',
  'Content-Disposition: nonsense\n\nStill here',
  'Content-Transfer-Encoding: "quoted printable"\n\nStill=20he=\nre',
])('a malformed message keeps its words: %j', async (source) => {
  expect((await readRaw(source)).body).toBe('Still here.')
})

test('HTML nested without end is still read', async () => {
  expect((await readRaw(`Content-Type: text/html\n\nHello${'<div>'.repeat(400_000)}`)).body).toBe(
    'Hello.'
  )
})

test('a very long message is cut, and says so', async () => {
  expect((await read({ text: 'More news today. '.repeat(5000) })).body).toMatch(
    /today\.\n\nIt goes on/
  )
})

test('whatever surrounds a sentence, it is read now or later, and no link is', async () => {
  const line = fc.constantFrom(
    '',
    '>',
    '> quoted',
    '-- ',
    '_____',
    'Rose wrote:',
    'https://a.example/b',
    '-----Original Message-----',
    'Begin forwarded message:'
  )
  const lines = fc.array(line, { maxLength: 6 })
  await fc.assert(
    fc.asyncProperty(
      lines,
      lines,
      fc.constantFrom('A', 'Re: A', 'Fwd: A'),
      async (above, below, subject) => {
        const { body, rest } = await read({
          subject,
          text: [...above, 'Keep this', ...below].join('\n'),
        })
        expect(body + rest).toContain('Keep this')
        expect(body + rest).not.toMatch(/http|[>_]|--/)
      }
    ),
    { seed: 8, numRuns: 150 }
  )
})
