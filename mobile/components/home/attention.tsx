import { useRefillNotices } from '@/components/medicines/use-refill-notices'
import { useProtectionNotices } from '@/components/protection/use-protection-notices'
import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list'
import { useJump } from '@/components/ui/reveal'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useRef, type ReactNode } from 'react'
import type { Text } from 'react-native'

/** Lists what needs putting right after its children, which one line at the top leads past. */
export function Attention({ children }: { children: ReactNode }): ReactNode {
  const notices = [...useProtectionNotices(), ...useRefillNotices()]
  const heading = useRef<Text>(null)
  const jump = useJump()
  return (
    <>
      {notices.length > 0 && (
        <Button
          variant="warning"
          size="small"
          icon={TriangleAlert}
          label="Something needs attention"
          onPress={() => jump(heading.current)}
        />
      )}
      {children}
      {notices.length > 0 && (
        <ListGroup title="Needs attention" titleRef={heading}>
          {notices}
        </ListGroup>
      )}
    </>
  )
}
