/** Puts a sentence in a live region. A reader never says when it is done, so that is estimated. */
export function tellScreenReader(
  sentence: string,
  rate: number,
  signal: AbortSignal
): Promise<void> {
  if (signal.aborted) return Promise.resolve()
  const line = Object.assign(document.createElement('p'), { textContent: sentence })
  region.append(line)
  return new Promise<void>((resolve) => {
    setTimeout(resolve, (sentence.length * MS_PER_CHARACTER) / rate)
    signal.addEventListener('abort', () => resolve(), { once: true })
  }).finally(() => line.remove())
}

const MS_PER_CHARACTER = 80

// Made ahead of its first words, because readers ignore a region that arrives already filled.
const region = document.createElement('div')
region.setAttribute('role', 'log')
region.setAttribute('aria-live', 'polite')
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'
document.body.append(region)
