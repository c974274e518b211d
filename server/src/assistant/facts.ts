import { proposedFact, type FactsRequest, type ProposedFact } from '@clementine/contract/assistant'
import { text as readAll } from 'node:stream/consumers'
import { z } from 'zod'
import type { ModelPool } from './model-pool'
import { factsPrompt } from './prompts'

/** Only proposals: the device checks each against what was said, and decides. */
export async function proposeFacts(
  pool: ModelPool,
  { text, modelPref }: FactsRequest,
  signal: AbortSignal
): Promise<ProposedFact[]> {
  const attempts = pool.ask(modelPref, signal, async function* (model, limit) {
    yield readFacts(await readAll(model.stream(factsPrompt(text), limit)))
  })
  const facts: ProposedFact[] = []
  for await (const found of attempts) facts.push(...found)
  return facts.slice(0, MOST)
}

const MOST = 3

// Models often wrap their JSON in prose or a code fence.
function readFacts(reply: string): ProposedFact[] {
  const json = reply.slice(reply.indexOf('['), reply.lastIndexOf(']') + 1)
  return z
    .array(z.unknown())
    .parse(JSON.parse(json || '[]'))
    .flatMap((item) => proposedFact.safeParse(item).data ?? [])
}
