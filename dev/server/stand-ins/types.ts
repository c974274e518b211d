import type { Router } from 'express'
import type { Config } from '../../../server/src/config'
import type { Html } from '../../../server/src/http/html'
import type { Clock } from '../../../server/src/time'

export type StandInContext = { config: Config; clock: Clock }

export type StandIn<Adapter> = {
  /** What the server is handed in place of the real thing. */
  adapter: Adapter
  /** Served on the API's origin, ahead of the API. Their paths start with `/dev/`. */
  routes?: Router
  /** Its card on the dev desk, asked for each time the desk is drawn. */
  desk?(): DeskCard
  close?(): Promise<void>
}

export type DeskCard = { title: string; body: Html; switches?: DeskSwitch[] }

type DeskSwitch = { label: string; on: boolean; set(on: boolean): void }
