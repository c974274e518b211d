import { pino, type DestinationStream, type Logger } from 'pino'

/** Log a failure as `log.error({ err }, 'what failed')`: without a message, pino uses the error's. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination)
}

export type ErrorFacts = { type: string; code?: string; frames?: string[]; cause?: ErrorFacts }

/** Leaves the message out, since those of databases, parsers and providers quote what people wrote. */
export function describeError(error: unknown, depth: number = 0): ErrorFacts {
  if (!(error instanceof Error)) return { type: typeof error }
  const code = 'code' in error ? String(error.code) : ''
  return {
    type: error.constructor.name,
    code: /^\w{1,40}$/.test(code) ? code : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(error.message.split('\n').length)
      .filter((line) => /^ {4}at .*:\d+\)?$/.test(line))
      .map((line) => line.trim()),
    cause: error.cause && depth < 3 ? describeError(error.cause, depth + 1) : undefined,
  }
}
