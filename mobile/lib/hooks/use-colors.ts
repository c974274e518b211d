import tokens from '@/tokens.json'
import { createContext, use, type Context } from 'react'

export type ColorName = keyof typeof tokens.light

/** One subscription to the scheme serves every text and icon. */
export const DarkContext: Context<boolean> = createContext(false)

/** For what cannot take a class, such as drawings and native controls. */
export function useColors(): Record<ColorName, string> {
  return colorsOf(use(DarkContext))
}

export function colorsOf(dark: boolean): Record<ColorName, string> {
  return dark ? palettes.dark : palettes.light
}

const palettes = { light: toPalette(tokens.light), dark: toPalette(tokens.dark) }

function toPalette(scheme: Record<ColorName, string>): Record<ColorName, string> {
  const entries = Object.entries(scheme).map(([name, hsl]) => [
    name,
    `hsl(${hsl.replace(/ /g, ', ')})`,
  ])
  return Object.fromEntries(entries) as Record<ColorName, string>
}
