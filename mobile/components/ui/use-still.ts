import { useQuery } from '@tanstack/react-query'
import { AccessibilityInfo } from 'react-native'

/** True when the person has asked the system for less motion, and until that is known. */
export function useStill(): boolean {
  const queryFn = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled()
  return useQuery({ queryKey: ['reduce-motion'], queryFn }).data ?? true
}
