import { chatRequest, factsRequest, type AssistantOptions } from '@clementine/contract/assistant'
import { Router, type Response } from 'express'
import { authenticateDevice } from '../devices/authenticate'
import { parse } from '../http/request'
import type { Services } from '../services'
import { DAY, SECOND } from '../time'
import { answer } from './answer'
import { proposeFacts } from './facts'
import { createModelPool } from './model-pool'

export function assistantRoutes(services: Services): Router {
  const { adapters, clock, config, limiter, log } = services
  const { models, search } = adapters.assistant
  const pool = createModelPool(models, clock, log)
  // Its own record of health, so that a model that writes poor JSON is still chosen for talking.
  const factsPool = createModelPool(models, clock, log)

  // The device's limit comes first, so that one device's refused calls cost the others nothing.
  async function spend(call: 'chat' | 'facts', clientId: string): Promise<void> {
    const { device, server } = config.assistant.dailyLimits
    await limiter.spend({ name: call, points: device, seconds: DAY / SECOND }, clientId)
    await limiter.spend({ name: call, points: server, seconds: DAY / SECOND }, 'server')
  }

  return Router()
    .get('/assistant/options', async (request, response) => {
      await authenticateDevice(services, request)
      response.json({ models: pool.names, search: search !== null } satisfies AssistantOptions)
    })
    .post('/assistant/chat', async (request, response) => {
      const signal = untilClosed(response)
      const clientId = await authenticateDevice(services, request)
      const asked = parse(chatRequest, request.body)
      await spend('chat', clientId)
      // A proxy that buffers or compresses would hold the first sentence back.
      response.set({
        'Content-Type': 'application/x-ndjson',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      })
      response.flushHeaders()
      for await (const event of answer({ pool, search, log }, asked, signal))
        response.write(`${JSON.stringify(event)}\n`)
      response.end()
    })
    .post('/assistant/facts', async (request, response) => {
      const signal = untilClosed(response)
      const clientId = await authenticateDevice(services, request)
      const said = parse(factsRequest, request.body)
      await spend('facts', clientId)
      response.json({ facts: await proposeFacts(factsPool, said, signal) })
    })
}

function untilClosed(response: Response): AbortSignal {
  const controller = new AbortController()
  response.on('close', () => controller.abort())
  return controller.signal
}
