import type { BackendAdapters } from '@/lib/ports'
import type { KeyValueStore } from '@/lib/ports/device'
import { createAlertsApi } from './alerts'
import { createAssistantApi } from './assistant'
import { createDrugNameSource } from './drugs'
import { createMailGateway } from './mail'
import { createTransport } from './transport'

export function backendAdapters(serverUrl: string, secrets: KeyValueStore): BackendAdapters {
  return {
    connectBackend(onSend) {
      const transport = createTransport(serverUrl, secrets, onSend)
      return {
        transport,
        alerts: createAlertsApi(transport),
        assistant: createAssistantApi(transport),
        drugs: createDrugNameSource(transport),
        mail: createMailGateway(transport),
      }
    },
  }
}
