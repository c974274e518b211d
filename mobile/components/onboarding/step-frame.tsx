import { Button } from '@/components/ui/button'
import { cn } from '@/components/ui/cn'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { goToSetupStep, SETUP_STEPS } from '@/lib/care/setup'
import { useSetting } from '@/lib/hooks/use-runtime'
import { useCare } from '@/lib/hooks/use-services'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type StepFrameProps = {
  title: string
  reason: string
  skippable?: boolean
  /** Saves the step, and calls `next` if all was well. */
  onContinue(next: () => Promise<void>): unknown
  children: ReactNode
}

export function StepFrame({
  title,
  reason,
  skippable,
  onContinue,
  children,
}: StepFrameProps): ReactNode {
  const care = useCare()
  const step = useSetting('setupStep')
  const next = (): Promise<void> => goToSetupStep(care, step + 1)
  return (
    <Screen
      kind="root"
      title={title}
      subtitle={reason}
      action={<Progress step={step} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            label="Back"
            className="px-4"
            onPress={() => goToSetupStep(care, step - 1)}
          />
          {skippable && <Button variant="ghost" label="Skip" className="px-3" onPress={next} />}
          <Button
            label={step === SETUP_STEPS ? 'Finish' : 'Continue'}
            className="grow px-3"
            onPress={() => onContinue(next)}
          />
        </View>
      }>
      {children}
    </Screen>
  )
}

function Progress({ step }: { step: number }): ReactNode {
  return (
    <View className="items-end gap-1.5">
      <Text variant="bar" color="muted-foreground">
        Step {step} of {SETUP_STEPS}
      </Text>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: SETUP_STEPS }, (_, at) => (
          <View
            key={at}
            className={cn(
              'h-2 rounded-full',
              at + 1 === step ? 'w-7' : 'w-2',
              at < step ? 'bg-primary' : 'bg-border'
            )}
          />
        ))}
      </View>
    </View>
  )
}
