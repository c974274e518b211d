import { parse } from 'dotenv'
import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { loadConfig } from '../src/config'

const required = {
  DATABASE_URL: 'postgres://db.invalid/clementine',
  PUBLIC_URL: ' https://care.invalid/ ',
  SERVER_SECRET: 's'.repeat(32),
  GATEWAY_URL: 'http://gateway:8080/send',
  GATEWAY_SECRET: `whsec_${'A'.repeat(32)}`,
  SMTP_URL: 'smtps://user:password@mail.invalid',
  SMTP_FROM: 'Clementine <care@mail.invalid>',
}

test('production refuses to start on the example file as it stands, and names all that is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', '../src/index.ts'], {
    cwd: import.meta.dirname,
    env: parse(readFileSync(new URL('../.env.example', import.meta.url))),
    encoding: 'utf8',
  })
  expect(status).toBe(1)
  expect(stderr.trim().split('\n  ').slice(1)).toEqual(
    Object.keys(required).map((name) => `${name} is missing`)
  )
})

test('the required settings are enough', () => {
  expect(loadConfig(required)).toMatchObject({
    publicUrl: 'https://care.invalid',
    port: 4000,
    trustedProxies: 0,
    webOrigins: [],
  })
})

test.each([
  ['SERVER_SECRET', 'hunter2'],
  ['GATEWAY_SECRET', 'hunter2'],
  ['GATEWAY_URL', 'https://me:hunter2@gateway.invalid'],
  ['PUBLIC_URL', 'care.invalid'],
  ['PUBLIC_URL', 'https://care.invalid/app'],
  ['WEB_ORIGINS', 'https://app.invalid, nonsense'],
  ['SMTP_URL', 'mail.invalid:587'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const load = () => loadConfig({ ...required, [name]: value })
  expect(load).toThrow(new RegExp(`${name}\\S*: must`))
  expect(load).not.toThrow(value)
})
