export type Letter = { to: string; subject: string; text: string }

/** The server's own mail, which carries sign-in codes. */
export interface Mailer {
  send(letter: Letter): Promise<void>
}
