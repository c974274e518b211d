import { expect, test } from './support/test'

test('"what can I say?" shows examples, and screens open and close by words', async ({ app }) => {
  await app.setUp()
  await app.type('what can I say?')
  await app.hears('There are more on the screen.')
  await expect(app.page.getByRole('group', { name: 'Medicines' })).toContainText(
    'Did I take my pills?'
  )

  await app.type('um, could you open my appointments please')
  await expect(app.page).toHaveURL(/\/appointments$/)
  await app.type('go back')
  await expect(app.page).toHaveURL(/\/phrases$/)
})
