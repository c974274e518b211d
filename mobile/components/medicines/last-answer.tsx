import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { changeThatAnswered } from '@/lib/care/medicines/answer'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { undoAnswer } from '@/lib/replies/medicine/outcome'
import type { Regimen } from '@/lib/rules/medicines/schedule'
import { justAnswered } from '@/lib/rules/medicines/timeline'
import { sayStatuses } from '@/lib/rules/medicines/wording'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useSay } from './use-say'

export function LastAnswer({ regimen }: { regimen: Regimen }): ReactNode {
  const care = useCare()
  const say = useSay()
  const now = useNow()
  const doses = justAnswered(regimen, now)
  if (doses.length === 0) return null
  return (
    <Banner
      tone={doses[0].status === 'taken' ? 'success' : 'neutral'}
      title={sayStatuses(doses, now, care.region())}>
      <Button
        variant="outline"
        size="small"
        icon={Undo}
        label="Undo"
        onPress={() => say(undoAnswer(care, doses.map(changeThatAnswered)))}
      />
    </Banner>
  )
}
