import type { BackendAdapters } from '@/lib/ports'
import type { KeyValueStore } from '@/lib/ports/device'
import { createAlertsApi } from './alerts'
import { createAssistantApi } from './assistant'
import { createClientApi } from './client'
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
        client: createClientApi(transport),
        drugs: createDrugNameSource(transport),
        mail: createMailGateway(transport),
      }
    },
  }
}
