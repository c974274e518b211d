import { cleanUp } from './clean-up'

export const tasks = { clean_up: cleanUp }
