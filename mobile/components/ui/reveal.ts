import { createContext, use, type Context } from 'react'
import type { HostInstance } from 'react-native'
import { moveFocusTo } from './focus'

type Show = (view: HostInstance) => void

/** Scrolls the screen so that a view is at its top. */
export const Reveal: Context<Show> = createContext<Show>(() => undefined)

/** Takes the eye, the keyboard and a screen reader to a heading on this screen. */
export function useJump(): (heading: HostInstance | null) => void {
  const reveal = use(Reveal)
  return (heading) => {
    if (!heading) return
    reveal(heading)
    moveFocusTo(heading)
  }
}
