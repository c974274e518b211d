import { createStore, type StoreApi } from 'zustand'

/** The reply that Home's talk panel is showing, so that the exchanges below need not repeat it. */
export const caption: StoreApi<string> = createStore(() => '')
