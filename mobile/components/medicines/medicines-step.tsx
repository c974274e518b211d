import { StepFrame } from '@/components/onboarding/step-frame'
import { useStepDraft } from '@/components/onboarding/use-step-draft'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ListGroup } from '@/components/ui/list'
import type { Medicine } from '@/db/schema/medicines'
import { perCare } from '@/lib/care/context'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare } from '@/lib/hooks/use-services'
import { toLocal } from '@/lib/rules/local-time'
import { medicineFields } from '@/lib/rules/medicines/medicine-form'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { createStore, useStore } from 'zustand'
import { DeleteMedicine } from './delete-medicine'
import { FirstProblem, MedicineFields } from './form/medicine-fields'
import { useMedicineForm } from './form/use-medicine-form'
import { MedicineRow, NoMedicines } from './medicine-list'

export function MedicinesStep(): ReactNode {
  const care = useCare()
  const medicines = useRegimen().data?.medicines
  const { formOpen, editing, outcome } = useStore(stepOf(care))
  const [discarding, setDiscarding] = useState(false)
  const { form, save, doubtDialog } = useMedicineForm(editing)
  const { isDirty } = form.formState
  useStepDraft('medicine', form)

  function show(step: Partial<Step>): void {
    form.reset(medicineFields(step.editing ?? null, toLocal(care.now(), care.region().zone).date))
    stepOf(care).setState({ ...LIST, ...step })
  }
  const showOutcome = (words: string): void => show({ outcome: words })

  function saveThen(next: () => Promise<void>): Promise<void> {
    if (!isDirty) return next()
    return save((words) => {
      showOutcome(words)
      return next()
    })
  }

  return (
    <StepFrame
      // A new frame starts at the top, where the first field or the read-back is.
      key={String(formOpen)}
      title="Which medicines do you take?"
      reason="I will remind you when each one is due."
      skippable={!isDirty && !medicines?.length}
      onContinue={saveThen}>
      {formOpen ? (
        <>
          <MedicineFields form={form} />
          <FirstProblem form={form} />
          <Button label="Save medicine" onPress={() => save(showOutcome)} />
          <Button
            variant="outline"
            label="Cancel"
            onPress={() => (isDirty ? setDiscarding(true) : show({}))}
          />
          {editing && <DeleteMedicine medicine={editing} onDeleted={showOutcome} />}
        </>
      ) : (
        <>
          {outcome ? <Banner tone="success" title={outcome} /> : null}
          {medicines?.length === 0 && <NoMedicines />}
          {medicines?.length ? (
            <ListGroup>
              {medicines.map((medicine) => (
                <MedicineRow
                  key={medicine.id}
                  medicine={medicine}
                  onPress={() => show({ formOpen: true, editing: medicine })}
                />
              ))}
            </ListGroup>
          ) : null}
          <Button
            variant="outline"
            icon={Plus}
            label="Add a medicine"
            onPress={() => show({ formOpen: true })}
          />
        </>
      )}
      {doubtDialog}
      <Dialog
        open={discarding}
        title="Go on without saving?"
        detail="What you have typed for this medicine will be lost."
        closeLabel="Keep editing"
        onClose={() => setDiscarding(false)}
        confirm={{ label: "Don't save", destructive: true, onPress: () => show({}) }}
      />
    </StepFrame>
  )
}

type Step = { formOpen: boolean; editing: Medicine | null; outcome: string }

const LIST: Step = { formOpen: false, editing: null, outcome: '' }

// Outlives the step, like its draft, so that Back and Continue return to the same form.
const stepOf = perCare(() => createStore(() => LIST))
