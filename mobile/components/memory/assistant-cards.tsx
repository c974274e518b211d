import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ChoiceField, type Choice } from '@/components/ui/choice-field'
import { SwitchRow } from '@/components/ui/switch-row'
import { updateProfile } from '@/db/profiles'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { modelName, type AssistantOptions, type ModelPref } from '@clementine/contract/assistant'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import Globe from 'lucide-react-native/icons/globe'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { MODEL_LABELS } from './model-labels'

export function ModelCard(): ReactNode {
  const { db } = useCare()
  const { modelPref } = useProfile()
  const options = useOptions()
  return (
    <Card
      title="AI model"
      icon={MessageCircle}
      description="To answer a question, I send an AI model your words as text, our recent chat, what I remember, the name I call you, your town and the time. Your voice never leaves this device.">
      {options.data?.models.length === 0 ? (
        <Banner
          title="Chatting isn't set up"
          detail="Ask whoever looks after Clementine for you to add an AI model."
        />
      ) : (
        <ChoiceField<ModelPref>
          label="Which model answers"
          choices={modelChoices(modelPref, options.data)}
          value={modelPref}
          onChange={(chosen) => updateProfile(db, { modelPref: chosen })}
        />
      )}
      {options.isError && !options.data && (
        <Banner tone="warning" title="I can't get the list of models right now">
          <Button variant="outline" label="Look again" onPress={() => options.refetch()} />
        </Banner>
      )}
    </Card>
  )
}

export function SearchCard(): ReactNode {
  const { db } = useCare()
  const { searchEnabled } = useProfile()
  const options = useOptions()
  return (
    <Card title="News and weather" icon={Globe}>
      <SwitchRow
        label="Web search"
        hint="When you ask about news, weather or events, only that question and your town go to a search engine. When this is off, nothing goes there."
        value={searchEnabled}
        onChange={(on) => updateProfile(db, { searchEnabled: on })}
      />
      {searchEnabled && options.data?.search === false && (
        <Banner
          title="Search isn't set up"
          detail="Ask whoever looks after Clementine for you to add it."
        />
      )}
    </Card>
  )
}

function useOptions(): UseQueryResult<AssistantOptions> {
  const { api } = useCare()
  return useQuery({ queryKey: ['assistant-options'], queryFn: () => api.assistant.options() })
}

function modelChoices(chosen: ModelPref, options?: AssistantOptions): Choice<ModelPref>[] {
  return [
    { value: 'auto', label: 'Automatic', hint: 'Whichever is working best' },
    ...modelName.options
      .filter((name) => name === chosen || options?.models.includes(name))
      .map((name) => ({
        value: name,
        label: MODEL_LABELS[name],
        hint:
          options && !options.models.includes(name)
            ? 'No longer available, so another answers'
            : undefined,
      })),
  ]
}
