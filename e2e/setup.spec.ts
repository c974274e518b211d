import { expect, test } from './support/test'

test('setup names a bad value, keeps what was typed and survives quitting', async ({
  app,
  page,
}) => {
  await page.goto('/')
  await app.tap('Start setup')
  await app.field('Year of birth').fill('42')
  await app.field('Your town').fill('Leeds')
  await app.tap('Continue')
  await expect(app.text('Please type your name.')).toBeVisible()
  await expect(app.text('such as 1942')).toBeVisible()

  await app.tap('Back')
  await app.tap('Start setup')
  await expect(app.field('Your town')).toHaveValue('Leeds')
  await app.field('Your name').fill('  Mrs Rose   Alder ')
  await app.field('Year of birth').fill(' 1942')
  await app.button('Continue').dblclick({ delay: 80 })
  await expect(app.text('Step 2 of 5')).toBeVisible()

  await app.reopen()
  await expect(app.text('Step 2 of 5')).toBeVisible()
  await app.tap('Back')
  await expect(app.field('Your name')).toHaveValue('Mrs Rose Alder')
  await expect(app.field('What shall I call you?')).toHaveValue('Rose')
})

test('a permission shows as off until it is allowed', async ({ app, page, context }) => {
  await page.goto('/')
  await app.tap('Start setup')
  await app.field('Your name').fill('Rose')
  await app.tap('Continue')
  const camera = page.getByRole('group', { name: 'Camera' })
  await expect(camera).toContainText('Fall watch is off')
  await expect(camera.getByRole('button')).toBeVisible()

  await context.grantPermissions(['camera'])
  await camera.getByRole('button').click()
  await expect(camera.getByText('On', { exact: true })).toBeVisible()
})

test('setup ends on Home, and a second tab or a wrong address is explained', async ({
  app,
  page,
  context,
}) => {
  await app.setUp()
  await expect(page.getByRole('heading', { name: 'Good morning, Rose' })).toBeVisible()

  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText('Clementine is open in another tab')).toBeVisible()
  await second.close()

  await page.goto('/nowhere')
  await app.tap('Go to Home')
  await expect(page.getByRole('heading', { name: 'Good morning, Rose' })).toBeVisible()
})
