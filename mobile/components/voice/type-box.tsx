import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { TextBox } from '@/components/ui/text-field'
import { useConversation } from '@/lib/hooks/use-services'
import { optionalText } from '@/lib/rules/typed-text'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

export function TypeBox({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const conversation = useConversation()
  const [text, setText] = useState('')
  const request = typedRequest.safeParse(text)
  const error = request.error?.issues[0].message

  function submit(): void {
    if (!request.data) return
    setText('')
    void conversation.submit(request.data)
  }

  return (
    <View className="w-full gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextBox
            label="Type to Clementine"
            placeholder="Type here"
            enterKeyHint="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={text}
            onChange={setText}
            onSubmitEditing={submit}
            {...{ autoFocus, error }}
          />
        </View>
        <IconButton
          label="Tell Clementine"
          icon={ArrowUp}
          color="primary-foreground"
          className="size-16 border-primary bg-primary"
          onPress={submit}
        />
      </View>
      {error ? (
        <Text role="alert" variant="label" color="destructive">
          {error}
        </Text>
      ) : null}
    </View>
  )
}

const typedRequest = optionalText(2000)
