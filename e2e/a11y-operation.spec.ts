import { moveIn } from './support/household'
import { expect, test } from './support/test'

test('the focus follows screens, dialogs and prompts, and comes back @a11y', async ({
  app,
  page,
}) => {
  const heading = (name: string) => page.getByRole('heading', { name, exact: true })
  await moveIn(app, 2)
  await expect(heading('Good morning, Rose')).toBeFocused()
  await app.button('Something needs attention').press('Enter')
  await expect(heading('Needs attention')).toBeFocused()
  await expect(heading('Needs attention')).toBeInViewport()

  await app.button('Memory').press('Enter')
  await expect(heading('Memory')).toBeFocused()
  await expect(page).toHaveTitle('Memory · Clementine')
  await app.button('Delete all').press('Space')
  await expect(heading('Delete all memories?')).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(app.button('Delete all')).toBeFocused()
  await app.button('Back').press('Enter')
  await expect(app.button('Memory')).toBeFocused()

  await app.jumpTo('2027-01-07T08:00:00-05:00')
  await expect(heading('Time for your 2 medicines')).toBeFocused()
  await app.button('Answer one by one').press('Enter')
  await app.button('Taken').press('Enter')
  await expect(page.getByRole('alertdialog').getByRole('listitem')).toContainText('Metformin')
  // A second press, as from a tremor, must not answer for the next medicine.
  await expect(heading('Time for your medicine')).toBeFocused()
  await app.button('Skip').press('Enter')
  await expect(app.button('Memory')).toBeFocused()
  await expect(page).toHaveTitle('Home · Clementine')
})

test('each kind of control works by keyboard, and says what changed @a11y', async ({
  app,
  page,
}) => {
  await moveIn(app, 0)
  await app.tap('Medicines')
  await app.tap('Add a medicine')
  await page.getByRole('radio', { name: 'Every day' }).press('ArrowDown')
  await expect(page.getByRole('radio', { name: 'Certain days' })).toBeFocused()
  await page.keyboard.press('Space')
  await page.getByRole('checkbox', { name: 'Monday' }).press('Space')
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeChecked()
  await app.button('Save medicine').press('Enter')
  await expect(app.field('Medicine name')).toBeFocused()
  await expect(page.getByRole('alert').filter({ hasText: 'Please type the dose' })).toBeVisible()
  await expect(app.field('Dose')).toHaveAccessibleDescription(
    /Please type the dose.*As on the label/
  )

  await app.tap('Back')
  await app.tap('Leave')
  await app.tap('Back')
  await page.getByRole('tab', { name: 'Settings' }).press('Space')
  await app.button('Chat and search').press('Enter')
  await page.keyboard.press('Tab')
  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeFocused()
  await page.keyboard.press('Tab')
  await page.keyboard.press('Space')
  await expect(page.getByRole('switch', { name: 'Web search' })).not.toBeChecked()
  await page.getByRole('slider', { name: 'How fast I speak' }).press('ArrowLeft')
  await expect(app.text('10% slower')).toHaveAttribute('aria-live', 'polite')
})

test('with a screen reader, her words go to it and she stays silent @a11y', async ({
  app,
  page,
}) => {
  let announced = ''
  await page.exposeFunction('announce', (words: string) => (announced += words))
  await page.addInitScript(`new MutationObserver(() => {
    const words = document.querySelector('[role=log][aria-live=polite]')?.textContent
    if (words) announce(words)
  }).observe(document, { subtree: true, childList: true })`)
  await app.setUp({
    profile: () => page.getByRole('switch', { name: 'I use a screen reader' }).click(),
  })
  await app.type('what time is it')
  await expect.poll(() => announced).toContain('7:0')

  await app.reopen()
  await app.tap('Help')
  await expect.poll(() => announced).toContain('nobody to tell')
  expect(app.spoken()).toBe('')
})
