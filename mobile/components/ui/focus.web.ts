import { useEffect, useRef, type RefObject } from 'react'
import type { HostInstance, View } from 'react-native'

/** While in front, a frame names the page and has the focus: where it last was, or on its heading. */
export function useFront(title: string, inFront: boolean): RefObject<View | null> {
  const ref = useRef<View>(null)
  const lastFocused = useRef<HTMLElement>(null)

  useEffect(() => {
    if (!inFront) return
    const frame = ref.current as unknown as HTMLElement
    const note = ({ target }: Event): void => void (lastFocused.current = target as HTMLElement)
    const isLost = (): boolean => !frame.contains(document.activeElement)
    takeFocus = () => {
      if (isLost()) lastFocused.current?.focus({ preventScroll: true })
      if (isLost()) focusText(frame.querySelector('h1') ?? frame)
    }
    document.title = `${title} · Clementine`
    frame.addEventListener('focusin', note)
    takeFocus()
    return () => frame.removeEventListener('focusin', note)
  }, [title, inFront])

  return ref
}

export function returnFocus(): void {
  takeFocus?.()
}

export function moveFocusTo(view: HostInstance): void {
  focusText(view as unknown as HTMLElement)
}

let takeFocus: (() => void) | undefined

function focusText(element: HTMLElement): void {
  element.tabIndex = -1
  element.focus({ preventScroll: true })
}
