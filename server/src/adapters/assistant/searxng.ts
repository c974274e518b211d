import { webAddress } from '@clementine/contract/assistant'
import { z } from 'zod'
import { ProviderError, type Finding, type WebSearch } from '../../assistant/types'
import { SECOND } from '../../time'

export function createSearxng(url: string): WebSearch {
  return {
    async search(query, topic, signal) {
      // A POST keeps the question out of access logs.
      const response = await fetch(`${url.replace(/\/+$/, '')}/search`, {
        method: 'POST',
        body: new URLSearchParams({
          // SearXNG takes a word that starts with one of these for a command.
          q: query.replace(/(?<![\p{L}\p{N}])[!:<]+/gu, ''),
          categories: topic,
          format: 'json',
          language: 'en',
          safesearch: '1',
          timeout_limit: String(PATIENCE_S - 1),
        }),
        redirect: 'error',
        signal: AbortSignal.any([signal, AbortSignal.timeout(PATIENCE_S * SECOND)]),
      })
      if (!response.ok) {
        await response.body?.cancel()
        throw new ProviderError(
          response.status === 403 ? 'json_format_is_off' : `http_${response.status}`
        )
      }
      const { answers, infoboxes, results, unresponsive_engines } = page.parse(
        await response.json()
      )
      const findings = [...answers, ...infoboxes, ...results].flatMap(
        (item) => finding.safeParse(item).data ?? []
      )
      if (findings.length === 0 && unresponsive_engines.length > 0)
        throw new ProviderError('engines_down')
      return findings
    },
  }
}

const PATIENCE_S = 5

const list = z.array(z.unknown())
const page = z.object({
  results: list,
  answers: list.catch([]),
  infoboxes: list.catch([]),
  unresponsive_engines: list.catch([]),
})

const title = z
  .string()
  .trim()
  .min(1)
  .transform((text) => text.slice(0, 120))
const excerpt = z.string().transform((text) => text.slice(0, 500))

const forecast = z.object({ summary: z.string(), datetime: z.object({ datetime: z.string() }) })

const finding: z.ZodType<Finding> = z.union([
  z
    .object({
      title,
      url: webAddress,
      content: excerpt.catch(''),
      publishedDate: excerpt.optional().catch(undefined),
    })
    .transform(({ content, publishedDate, ...source }) => ({
      ...source,
      text: content,
      published: publishedDate,
    })),
  z
    .object({ answer: excerpt, url: webAddress })
    .transform(({ answer, url }) => ({ title: 'Quick answer', url, text: answer })),
  z
    .object({ infobox: title, id: webAddress, content: excerpt })
    .transform(({ infobox, id, content }) => ({ title: infobox, url: id, text: content })),
  z
    .object({
      current: z.object({ summary: excerpt }),
      forecasts: z.array(forecast).catch([]),
      service: z.string().catch(''),
    })
    .transform(({ current, forecasts, service }) => ({
      title: 'Weather forecast',
      url: weatherSite(service),
      text: [
        `Now: ${current.summary}`,
        ...forecasts.map((at) => `${at.datetime.datetime.slice(0, 16)} ${at.summary}`),
      ]
        .join('\n')
        .slice(0, 2000),
    })),
])

// A weather answer names its service but has no address. wttr.in is the one that is on by default.
function weatherSite(service: string): string {
  if (/meteo/i.test(service)) return 'https://open-meteo.com/'
  return /duck/i.test(service) ? 'https://duckduckgo.com/' : 'https://wttr.in/'
}
