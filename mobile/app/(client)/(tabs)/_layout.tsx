import { TabBar } from '@/components/shell/tab-bar'
import { Tabs } from 'expo-router'
import type { ReactNode } from 'react'

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index].name}
          onChoose={(name) => navigation.navigate(name)}
        />
      )}
    />
  )
}
