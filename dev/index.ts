import '@expo/metro-runtime'
import { realAdapters } from '@/adapters'
import { start } from '@/start'
import { withSimulatedFalls } from './stand-ins/simulated-falls'
import { devServerUrl } from './stand-ins/server-url'

start(withSimulatedFalls(realAdapters(devServerUrl())))
