import { colorsOf, DarkContext } from '@/lib/hooks/use-colors'
import { useSetting } from '@/lib/hooks/use-runtime'
import { PortalHost } from '@rn-primitives/portal'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { colorScheme, useColorScheme } from 'nativewind'
import { useLayoutEffect, type ReactNode } from 'react'
import { Platform, useColorScheme as useSystemScheme } from 'react-native'
import { FailureDialog } from './failure-dialog'
import { GestureRoot } from './gesture-root'

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSetting('appearance')
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light'
  // In a browser NativeWind does not follow the system by itself.
  const wanted = appearance === 'system' && Platform.OS === 'web' ? system : appearance
  useLayoutEffect(() => colorScheme.set(wanted), [wanted])

  const dark = useColorScheme().colorScheme === 'dark'
  const base = dark ? DarkTheme : DefaultTheme
  const { background, card, border, primary, foreground: text } = colorsOf(dark)
  return (
    <ThemeProvider
      value={{ ...base, colors: { ...base.colors, background, card, border, primary, text } }}>
      <GestureRoot style={{ flex: 1 }}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <DarkContext value={dark}>
          {children}
          <FailureDialog />
          <PortalHost />
        </DarkContext>
      </GestureRoot>
    </ThemeProvider>
  )
}
