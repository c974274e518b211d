import { expect, test } from './support/test'

test(
  'a deleted memory is not known, sent or learned again',
  { tag: '@check-8' },
  async ({ app, backend }) => {
    const { assistant } = backend
    let propose!: (facts: string) => void
    const proposal = new Promise<string>((resolve) => (propose = resolve))
    assistant.script = ({ purpose }) => (purpose === 'facts' ? proposal : undefined)
    const proposals = () => assistant.calls.filter(({ purpose }) => purpose === 'facts')

    await app.setUp()
    await app.type('my daughter is called Ana')
    await app.hears("I'll remember that your daughter is called Ana")
    await app.type('what a good cook my daughter Ana has become')
    await app.hears('This is a sample reply')
    expect(assistant.calls[0].text).toContain('My daughter is called Ana')
    await expect.poll(proposals).toHaveLength(1)

    await app.tap('Memory')
    await expect(app.page.getByRole('list', { name: 'People' })).toContainText(
      'My daughter is called AnaLearned today'
    )
    await app.tap('Delete: My daughter is called Ana')
    await app.tap('Delete')
    await expect(app.text('Nothing remembered yet')).toBeVisible()
    assistant.calls.length = 0
    propose('[{"kind":"person","text":"My daughter is called Ana"}]')

    await app.tap('Back')
    await app.type('who is my daughter?')
    await app.hears("I don't know that")
    await app.reopen()
    await app.type('tell me a joke')
    await app.hears('This is a sample reply')
    await expect.poll(proposals).toHaveLength(1)
    await app.type("what's in the news today?")
    await app.hears("That's from example.org")
    await expect.poll(proposals).toHaveLength(2)

    expect(assistant.calls.map(({ purpose }) => purpose)).toContain('search')
    expect(assistant.calls.map(({ text }) => text).join()).not.toMatch(/\bana\b/i)
    await app.tap('Memory')
    await expect(app.text('Nothing remembered yet')).toBeVisible()
    await expect(app.page.getByText(/\bAna\b/)).toHaveCount(0)
  }
)

test(
  'with search off, a question about the weather goes nowhere',
  { tag: '@check-10' },
  async ({ app, backend, context }) => {
    const { page } = app
    const weather = "what's the weather today?"
    await app.setUp({ profile: () => app.field('Your town').fill('Leeds') })
    await app.type(weather)
    await app.hears("That's from example.org.")
    await expect(page.getByRole('link', { name: 'Sample weather result' })).toBeVisible()
    expect(backend.assistant.calls[0]).toMatchObject({ to: 'search', text: 'Leeds' })
    await expect.poll(() => backend.assistant.calls).toHaveLength(3)

    await context.setOffline(true)
    await app.type(weather)
    await app.hears("I can't reach the internet right now.")
    await context.setOffline(false)

    await page.getByRole('tab', { name: 'Settings' }).click()
    await page.getByRole('switch', { name: 'Web search' }).click()
    await expect(page.getByRole('switch', { name: 'Web search' })).not.toBeChecked()
    const models = page.getByRole('radiogroup', { name: 'Which model answers' }).getByRole('radio')
    await expect(models).toHaveText([/^Automatic/, 'Claude', 'Llama'])
    await page.getByRole('tab', { name: 'Home' }).click()
    await app.type(weather)
    await app.hears('Search is off.')
    await expect(page.getByText('Search is off.').filter({ visible: true })).toHaveCount(1)
    expect(backend.assistant.calls).toHaveLength(3)
  }
)

test('Memory can be searched and emptied, and the history cleared', async ({ app }) => {
  const { page } = app
  await app.setUp()
  for (const fact of ['I like gardening', 'my son is called Tom']) {
    await app.type(fact)
    await app.hears("I'll remember")
  }
  await app.tap('Memory')
  await page.getByRole('radio', { name: 'Conversation' }).click()
  await expect(page.getByRole('list', { name: 'Conversation history' })).toContainText('gardening')
  await app.tap('Clear history')
  await app.tap('Clear')
  await expect(app.text('No conversation yet')).toBeVisible()

  await page.getByRole('radio', { name: 'Memories' }).click()
  await app.field('Search memories').fill('GARD')
  await expect(app.text('1 memory found')).toBeVisible()
  await expect(app.button(/^Delete: /)).toHaveCount(1)
  await app.field('Search memories').clear()
  await app.tap('Delete all')
  await app.tap('Keep')
  await expect(app.text('2 memories')).toBeVisible()
  await app.tap('Delete all')
  await app.tap('Delete all memories')
  await expect(app.text('Nothing remembered yet')).toBeVisible()
})
