import { deleteEmailAccount, findEmailAccount, insertEmailAccount } from '@/db/email-accounts'
import { deleteMailDrafts } from '@/db/mail-drafts'
import type { SignInResult } from '@/lib/ports/mail'
import { perCare, type Care } from '../context'
import { mailState } from './state'
import { describeMailTrouble } from './trouble'

/** Opens the provider's sign-in page. A failure is left in `signInProblem`. */
export async function connectMail(care: Care, provider: string): Promise<void> {
  const { secrets, signInBrowser } = care.adapters
  mailState(care).setState({ signInProblem: null })
  try {
    // Stored, because the app may be closed while the page is open.
    const verifier = care.newId() + care.newId()
    await secrets.set(VERIFIER_KEY, verifier)
    const page = await care.api.mail.startSignIn({
      provider,
      returnUrl: signInBrowser.returnUrl(),
      challenge: await signInBrowser.digest(verifier),
    })
    const result = await signInBrowser.open(page)
    if (result) await finishConnecting(care, result)
  } catch (error) {
    mailState(care).setState({ signInProblem: describeMailTrouble(error) })
  }
}

/** Android reports one return twice, as a result and as a link, so a ticket is redeemed once. */
export async function finishConnecting(care: Care, { ticket, error }: SignInResult): Promise<void> {
  const report = (signInProblem: string): void => mailState(care).setState({ signInProblem })
  if (!ticket) return report(error === 'denied' ? DENIED : UNFINISHED)
  const work =
    redeeming(care).get(ticket) ??
    redeem(care, ticket).catch((failure: unknown) => report(describeMailTrouble(failure)))
  redeeming(care).set(ticket, work)
  await work
}

export async function disconnectMail(care: Care): Promise<void> {
  const account = await findEmailAccount(care.db)
  if (!account) return
  await revokeMailAccess(care)
  await care.adapters.secrets.remove(account.tokenRef)
  await care.db.atomically(async (tx) => {
    await deleteMailDrafts(tx)
    await deleteEmailAccount(tx)
  })
  await care.db.scrub()
  forgetMailbox(care)
}

/** Asks the provider to end the sign-in. It never fails, since the token is deleted in any case. */
export async function revokeMailAccess(care: Care): Promise<void> {
  const token = await findEmailAccount(care.db)
    .then((account) => account && care.adapters.secrets.get(account.tokenRef))
    .catch(() => null)
  if (token) await care.api.mail.revoke(token).catch(() => undefined)
}

const VERIFIER_KEY = 'mail-verifier'
const DENIED = "Clementine wasn't allowed to use your email. Try again, and choose Allow."
const UNFINISHED = "The sign-in didn't finish. Please try again."

const redeeming = perCare(() => new Map<string, Promise<void>>())

async function redeem(care: Care, ticket: string): Promise<void> {
  const { secrets } = care.adapters
  const verifier = await secrets.get(VERIFIER_KEY)
  // No sign-in was begun here, so this is an old link or someone else's.
  if (!verifier) return
  const { token, provider, address } = await care.api.mail.redeem({ ticket, verifier })
  const earlier = await findEmailAccount(care.db)
  const id = care.newId()
  const tokenRef = `mail-token-${id}`
  await secrets.set(tokenRef, token)
  await care.db.atomically(async (tx) => {
    await deleteEmailAccount(tx)
    await insertEmailAccount(tx, { id, provider, address, tokenRef })
  })
  forgetMailbox(care)
  if (earlier) await secrets.remove(earlier.tokenRef)
  await secrets.remove(VERIFIER_KEY)
}

function forgetMailbox(care: Care): void {
  const state = mailState(care)
  state.setState(({ revision }) => ({ ...state.getInitialState(), revision }))
}
