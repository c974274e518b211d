import { AppFrame } from '@/components/shell/app-frame'
import { OpenEarly } from '@/components/shell/open-early'
import { createQueryClient } from '@/components/shell/query-client'
import { SettingsContext, useRuntime } from '@/lib/hooks/use-runtime'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

export default function RootLayout(): ReactNode {
  const runtime = useRuntime()
  const settings = useStore(runtime.state, (state) => state.settings)
  const [client] = useState(createQueryClient)
  const [fontsLoaded, fontError] = useFonts({
    Fraunces_600SemiBold,
    Geist_400Regular,
    Geist_600SemiBold,
  })
  useEffect(
    () => runtime.adapters.device.onForeground((inFront) => focusManager.setFocused(inFront)),
    [runtime]
  )

  if (!settings) return null
  if (!(fontsLoaded || fontError))
    return settings.state.getState().role === 'client' && <OpenEarly />
  return (
    <SettingsContext value={settings}>
      <QueryClientProvider client={client}>
        <AppFrame>
          <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
        </AppFrame>
      </QueryClientProvider>
    </SettingsContext>
  )
}
