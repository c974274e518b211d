import type { App } from './support/app'
import { expect, test } from './support/test'

async function allow(app: App) {
  await app.page.getByRole('link', { name: 'Allow' }).click()
  await expect(app.text(/^\d unread$/)).toBeVisible()
}

async function connect(app: App) {
  await app.setUp()
  await app.reopen('/email')
  await app.tap('Connect Test Mailbox')
  await allow(app)
}

async function dictateReply(app: App) {
  await app.type('read the one from Ana')
  await app.hears(/Shall I pick you up at noon\?.*lemon cake.*"again"/)
  await app.type('reply')
  await app.hears('What would you like to say to Ana Ruiz?')
  await expect(app.field('Your words')).toBeVisible()
  await app.type('noon is lovely full stop send my love')
  await app.hears('to Ana Ruiz, at ana@ruiz.example, says: Noon is lovely. Send my love.')
  await expect(app.button('Send')).toBeEnabled()
}

test('a dictated reply that is cancelled is not sent @check-9', async ({ app, backend }) => {
  await connect(app)
  await expect(app.page).toHaveURL('/email')
  await app.type('any new email?')
  await app.hears('You have 4 unread emails')
  await dictateReply(app)
  await app.type('cancel')
  await app.hears('Nothing was sent')
  await expect(app.button('Send')).toBeHidden()
  expect(backend.mail.sent).toEqual([])

  await app.field('Your words').fill('One would be better.')
  await app.tap('Read it back')
  await app.hears('says: One would be better.')
  await app.button('Send').dblclick()
  await app.hears('has been sent')
  expect(backend.mail.sent).toMatchObject([
    {
      to: 'ana@ruiz.example',
      mail: { text: 'One would be better.\n', inReplyTo: '<lunch-2@ruiz.example>' },
    },
  ])
  await app.tap('Back to Email')
  await expect(app.text('3 unread')).toBeVisible()
})

test('offline and with an expired token, a reply waits unsent @check-9', async ({
  app,
  backend,
  context,
}) => {
  await connect(app)
  backend.mail.expired = 'access'
  await dictateReply(app)

  await context.setOffline(true)
  await app.type('send')
  await app.hears("I can't reach the internet right now. Your reply is saved")
  await context.setOffline(false)

  backend.mail.expired = 'all'
  await app.type('send')
  await app.hears('Please reconnect')
  await app.tap('Reconnect')
  await allow(app)
  await app.tap(/To Ana Ruiz/)
  await expect(app.field('Your words')).toHaveValue('Noon is lovely. Send my love.')
  expect(backend.mail.sent).toEqual([])

  await app.tap('Read it back')
  await app.tap('Send')
  await app.hears('has been sent')
  expect(backend.mail.sent).toHaveLength(1)
})

test('a scam is warned of, and disconnecting leaves no token', async ({ app, backend }) => {
  await connect(app)
  await app.tap('Read the email from Walter Finch')
  await app.hears(/A gentle warning.*gift cards.*different address.*An email from Walter Finch/)
  await app.tap('Back')

  const stored = () => app.page.evaluate(() => Object.keys(localStorage).join())
  expect(await stored()).toContain('mail-token')
  backend.mail.adapter.length = 0
  await app.tap('Disconnect email')
  await app.tap('Disconnect')
  await expect(app.text("Email isn't set up")).toBeVisible()
  expect(await stored()).not.toContain('mail-')
})
