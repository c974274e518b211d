import type { Word } from '../normalise'
import { NEWS, NOT_A_SEARCH, SEARCH, WEATHER } from '../phrasings/search'
import type { Request } from '../request'
import type { IntentOf } from '../types'

export function readSearch({ words }: Request): IntentOf<'search'> | undefined {
  return SEARCH.match(words) && !NOT_A_SEARCH.isIn(words) ? searchFor(words) : undefined
}

export function searchFor(words: Word[]): IntentOf<'search'> {
  return {
    route: 'search',
    topic: WEATHER.isIn(words) ? 'weather' : NEWS.isIn(words) ? 'news' : 'general',
  }
}
