import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Dialog } from '@/components/ui/dialog'
import { Text } from '@/components/ui/text'
import type { Coordinator } from '@/db/schema/alerts'
import { allowLink, endLink } from '@/lib/care/alerts/coordinators'
import { useCare } from '@/lib/hooks/use-services'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

/** Whether this coordinator can see the client in the caregiver view. */
export function CaregiverLink({ coordinator }: { coordinator: Coordinator }): ReactNode {
  const care = useCare()
  const { id, name, linkedAccountId, linkEnded } = coordinator
  const [ending, setEnding] = useState(false)
  const allow = useMutation({ mutationFn: () => allowLink(care, id) })
  const [label, detail] = describeLink(coordinator)
  return (
    <View className="gap-3 border-t border-border pt-4">
      <View role="status" aria-live="polite" className="items-start gap-2">
        <Chip label={label} tone={linkedAccountId ? 'success' : 'neutral'} />
        <Text variant="small" color="muted-foreground" className="max-w-full">
          {detail}
        </Text>
      </View>
      {linkedAccountId ? (
        <Button
          variant="caution"
          size="small"
          label="End the link"
          onPress={() => setEnding(true)}
        />
      ) : null}
      {linkEnded && (
        <Button
          variant="outline"
          size="small"
          label="Allow the link again"
          disabled={allow.isPending}
          onPress={() => allow.mutate()}
        />
      )}
      {allow.isError && (
        <Banner
          tone="danger"
          title="I can't connect just now"
          detail="The link is still ended. Please try again later."
        />
      )}
      <Dialog
        open={ending}
        title={`End the link with ${name}?`}
        detail="They will no longer see your alerts or check-ins when they sign in. They will still get your alerts by text."
        onClose={() => setEnding(false)}
        confirm={{ label: 'End link', destructive: true, onPress: () => endLink(care, id) }}
      />
    </View>
  )
}

function describeLink({ email, linkedAccountId, linkEnded }: Coordinator): [string, string] {
  if (linkEnded) return ['Link ended', 'They get texts, but cannot sign in to see your alerts.']
  if (linkedAccountId) return ['Linked', `They see your alerts when signed in as ${email}.`]
  if (!email)
    return ['Texts only', 'Add their email if they would like to sign in and see your alerts.']
  return ['Not linked yet', `To see your alerts, they choose Caregiver sign-in and use ${email}.`]
}
