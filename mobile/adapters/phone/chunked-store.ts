import type { KeyValueStore } from '@/lib/ports/device'

/**
 * The keychain refuses long values, cannot list its keys and outlives an uninstall. So values are
 * split, and `index`, which an uninstall does clear, says which pieces make up each one. A ledger
 * in the keychain names every piece, so that those of a crash or an earlier install can be found.
 */
export function chunkedStore(
  keychain: Omit<KeyValueStore, 'keys'>,
  index: KeyValueStore
): KeyValueStore {
  // A sweep that fails here is made good by the next change.
  let tail: Promise<unknown> = sweep().catch(() => undefined)

  // A read that overlapped a write would find its pieces gone, and take the value for absent.
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = tail.then(work)
    tail = result.catch(() => undefined)
    return result
  }

  async function sweep(): Promise<void> {
    const used = (await Promise.all((await index.keys()).map((key) => listAt(index, key)))).flat()
    const strays = (await listAt(keychain, LEDGER)).filter((name) => !used.includes(name))
    if (strays.length === 0) return
    for (const name of strays) await keychain.remove(name)
    await (used.length > 0 ? keychain.set(LEDGER, JSON.stringify(used)) : keychain.remove(LEDGER))
  }

  return {
    get: (key) =>
      inTurn(async () => {
        const pieces = await Promise.all((await listAt(index, key)).map(keychain.get))
        return pieces.length === 0 || pieces.includes(null) ? null : pieces.join('')
      }),
    set: (key, value) =>
      inTurn(async () => {
        // New pieces go beside the old, so that a crash half way leaves the old value whole.
        const side = (await listAt(index, key))[0] === `${key}.a0` ? 'b' : 'a'
        const pieces = value.match(PIECE) ?? ['']
        const names = pieces.map((_, at) => `${key}.${side}${at}`)
        const known = new Set([...(await listAt(keychain, LEDGER)), ...names])
        await keychain.set(LEDGER, JSON.stringify([...known]))
        for (const [at, piece] of pieces.entries()) await keychain.set(names[at], piece)
        await index.set(key, JSON.stringify(names))
        await sweep()
      }),
    remove: (key) => inTurn(() => index.remove(key).then(sweep)),
    keys: () => inTurn(index.keys),
  }
}

const LEDGER = 'ledger'
const PIECE = /[^]{1,500}/gu

async function listAt(store: Pick<KeyValueStore, 'get'>, key: string): Promise<string[]> {
  return JSON.parse((await store.get(key)) ?? '[]') as string[]
}
