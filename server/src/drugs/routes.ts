import { Router } from 'express'
import type { Services } from '../services'

export function drugRoutes(_services: Services): Router {
  return Router()
}
