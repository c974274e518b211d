import { realAdapters } from './adapters'
import { start } from './start'

start(realAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? ''))

// Lets the web app reopen offline. A phone has no service workers, and needs none.
void navigator.serviceWorker?.register('/offline-worker.js')
