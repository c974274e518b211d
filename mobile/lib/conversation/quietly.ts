/** For work whose failure must not stop the conversation. */
export async function quietly<T>(work: () => Promise<T> | undefined): Promise<T | undefined> {
  try {
    return await work()
  } catch (error) {
    logFailure(error)
    return undefined
  }
}

/** Only the kind of error: its message may hold what the person said. */
export function logFailure(error: unknown): void {
  console.error('A step of the conversation failed', error instanceof Error ? error.name : '')
}
