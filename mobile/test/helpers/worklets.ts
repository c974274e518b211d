import { createRequire } from 'node:module'
import { dirname, resolve } from 'node:path'
import { compileFunction, createContext, runInContext } from 'node:vm'

/**
 * A module as a phone's camera thread gets it: compiled by the app's Babel setup, with each worklet
 * rebuilt from its source text and what it captured, and with nothing else in reach.
 */
export function loadAsWorklets<T>(path: string): T {
  return transfer(compile(resolve(APP, path)), createContext()) as T
}

const APP = resolve(import.meta.dirname, '../..')
const require = createRequire(import.meta.url)

function compile(file: string): object {
  const { code } = require('@babel/core').transformFileSync(file, {
    cwd: APP,
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
  })
  const exports = {}
  const load = (name: string) =>
    name.startsWith('.') ? compile(resolve(dirname(file), `${name}.ts`)) : require(name)
  compileFunction(code, ['exports', 'require'])(exports, load)
  return exports
}

function transfer(value: unknown, thread: object): unknown {
  if (typeof value === 'function') {
    if (!('__initData' in value && '__closure' in value))
      throw new Error(`${value.name} is not a worklet`)
    const { code } = value.__initData as { code: string }
    return runInContext(`(${code})`, thread).bind({ __closure: transfer(value.__closure, thread) })
  }
  if (typeof value !== 'object' || value === null) return value
  if (Array.isArray(value)) return value.map((item) => transfer(item, thread))
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, transfer(item, thread)])
  )
}
