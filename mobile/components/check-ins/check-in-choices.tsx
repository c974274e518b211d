import { MomentField } from '@/components/ui/moment-field'
import { SwitchRow } from '@/components/ui/switch-row'
import { useProfileField } from '@/lib/hooks/use-profile-field'
import { useState, type ReactNode } from 'react'

/** Saved as they change, in setup and in Settings. */
export function CheckInChoices(): ReactNode {
  const saved = useProfileField('checkinTime')
  const [time, setTime] = useState(saved.value)
  return (
    <>
      <MomentField
        mode="time"
        label="Check-in time"
        value={time}
        error={time ? undefined : 'Please choose a time. Until you do, the last one stays.'}
        onChange={(chosen) => {
          setTime(chosen)
          return chosen && saved.onChange(chosen)
        }}
      />
      <SwitchRow
        label="Proactive check-ins"
        hint="When on, I ask you aloud. When off, the check-in waits on Home."
        {...useProfileField('proactive')}
      />
      <SwitchRow
        label="Share my trends"
        hint="Your coordinators can see your pain and mood for the last 30 days, but never your notes."
        {...useProfileField('shareTrends')}
      />
    </>
  )
}
