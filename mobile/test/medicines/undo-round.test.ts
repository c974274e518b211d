import { answerDoses } from '@/lib/care/medicines/answer'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { justAnswered } from '@/lib/rules/medicines/timeline'
import { expect, test } from 'vitest'
import { startPhone } from './phone'

test('Undo covers a whole round, though the clock ticks while it is answered', async () => {
  const phone = await startPhone()
  for (const name of ['Aspirin', 'Digoxin', 'Warfarin']) await phone.add({ name })
  await phone.goTo('01-04 08:00')
  const { care, world } = phone
  const due = (await readRegimen(care)).doses.filter(({ scheduledAt }) => scheduledAt <= world.now)
  care.now = () => (world.now = new Date(+world.now + 1))

  await answerDoses(care, due, 'taken')
  expect(justAnswered(await readRegimen(care), world.now)).toHaveLength(3)
})
