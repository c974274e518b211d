import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { StatusHeading } from '@/components/ui/status-heading'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/lib/hooks/use-permission'
import { useRuntime } from '@/lib/hooks/use-runtime'
import type { PermissionName } from '@/lib/ports/device'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bell from 'lucide-react-native/icons/bell'
import Camera from 'lucide-react-native/icons/camera'
import Check from 'lucide-react-native/icons/check'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { PermissionButton } from './permission-button'

export function PermissionCard({ name }: { name: PermissionName }): ReactNode {
  const { state } = usePermission(name)
  const { openSettings } = useRuntime().adapters.permissions
  const { title, icon, reason, without } = WORDS[name]
  const action = state === 'unasked' ? 'Allow' : openSettings ? 'Open settings' : 'Check again'
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <StatusHeading title={title} icon={icon}>
        {state === 'granted' ? (
          <Chip tone="success" icon={Check} label="On" />
        ) : (
          <Chip label={state === 'unavailable' ? 'Not available' : 'Off'} />
        )}
      </StatusHeading>
      <Text variant="small" color="muted-foreground" aria-live="polite">
        {state === 'granted' ? reason : `${reason} ${without}`}
      </Text>
      <PermissionButton name={name} label={action} aria-label={`${action}: ${title}`} />
    </Card>
  )
}

const WORDS = {
  microphone: {
    title: 'Microphone',
    icon: Mic,
    reason: 'So that you can talk to me.',
    without: 'While it is off, you type instead.',
  },
  speech: {
    title: 'Speech recognition',
    icon: AudioLines,
    reason: 'Turns your voice into words, on this device.',
    without: 'While it is off, you type instead.',
  },
  notifications: {
    title: 'Notifications',
    icon: Bell,
    reason: 'So that reminders reach you.',
    without: 'While they are off, reminders only show inside the app.',
  },
  camera: {
    title: 'Camera',
    icon: Camera,
    reason: 'For Fall watch. No picture is kept or sent.',
    without: 'While it is off, Fall watch is off.',
  },
}
