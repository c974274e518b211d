import { createStore, type StoreApi } from 'zustand/vanilla'

/** True from when an action throws until the person has read that it failed. */
export const failure: StoreApi<boolean> = createStore(() => false)

/** Counts uses of any control, since a screen reader presses them without a touch. */
export const attempts: StoreApi<number> = createStore(() => 0)

/** Runs what a control was asked to do, so that a failed save is never silent. */
export async function attempt(action: () => unknown): Promise<void> {
  attempts.setState((count) => count + 1, true)
  try {
    await action()
  } catch (error) {
    // A database error's message holds the values written, which may be private.
    console.error(error instanceof Error ? (error.cause ?? error) : error)
    failure.setState(true, true)
  }
}
