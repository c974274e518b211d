import type { KeyValueStore } from '@/lib/ports/device'

/**
 * The keychain refuses long values, cannot list its keys and outlives an uninstall. So values are
 * split, and `index`, which an uninstall does clear, says which pieces make up each one.
 */
export function chunkedStore(
  keychain: Omit<KeyValueStore, 'keys'>,
  index: KeyValueStore
): KeyValueStore {
  async function piecesOf(key: string): Promise<string[]> {
    return JSON.parse((await index.get(key)) ?? '[]') as string[]
  }
  return {
    async get(key) {
      const pieces = await Promise.all((await piecesOf(key)).map(keychain.get))
      return pieces.length === 0 || pieces.includes(null) ? null : pieces.join('')
    },
    async set(key, value) {
      const old = await piecesOf(key)
      // New pieces go beside the old, so that a crash half way leaves the old value whole.
      const side = old[0] === `${key}.a0` ? 'b' : 'a'
      const pieces = value.match(PIECE) ?? ['']
      const names = pieces.map((_, at) => `${key}.${side}${at}`)
      await Promise.all(pieces.map((piece, at) => keychain.set(names[at], piece)))
      await index.set(key, JSON.stringify(names))
      await Promise.all(old.map(keychain.remove))
    },
    async remove(key) {
      await Promise.all((await piecesOf(key)).map(keychain.remove))
      await index.remove(key)
    },
    keys: index.keys,
  }
}

const PIECE = /[^]{1,500}/gu
