import { modelName, type ModelName, type ModelPref } from '@clementine/contract/assistant'
import type { Logger } from 'pino'
import { MINUTE, msBetween, SECOND, type Clock } from '../time'
import { ProviderError, type AssistantAdapters, type ChatModel } from './types'

export type ModelPool = {
  names: ModelName[]
  /**
   * Runs `attempt` on the best model, and once more on the next if it throws or yields nothing.
   * Returns whether either got to the end.
   */
  ask<T>(preferred: ModelPref, signal: AbortSignal, attempt: Attempt<T>): AsyncGenerator<T, boolean>
}

export function createModelPool(
  models: AssistantAdapters['models'],
  clock: Clock,
  log: Logger
): ModelPool {
  const members: Member[] = modelName.options.flatMap((name) => {
    const model = models[name]
    return model ? [{ name, model }] : []
  })

  // A model that has not been heard from lately costs nothing, so it gets another chance.
  function costOf({ record }: Member): number {
    if (!record) return 0
    const keptFor = record.failed ? FAILURE_KEPT_MS : SPEED_KEPT_MS
    if (msBetween(record.at, clock.now()) > keptFor) return 0
    return record.failed ? TRY_MS * 2 : record.waitMs
  }

  function note(member: Member, failed: boolean, waitMs: number): void {
    const before = member.record?.failed === false ? member.record.waitMs : waitMs
    member.record = { failed, at: clock.now(), waitMs: (before + waitMs) / 2 }
  }

  async function* tryOne<T>(
    member: Member,
    signal: AbortSignal,
    attempt: Attempt<T>
  ): AsyncGenerator<T, boolean> {
    const limit = new AbortController()
    // For the whole reply, since a busy provider sends keep-alives for minutes.
    const timer = setTimeout(() => limit.abort(new ProviderError('timeout')), TRY_MS)
    const startedAt = clock.now()
    let waitMs: number | undefined
    try {
      for await (const item of attempt(
        member.model,
        AbortSignal.any([signal, limit.signal]),
        member.name
      )) {
        waitMs ??= msBetween(startedAt, clock.now())
        yield item
      }
      if (waitMs === undefined) throw new ProviderError('empty')
      note(member, false, waitMs)
      return true
    } catch (error) {
      if (signal.aborted) return false
      log.warn({ model: member.name, err: limit.signal.reason ?? error }, 'model failed')
      note(member, true, TRY_MS)
      return false
    } finally {
      clearTimeout(timer)
      limit.abort()
    }
  }

  return {
    names: members.map(({ name }) => name),
    async *ask(preferred, signal, attempt) {
      const rank = (member: Member): number => (member.name === preferred ? -1 : costOf(member))
      for (const member of members.toSorted((a, b) => rank(a) - rank(b)).slice(0, TRIES)) {
        if (!signal.aborted && (yield* tryOne(member, signal, attempt))) return true
      }
      return false
    },
  }
}

type Attempt<T> = (model: ChatModel, signal: AbortSignal, name: ModelName) => AsyncIterable<T>
type Member = {
  name: ModelName
  model: ChatModel
  record?: { failed: boolean; at: Date; waitMs: number }
}

const TRIES = 2
const TRY_MS = 15 * SECOND
const FAILURE_KEPT_MS = 10 * MINUTE
const SPEED_KEPT_MS = 60 * MINUTE
