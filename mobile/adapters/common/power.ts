import type { Power } from '@/lib/ports/device'
import { BatteryState, getPowerStateAsync } from 'expo-battery'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

export const power: Power = {
  async battery() {
    const { batteryLevel, batteryState } = await getPowerStateAsync()
    if (batteryLevel < 0 || batteryState === BatteryState.UNKNOWN) return null
    return { level: batteryLevel, charging: batteryState !== BatteryState.UNPLUGGED }
  },
  keepAwake(tag) {
    // A browser refuses the lock for a hidden page or a low battery.
    const held = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false
    )
    return () =>
      void held
        .then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined))
        .catch(() => undefined)
  },
}
