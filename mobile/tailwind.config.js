const path = require('node:path')
const tokens = require('./tokens.json')

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  // Absolute, because the dev workspace reuses this file.
  content: ['app', 'components'].map((folder) => path.join(__dirname, folder, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapTokens(tokens.light, (name) => [name, `hsl(var(--${name}) / <alpha-value>)`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': mapTokens(tokens.light, (name, value) => [`--${name}`, value]),
        '.dark:root': mapTokens(tokens.dark, (name, value) => [`--${name}`, value]),
      }),
  ],
  safelist: ['dark'],
}

function mapTokens(scheme, toEntry) {
  return Object.fromEntries(Object.entries(scheme).map(([name, value]) => toEntry(name, value)))
}
