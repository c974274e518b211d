import core from './01-core'
import medicines from './02-medicines'
import alerts from './03-alerts'
import checkIns from './04-check-ins'
import memory from './05-memory'
import mail from './06-mail'

/** `PRAGMA user_version` counts those applied, so a released one is never changed or moved. */
export const migrations: string[] = [core, medicines, alerts, checkIns, memory, mail]
