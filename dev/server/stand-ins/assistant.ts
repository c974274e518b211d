import type { ModelName, ProposedFact } from '@clementine/contract/assistant'
import { setTimeout as sleep } from 'node:timers/promises'
import { createAssistantAdapters } from '../../../server/src/adapters/assistant'
import {
  ProviderError,
  type AssistantAdapters,
  type ChatModel,
  type Prompt,
  type WebSearch,
} from '../../../server/src/assistant/types'
import { html } from '../../../server/src/http/html'
import { entryList } from '../desk/entries'
import type { StandIn, StandInContext } from './types'

/** `text` is all that the stand-in was sent. */
type AssistantCall = {
  at: Date
  to: ModelName | 'search'
  purpose: Prompt['purpose'] | 'search'
  text: string
}

export type AssistantStandIn = StandIn<AssistantAdapters> & {
  /** Oldest first. Calls to a configured provider are not among them. */
  calls: AssistantCall[]
  refusing: boolean
  delayMs: number
  /** Gives a model's reply in place of the sample, or undefined to keep the sample. */
  script?(prompt: Prompt): string | undefined | Promise<string | undefined>
}

/** Configured providers are used as they are. Samples stand in only where there are none. */
export async function createAssistantStandIn({
  config,
  clock,
}: StandInContext): Promise<AssistantStandIn> {
  function sampleModel(to: ModelName): ChatModel {
    return {
      async *stream(prompt, signal) {
        const text = [
          prompt.system,
          ...prompt.messages.map(({ role, content }) => `${role}: ${content}`),
        ].join('\n')
        standIn.calls.push({ at: clock.now(), to, purpose: prompt.purpose, text })
        if (standIn.delayMs) await sleep(standIn.delayMs, null, { signal })
        if (standIn.refusing) throw new ProviderError('refused')
        yield (await standIn.script?.(prompt)) ?? sampleReply(prompt)
      },
    }
  }

  const sampleSearch: WebSearch = {
    async search(text, topic) {
      standIn.calls.push({ at: clock.now(), to: 'search', purpose: 'search', text })
      return [
        {
          title: `Sample ${topic} result`,
          url: `https://example.org/${topic}`,
          text: SAMPLE_RESULT,
        },
      ]
    },
  }

  const real = createAssistantAdapters(config.assistant)
  const standIn: AssistantStandIn = {
    calls: [],
    refusing: false,
    delayMs: 0,
    adapter: {
      models:
        config.assistant.models.length > 0
          ? real.models
          : { claude: sampleModel('claude'), llama: sampleModel('llama') },
      search: real.search ?? sampleSearch,
    },
    desk: () => ({
      title: 'Sample models and search',
      switches: [
        { label: 'Models refuse', on: standIn.refusing, set: (on) => (standIn.refusing = on) },
        {
          label: 'Models time out',
          on: standIn.delayMs > 0,
          set: (on) => (standIn.delayMs = on ? 20_000 : 0),
        },
      ],
      body: entryList(
        standIn.calls.slice(-10).map(({ at, to, purpose, text }) => ({
          at,
          heading:
            to === 'search' ? 'Search' : `${to}, for ${purpose === 'reply' ? 'a reply' : 'facts'}`,
          body: html`<details>
            <summary>${text.split('\n').at(-1)}</summary>
            ${text}
          </details>`,
        })),
        'None yet. Ask Clementine a question. Providers set in server/.env are used instead of these.'
      ),
    }),
  }
  return standIn
}

const SAMPLE_RESULT = 'This is a sample result, because no search engine is set up.'

function sampleReply({ purpose, messages }: Prompt): string {
  const said = messages.at(-1)?.content ?? ''
  if (purpose === 'facts') return JSON.stringify(sampleFacts(said))
  if (said.includes(SAMPLE_RESULT)) return 'This is a sample answer, not real news or weather.'
  return 'This is a sample reply. I can chat properly once an AI model is set up.'
}

function sampleFacts(said: string): ProposedFact[] {
  const text = /\bI (?:used to|always|usually) [^.,!?]+/i.exec(said)?.[0]
  return text ? [{ kind: 'fact', text }] : []
}
