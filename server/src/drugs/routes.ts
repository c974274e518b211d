import { drugSearchRequest } from '@clementine/contract/drugs'
import { Router } from 'express'
import { parse } from '../http/request'
import type { Services } from '../services'
import { searchDrugs } from './search'

// It takes no credential, so that a lookup does not say whose medicine it is.
export function drugRoutes(_services: Services): Router {
  return Router().post('/drugs/search', (request, response) => {
    response.json({ drugs: searchDrugs(parse(drugSearchRequest, request.body).text) })
  })
}
