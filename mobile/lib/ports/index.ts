import type { SentKind } from '@/db/schema/core'
import type { AlertsApi } from './alerts'
import type { AssistantApi } from './assistant'
import type { CaregiverAdapters } from './caregiver'
import type { ClientApi } from './client'
import type { DeviceAdapters } from './device'
import type { DrugNameSource } from './drugs'
import type { MailAdapters, MailGateway } from './mail'
import type { PoseAdapters } from './pose'
import type { RecordsAdapters } from './records'
import type { ReminderAdapters } from './reminders'
import type { SafetyAdapters } from './safety'
import type { Transport } from './transport'
import type { VoiceAdapters } from './voice'

/** All that an entry point hands in. */
export type Adapters = DeviceAdapters &
  BackendAdapters &
  VoiceAdapters &
  ReminderAdapters &
  SafetyAdapters &
  PoseAdapters &
  MailAdapters &
  CaregiverAdapters &
  RecordsAdapters

export type BackendAdapters = {
  /** `onSend` is told of every request before it leaves. */
  connectBackend(onSend: (kind: SentKind) => void): Api
}

export type Api = {
  transport: Transport
  alerts: AlertsApi
  assistant: AssistantApi
  client: ClientApi
  drugs: DrugNameSource
  mail: MailGateway
}
