import type { Letter, Mailer } from '../../../server/src/adapters/mailer/types'
import { html } from '../../../server/src/http/html'
import { entryList } from '../desk/entries'
import type { StandIn, StandInContext } from './types'

export type MailerStandIn = StandIn<Mailer> & {
  letters: (Letter & { at: Date })[]
  /** The last sign-in code mailed to this address. */
  codeFor(email: string): string | undefined
  failing: boolean
}

export function createMailerStandIn({ clock }: StandInContext): MailerStandIn {
  const mailer: MailerStandIn = {
    letters: [],
    codeFor: (email) => codeIn(mailer.letters.findLast(({ to }) => to === email)?.text ?? ''),
    failing: false,
    adapter: {
      async send(letter) {
        if (mailer.failing) throw new Error(`The mail server refused ${letter.to}`)
        mailer.letters.push({ ...letter, at: clock.now() })
      },
    },
    desk: () => ({
      title: 'Sign-in codes',
      switches: [
        { label: 'Sign-in mail fails', on: mailer.failing, set: (on) => (mailer.failing = on) },
      ],
      body: entryList(
        mailer.letters.map(({ at, to, text }) => ({
          at,
          heading: `Code for ${to}`,
          body: html`<code>${codeIn(text)}</code>`,
        })),
        "None yet. Choose Caregiver sign-in, and give a coordinator's email."
      ),
    }),
  }
  return mailer
}

function codeIn(text: string): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0]
}
