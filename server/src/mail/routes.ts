import { Router } from 'express'
import type { Services } from '../services'

export function mailRoutes(_services: Services): Router {
  return Router()
}
