import type { Config } from '../config'
import { createAssistantAdapters } from './assistant'
import { createWebhookGateway } from './gateway/webhook'
import { createMailAdapters } from './mail'
import { createSmtpMailer } from './mailer/smtp'
import type { Adapters } from './types'

export function realAdapters(config: Config): Adapters {
  return {
    gateway: createWebhookGateway(config.gateway),
    mailer: createSmtpMailer(config.smtp),
    assistant: createAssistantAdapters(config.assistant),
    mail: createMailAdapters(config.mail, config.publicUrl),
  }
}
