import { asGiven } from '../normalise'
import * as cue from '../phrasings/cues'
import type { Request } from '../request'
import { scoreRoute, type Weights } from '../scorer'
import { featuresOf } from '../scorer/features'
import { findSpelled } from '../sounds-like'
import type { Intent } from '../types'
import { searchFor } from './search'

/** The intent of a request that fits no phrasing. It may look something up, but never writes. */
export function readUnphrased(request: Request, weights: Weights): Intent {
  const { text, words, when, context } = request
  const asks = (request.isQuestion || cue.ASKING.isIn(words)) && !cue.CHANGING.isIn(words)
  const [medicine] = findSpelled(words, context.medicines).spelled
  const scored = scoreRoute(featuresOf(request), weights, certaintyNeeded(request))
  // "Low today" and "this morning" are also how people tell of themselves.
  if ((scored === 'search' || scored === 'appointment') && !asks && cue.OWN_STATE.isIn(words))
    return { route: 'checkin', action: 'unclear' }
  // Talk of the person's own medicines stays on the device.
  switch (scored ?? (medicine ? 'medicine' : 'chat')) {
    case 'medicine':
      return {
        route: 'medicine',
        action: cue.SEEKING_ADVICE.isIn(words) ? 'advice' : 'unclear',
        medicine,
      }
    case 'appointment':
      return { route: 'appointment', action: asks ? 'list' : 'unclear', when }
    case 'email':
      return { route: 'email', action: asks ? 'check' : 'unclear' }
    case 'memory':
      return asks
        ? { route: 'memory', action: 'recall', content: asGiven(text, words) }
        : { route: 'memory', action: 'unclear' }
    case 'checkin':
      return { route: 'checkin', action: asks ? 'trend' : 'unclear' }
    case 'search':
      return !asks && cue.OWN_PAST.isIn(words) ? { route: 'chat' } : searchFor(words)
    case 'chat':
      return { route: 'chat' }
  }
}

function certaintyNeeded({ words }: Request): number {
  const namesRoute = cue.NAMES_A_ROUTE.isIn(words)
  if (namesRoute === cue.NAMES_SOMETHING_ELSE.isIn(words)) return 0.7
  return namesRoute ? 0.25 : 0.9
}
