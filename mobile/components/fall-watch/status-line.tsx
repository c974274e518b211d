import { Banner } from '@/components/ui/banner'
import { cn } from '@/components/ui/cn'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { tones, type Tone } from '@/components/ui/tones'
import type { FallWatch, Sight } from '@/lib/care/fall-watch'
import { useConversation } from '@/lib/hooks/use-services'
import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Pause from 'lucide-react-native/icons/pause'
import { useEffect, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function StatusLine({ watch }: { watch: FallWatch }): ReactNode {
  const { title, detail, tone, icon } = STATUSES[useStore(watch.state, ({ sight }) => sight)]
  const unreported = useStore(watch.state, (state) => state.unreported)
  const { color, border } = tones[tone]
  useSpokenOnce(title === BLIND.title ? `Fall watch can't see. ${detail}` : null)
  return (
    <>
      {unreported && (
        <Banner
          tone="danger"
          title="I saw a possible fall, and couldn't start the alert"
          detail="If you need help, please phone someone now."
        />
      )}
      <View
        role="status"
        aria-live="polite"
        className={cn('gap-1 rounded-lg border-2 bg-card px-4 py-3', border)}>
        <View className="flex-row items-center gap-3">
          <Icon as={icon} color={color} size={32} />
          <Text role="none" variant="title" color={color}>
            {title}
          </Text>
        </View>
        <Text>{detail}</Text>
      </View>
    </>
  )
}

type Status = { title: string; detail: string; tone: Tone; icon: LucideIcon }

const WATCHING = { title: 'Watching', tone: 'success', icon: Eye } as const
const BLIND = { title: "Can't see", tone: 'danger', icon: EyeOff } as const
const SPEAK_AFTER_MS = 20_000

const STATUSES: Record<Sight, Status> = {
  paused: {
    title: 'Paused',
    tone: 'warning',
    icon: Pause,
    detail: "The camera is off, so I won't notice a fall.",
  },
  starting: {
    title: 'Starting',
    tone: 'neutral',
    icon: Camera,
    detail: "I'm turning the camera on.",
  },
  person: { ...WATCHING, detail: 'I can see you.' },
  nobody: { ...WATCHING, detail: 'Nobody is in view.' },
  dark: { ...BLIND, detail: 'Please turn a light on, or uncover the camera.' },
  covered: { ...BLIND, detail: 'Please uncover the camera and face it into the room.' },
  frozen: { ...BLIND, detail: "The picture has frozen. I'll keep trying." },
  broken: {
    ...BLIND,
    detail: "The camera isn't working. Close any other app that uses it, and I'll keep trying.",
  },
}

/** For someone across the room. Only once, since at dusk the light crosses the limit many times. */
function useSpokenOnce(say: string | null): void {
  const conversation = useConversation()
  const said = useRef(new Set<string>())
  useEffect(() => {
    if (!say || said.current.has(say)) return
    const timer = setTimeout(() => {
      said.current.add(say)
      conversation.announce({ key: 'fall-watch', rank: 'other', route: 'help', say })
    }, SPEAK_AFTER_MS)
    return () => clearTimeout(timer)
  }, [conversation, say])
}
