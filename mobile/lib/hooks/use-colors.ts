import tokens from '@/tokens.json'
import { useColorScheme } from 'nativewind'

export type ColorName = keyof typeof tokens.light

/** For what cannot take a class, such as drawings and native controls. */
export function useColors(): Record<ColorName, string> {
  return palettes[useColorScheme().colorScheme ?? 'light']
}

const palettes = { light: toPalette(tokens.light), dark: toPalette(tokens.dark) }

function toPalette(scheme: Record<ColorName, string>): Record<ColorName, string> {
  const entries = Object.entries(scheme).map(([name, hsl]) => [
    name,
    `hsl(${hsl.replace(/ /g, ', ')})`,
  ])
  return Object.fromEntries(entries) as Record<ColorName, string>
}
