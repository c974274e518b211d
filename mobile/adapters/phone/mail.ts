import type { MailAdapters, SignInResult } from '@/lib/ports/mail'
import { RETURN_PATH } from '@clementine/contract/mail'
import Constants from 'expo-constants'
import { parse } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'
import { sha256 } from '../common/sha256'

export const mailAdapters: MailAdapters = {
  signInBrowser: {
    returnUrl,
    digest: sha256,
    async open(url) {
      const result = await openAuthSessionAsync(url, returnUrl())
      return result.type === 'success' ? (parse(result.url).queryParams as SignInResult) : null
    },
  },
}

function returnUrl(): string {
  return `${Constants.expoConfig?.scheme}://${RETURN_PATH}`
}
