import { createAssistantStandIn, type AssistantStandIn } from './assistant'
import { createGatewayStandIn, type GatewayStandIn } from './gateway'
import { createMailStandIn, type MailStandIn } from './mail'
import { createMailerStandIn, type MailerStandIn } from './mailer'
import type { StandInContext } from './types'

export type StandIns = {
  gateway: GatewayStandIn
  mailer: MailerStandIn
  assistant: AssistantStandIn
  mail: MailStandIn
}

export async function createStandIns(context: StandInContext): Promise<StandIns> {
  return {
    gateway: createGatewayStandIn(context),
    mailer: createMailerStandIn(context),
    assistant: await createAssistantStandIn(context),
    mail: await createMailStandIn(context),
  }
}
