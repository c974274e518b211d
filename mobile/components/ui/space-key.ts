export type KeyEvent = Pick<KeyboardEvent, 'key' | 'repeat' | 'preventDefault'>

/** In a browser, Space presses only buttons. On any other control it would scroll the page. */
export function pressOnSpace(event: KeyEvent, press?: () => unknown): void {
  if (event.key !== ' ') return
  event.preventDefault()
  if (!event.repeat) press?.()
}
