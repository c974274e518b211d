import type { ChatFailure, ChatRequest, SearchTopic } from '@clementine/contract/assistant'
import type { Finding, WebSearch } from './types'

/** It is given the question and the town alone, so nothing else can reach the search engine. */
export async function lookUp(
  engine: WebSearch,
  topic: SearchTopic,
  { question, town }: Pick<ChatRequest, 'question' | 'town'>,
  signal: AbortSignal
): Promise<Finding[] | ChatFailure> {
  const named = topic === 'weather' ? placeIn(question) : null
  const place = named ?? town
  if (topic === 'weather' && !place) return 'no-town'

  const local = town && (topic === 'weather' ? !named : LOCAL.test(question))
  const query = local ? `${question} ${town}` : question
  // A category has few engines, so the general one stands behind it, and reports any outage.
  const special =
    topic === 'general'
      ? []
      : await engine
          .search(topic === 'weather' && place ? place : query, topic, signal)
          .catch(() => [])
  const found = special.length > 0 ? special : await engine.search(query, 'general', signal)
  const distinct = found.filter(
    ({ url }, at) => found.findIndex((other) => other.url === url) === at
  )
  return distinct.length > 0 ? distinct.slice(0, USED) : 'no-results'
}

/** A sentence that names the source, or null if the reply has named one already. */
export function credit(reply: string, findings: Finding[]): string | null {
  const sites = [...new Set(findings.map(({ url }) => siteOf(url)))]
  const said = reply.toLowerCase()
  // "Weather" alone does not name weather.com.
  const isNamed = (site: string): boolean =>
    said.includes(site) ||
    ['according to ', 'according to the '].some((lead) => said.includes(lead + site.split('.')[0]))
  if (sites.length === 0 || sites.some(isNamed)) return null
  return `That's from ${sites[0]}${sites.length > 1 ? ' and other sites' : ''}.`
}

export function siteOf(url: string): string {
  return new URL(url).hostname.replace(/^(?:www|en|m)\./, '')
}

const USED = 4
const LOCAL =
  /\b(?:near(?:by|est)?|local(?:ly)?|here|town|area|events?|what'?s on|open|close[sd]?|traffic|bus(?:es)?)\b/i
const NOT_A_PLACE =
  /(?:^| )(?:today|tonight|tomorrow|now|right|later|this|next|the|an?|my|me|us|here|town|home|on|at|for|over|like|is|will|going|looking|please|all|present|noon|night|lunch(?:time)?|rain|snow|celsius|fahrenheit|christmas|\w+day|(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)|\d\w*)\b.*/i

function placeIn(question: string): string | null {
  const places = [...question.matchAll(/\b(?:in|for|at|near) (?=([^?!]+))/gi)].map(([, rest]) =>
    rest.replace(NOT_A_PLACE, '').replace(/[.,\s]+$/, '')
  )
  return places.find(Boolean) ?? null
}
