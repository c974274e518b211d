import { loadSettings, type DeviceSettings, type Settings } from '@/lib/care/settings'
import type { KeyValueStore } from '@/lib/ports/device'

/** A client's device never opens on the caregiver view, where reminders and Help would be gone. */
export async function openAppAs(
  role: DeviceSettings['role'],
  preferences: KeyValueStore,
  update: Settings['update']
): Promise<void> {
  // Read afresh: another tab may have begun setup since this one loaded.
  const saved = (await loadSettings(preferences)).state.getState()
  if (saved.role === role || (role === 'caregiver' && saved.setupStep > 0)) return
  await update({ ...saved, role })
}
