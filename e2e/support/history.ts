import { createRequire } from 'node:module'

// The app's package is CommonJS to Playwright, which then cannot see its named exports.
const require = createRequire(import.meta.url)

export const {
  makeHistory,
}: typeof import('../../mobile/test/helpers/history') = require('../../mobile/test/helpers/history')
export const {
  writeExport,
}: typeof import('../../mobile/lib/rules/records/export-format') = require('../../mobile/lib/rules/records/export-format')
