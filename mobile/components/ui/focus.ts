import { useRef, type RefObject } from 'react'
import { AccessibilityInfo, type HostInstance, type View } from 'react-native'

/** For the frame of a screen or prompt. A phone's screen reader follows navigation by itself. */
export const useFront: (title: string, inFront: boolean) => RefObject<View | null> =
  function useFrame() {
    return useRef<View>(null)
  }

/** Gives the focus back to the screen or prompt in front, after what held it has gone. */
export function returnFocus(): void {}

export function moveFocusTo(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
}
