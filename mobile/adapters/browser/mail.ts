import type { MailAdapters } from '@/lib/ports/mail'
import { RETURN_PATH } from '@clementine/contract/mail'
import { sha256 } from '../common/sha256'

export const mailAdapters: MailAdapters = {
  signInBrowser: {
    returnUrl: () => `${location.origin}/${RETURN_PATH}`,
    digest: sha256,
    // In this tab: a popup may be blocked, and could not open the database on its return.
    async open(url) {
      location.assign(url)
      return null
    },
  },
}
