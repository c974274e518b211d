import { Router } from 'express'
import type { Services } from '../services'

export function assistantRoutes(_services: Services): Router {
  return Router()
}
