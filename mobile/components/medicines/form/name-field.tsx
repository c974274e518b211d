import type { FieldProps } from '@/components/ui/field'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { suggestNames } from '@/lib/care/medicines/lookup'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise } from '@/lib/rules/format'
import type { DrugName } from '@clementine/contract/drugs'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { MedicineForm } from './use-medicine-form'

/** Free text, with suggestions from the drug name source when it can be reached. */
export function NameField({
  form,
  field,
}: {
  form: MedicineForm
  field: Omit<FieldProps<string>, 'label'>
}): ReactNode {
  const [typed, setTyped] = useState('')
  const text = typed === field.value ? typed.trim().toLowerCase() : ''
  const found = useDrugNames(text)
  const exact = found.find((drug) => drug.name.toLowerCase() === text)
  const { setValue } = form
  useEffect(() => {
    if (exact) setValue('rxcui', exact.rxcui)
  }, [exact, setValue, typed])

  function change(name: string, chosen?: DrugName): void {
    field.onChange(name)
    setValue('rxcui', chosen?.rxcui ?? null)
    setTyped(chosen ? '' : name)
  }

  return (
    <View className="gap-2">
      <TextField
        label="Medicine name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        {...field}
        onChange={change}
      />
      {found.length > 0 && !exact && (
        <>
          <Text variant="small" color="muted-foreground" role="status">
            Choose the name on your label, or keep what you typed.
          </Text>
          <ListGroup>
            {found.slice(0, MOST_SHOWN).map((drug) => (
              <ListRow
                key={drug.name}
                title={capitalise(drug.name)}
                detail={drug.generic ? `Also called ${drug.generic}` : undefined}
                onPress={() => change(capitalise(drug.name), drug)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </View>
  )
}

const MOST_SHOWN = 5
const TYPING_PAUSE_MS = 200

function useDrugNames(text: string): DrugName[] {
  const care = useCare()
  const [asked, setAsked] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  const { data = [] } = useQuery({
    queryKey: ['drug-names', asked],
    queryFn: ({ signal }) => suggestNames(care, asked, signal),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
  })
  return text ? data : []
}
