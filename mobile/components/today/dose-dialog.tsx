import { useSay } from '@/components/medicines/use-say'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { changeThatAnswered } from '@/lib/care/medicines/answer'
import { useCare } from '@/lib/hooks/use-services'
import { recordAnswer, undoAnswer } from '@/lib/replies/medicine/outcome'
import type { Reply } from '@/lib/replies/types'
import { formatMoment } from '@/lib/rules/format'
import { isAnswered } from '@/lib/rules/medicines/dose-status'
import type { Named } from '@/lib/rules/medicines/rounds'
import { nameDoses, sayStatuses } from '@/lib/rules/medicines/wording'
import Check from 'lucide-react-native/icons/check'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'

type DoseDialogProps = { doses: Named[]; now: Date; onClose(): void }

/** Confirms or corrects one dose, or the unanswered doses of one round. */
export function DoseDialog({ doses, now, onClose }: DoseDialogProps): ReactNode {
  const care = useCare()
  const say = useSay()
  const region = care.region()
  const { status, scheduledAt, asNeeded } = doses[0]
  const answered = isAnswered(doses[0])

  async function finish(outcome: Promise<Reply>): Promise<void> {
    await say(outcome)
    onClose()
  }

  return (
    <Dialog
      open
      title={answered ? 'Change this answer?' : `Did you take ${nameDoses(doses)}?`}
      detail={
        answered
          ? sayStatuses(doses, now, region)
          : `Due ${formatMoment(scheduledAt, now, region)}.`
      }
      closeLabel="Leave it as it is"
      onClose={onClose}>
      {!answered && scheduledAt > now && (
        <Banner
          tone="warning"
          title="This is not due yet"
          detail="If you answer now, I won't remind you when it is."
        />
      )}
      {status === 'missed' && (
        <Banner
          tone="neutral"
          title="Its time has passed"
          detail="If you haven't taken it, or are not sure, ask your pharmacist what to do."
        />
      )}
      {status !== 'taken' && (
        <Button
          variant="success"
          icon={Check}
          label="Taken"
          className="mb-4"
          onPress={() => finish(recordAnswer(care, doses, 'taken'))}
        />
      )}
      {answered && (
        <Button
          variant="outline"
          icon={Undo}
          label="Undo"
          onPress={() => finish(undoAnswer(care, doses.map(changeThatAnswered)))}
        />
      )}
      {status !== 'skipped' && !asNeeded && (
        <Button
          variant="outline"
          label="Skip"
          onPress={() => finish(recordAnswer(care, doses, 'skip'))}
        />
      )}
    </Dialog>
  )
}
