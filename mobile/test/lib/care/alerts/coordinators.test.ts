import { deleteCoordinator, listCoordinators } from '@/db/coordinators'
import { allowLink, endLink, saveCoordinator, sendTestAlert } from '@/lib/care/alerts/coordinators'
import { raiseCheckInAlert } from '@/lib/care/alerts/raise'
import { refreshStatus } from '@/lib/care/alerts/status'
import { DAY, MINUTE } from '@/lib/rules/local-time'
import { ANA, startPhone, type Phone } from '@/test/helpers/alert-phone'
import { addTestMedicine } from '@/test/helpers/medicines'
import { expect, test } from 'vitest'

const first = async ({ care }: Phone) => (await listCoordinators(care.db))[0]

test('nothing leaves a device that has never had a coordinator', async () => {
  const { care, server, sleep } = await startPhone([])
  await addTestMedicine(care, { times: ['08:00', '10:00', '12:00'] })
  expect(await care.db.atomically((tx) => raiseCheckInAlert(care, tx, ['pain']))).toBe(false)
  await sleep(2 * DAY)
  await refreshStatus(care)
  expect(server.requests).toEqual([])
})

test('removing the last one ends every hold and every request', async () => {
  const phone = await startPhone([{ alertSilence: true }])
  await deleteCoordinator(phone.care.db, (await first(phone)).id)
  await phone.pass(0)
  phone.server.requests.length = 0
  await phone.sleep(2 * DAY)
  expect(phone.server.device().coordinators).toEqual([])
  expect([...phone.server.texts(), ...phone.server.requests]).toEqual([])
})

test('a fourth is refused', async () => {
  const { care } = await startPhone([{}, {}, {}])
  await expect(saveCoordinator(care, ANA)).rejects.toThrow('no room')
})

test('a new identity is given the coordinators, the holds and the ended links again', async () => {
  const phone = await startPhone([{ alertSilence: true }])
  const { id } = await first(phone)
  phone.server.device().coordinators[0].linkedAccountId = 'account'
  await refreshStatus(phone.care)
  expect(await first(phone)).toMatchObject({ linkedAccountId: 'account' })
  await endLink(phone.care, id)
  await phone.pass(0)

  phone.server.forget()
  await phone.care.api.alerts.status()
  await phone.pass(MINUTE)
  expect(phone.server.device().coordinators).toMatchObject([{ id, linkEnded: true }])
  expect([...phone.server.device().held.keys()]).toEqual(['silence:2027-01-08'])

  await allowLink(phone.care, id)
  await phone.pass(MINUTE)
  expect(phone.server.device().coordinators).toMatchObject([{ linkEnded: false }])
})

test('a test goes to one coordinator, and is not sent late', async () => {
  const phone = await startPhone([{}, { name: 'Ben' }])
  await sendTestAlert(phone.care, (await first(phone)).id)
  await phone.pass(0)
  expect(phone.said()).toBe('The test alert has been sent. It went to Ana.')

  phone.server.fault = 'offline'
  await sendTestAlert(phone.care, (await first(phone)).id)
  await phone.sleep(11 * MINUTE)
  await phone.reconnect()
  expect(phone.server.texts()).toMatchObject([{ to: [{ name: 'Ana' }] }])
})

test('an alert queued offline goes to the number as it is when the network returns', async () => {
  const phone = await startPhone()
  phone.server.fault = 'offline'
  await phone.care.db.atomically((tx) => raiseCheckInAlert(phone.care, tx, ['pain']))
  await saveCoordinator(phone.care, { ...ANA, phone: '+12025550199' }, (await first(phone)).id)
  await phone.open()
  await phone.reconnect()
  expect(phone.server.texts()).toMatchObject([{ to: [{ phone: '+12025550199' }] }])
})
