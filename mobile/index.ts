import { realAdapters } from './adapters'
import { start } from './start'

start(realAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? ''))
