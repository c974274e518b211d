import type { Unsubscribe } from './device'

export type SafetyAdapters = { alarm: Alarm; telephone: Telephone }

export interface Alarm {
  /** Loads the sound ahead, since it is needed just when there is no network. */
  prepare(): Promise<void>
  /** Sounds and vibrates until undone. */
  sound(): Unsubscribe
  /** Turns it down, so that Clementine can be heard over it. */
  soften(soft: boolean): void
}

/** The device's own dialler and messages. The person still presses call or send. */
interface Telephone {
  call(number: string): Promise<void>
  text(numbers: string[], body: string): Promise<void>
}
