import { lastCorrection } from '../corrections'
import { toRequest, type Request } from '../request'
import type { Intent } from '../types'
import { readApp } from './app'
import { readAppointment } from './appointment'
import { readCheckin } from './checkin'
import { readEmail } from './email'
import { readMedicine } from './medicine'
import { readMemory } from './memory'
import { readSearch } from './search'

/** The intent of a request that is one of the known phrasings. */
export function readPhrased(request: Request): Intent | undefined {
  const correction = lastCorrection(request.words)
  const restarted =
    correction?.isClear && read(toRequest(request.text, correction.after, request.context))
  return restarted || read(request)
}

const READERS = [
  readApp,
  readCheckin,
  readEmail,
  readMedicine,
  readAppointment,
  readMemory,
  readSearch,
]

function read(request: Request): Intent | undefined {
  for (const reader of READERS) {
    const intent = reader(request)
    if (intent) return intent
  }
  return undefined
}
