import { listMemories } from '@/db/memories'
import type { Profile } from '@/db/schema/core'
import { fakeAssistant } from './assistant'
import { createTestCare } from './care'
import type { openSqlite } from './sqlite'
import { startTalk } from './talk'

/** The real conversation and database, with a fake server for chat. */
export async function startCompanion(profile: Partial<Profile> = {}) {
  const assistant = fakeAssistant()
  const { care, world, driver } = await createTestCare({ profile, api: { assistant } })
  const talk = await startTalk(care)
  const memories = async () => (await listMemories(care.db, 100)).reverse()
  return {
    care,
    assistant,
    talk,
    memories,
    facts: async () => (await memories()).map(({ text }) => text),
    async file() {
      const [[secureDelete]] = (await driver.query('PRAGMA secure_delete', [])).rows
      const bytes = (driver as Awaited<ReturnType<typeof openSqlite>>).bytes()
      // Exporting reopens the database, which forgets its settings.
      await driver.exec(`PRAGMA secure_delete = ${secureDelete}`)
      return Buffer.from(bytes).toString('latin1')
    },
    /** Says each in turn, and returns the last reply. */
    async say(...texts: string[]) {
      let reply = ''
      for (const text of texts) {
        world.advance(1000)
        reply = await talk.say(text)
      }
      return reply
    },
  }
}
