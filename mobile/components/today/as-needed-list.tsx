import { MedicineRow } from '@/components/medicines/medicine-list'
import { useSay } from '@/components/medicines/use-say'
import { Banner } from '@/components/ui/banner'
import { Dialog } from '@/components/ui/dialog'
import { ListGroup } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import type { Medicine } from '@/db/schema/medicines'
import { useCare } from '@/lib/hooks/use-services'
import { recordAnswer } from '@/lib/replies/medicine/outcome'
import { asNeededCaution } from '@/lib/rules/medicines/as-needed'
import type { Regimen } from '@/lib/rules/medicines/schedule'
import { useState, type ReactNode } from 'react'

export function AsNeededList({ medicines, doses }: Regimen): ReactNode {
  const care = useCare()
  const say = useSay()
  const [chosen, setChosen] = useState<{
    medicine: Medicine
    words: string
    passesLimit: boolean
  }>()

  async function choose(medicine: Medicine): Promise<void> {
    const caution = asNeededCaution(medicine, doses, care.now(), care.region())
    setChosen({ medicine, ...caution })
    if (caution.passesLimit) await say({ say: caution.words })
  }

  return (
    <>
      <ListGroup title="When needed">
        {medicines.map((medicine) => (
          <MedicineRow key={medicine.id} medicine={medicine} onPress={() => choose(medicine)}>
            <Text variant="label" color="primary">
              Record a dose
            </Text>
          </MedicineRow>
        ))}
      </ListGroup>
      {chosen && (
        <Dialog
          open
          title={`Did you take ${chosen.medicine.name}?`}
          detail={`I will record ${chosen.medicine.dose}, taken just now.`}
          onClose={() => setChosen(undefined)}
          confirm={{
            label: 'I took it',
            onPress: () => say(recordAnswer(care, [], 'taken', [chosen.medicine])),
          }}>
          {chosen.words ? (
            <Banner tone={chosen.passesLimit ? 'danger' : 'neutral'} title={chosen.words} />
          ) : null}
        </Dialog>
      )}
    </>
  )
}
