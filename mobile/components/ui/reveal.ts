import { createContext, type Context } from 'react'
import type { View } from 'react-native'

/** Scrolls the screen so that a view is at its top. */
export const Reveal: Context<(view: View) => void> = createContext<(view: View) => void>(
  () => undefined
)
