import * as AlertDialog from '@rn-primitives/alert-dialog'
import { useRef, type ReactNode } from 'react'
import { Platform, ScrollView, useWindowDimensions, type Text as PlainText } from 'react-native'
import { Button } from './button'
import { cn } from './cn'
import { moveFocusTo, returnFocus } from './focus'
import { useTopPrompt } from './prompt-stack'
import { Text, useRoomy } from './text'

type DialogProps = {
  open: boolean
  title: string
  detail: string
  /** The safe way out. */
  closeLabel?: string
  onClose(): void
  /** The dialog closes once this has succeeded. */
  confirm?: { label: string; destructive?: boolean; onPress(): unknown }
  overPrompts?: boolean
  children?: ReactNode
}

export function Dialog({
  open,
  title,
  detail,
  closeLabel = 'Cancel',
  onClose,
  confirm,
  overPrompts,
  children,
}: DialogProps): ReactNode {
  const heading = useRef<PlainText>(null)
  const { height } = useWindowDimensions()
  const roomy = useRoomy()
  // A dialog traps touch and focus, so it stands aside for a dose or safety prompt.
  const covered = useTopPrompt() !== null && !overPrompts
  if (!open || covered) return null

  // The focus would go to the last button, and scroll a long question out of sight.
  function startAtTheQuestion(event: Event): void {
    event.preventDefault()
    if (heading.current) moveFocusTo(heading.current)
  }

  async function accept(): Promise<void> {
    await confirm?.onPress()
    onClose()
  }

  return (
    <AlertDialog.Root open onOpenChange={(isOpen) => isOpen || onClose()} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay
          className={cn(
            'inset-0 z-50 items-center justify-center bg-black/60',
            roomy ? 'p-4' : 'p-2',
            Platform.OS === 'web' ? 'fixed' : 'absolute'
          )}>
          <AlertDialog.Content
            onOpenAutoFocus={startAtTheQuestion}
            onCloseAutoFocus={returnFocus}
            className="w-full max-w-lg rounded-lg border border-border bg-popover">
            <ScrollView
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              style={{ maxHeight: height * 0.88 - WAY_OUT_HEIGHT }}
              contentContainerClassName={cn('gap-4', roomy ? 'p-5' : 'p-3', 'pb-2')}
              keyboardShouldPersistTaps="handled">
              <AlertDialog.Title asChild>
                <Text ref={heading} variant="heading" aria-level={2}>
                  {title}
                </Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text>{detail}</Text>
              </AlertDialog.Description>
              {children}
              {confirm && (
                <Button
                  variant={confirm.destructive ? 'destructive' : 'primary'}
                  label={confirm.label}
                  onPress={accept}
                />
              )}
            </ScrollView>
            <AlertDialog.Cancel
              className={cn(
                'mt-2 min-h-16 items-center justify-center rounded-lg border-2 border-input bg-card p-2 active:opacity-70',
                roomy ? 'mx-5 mb-5' : 'mx-3 mb-3'
              )}>
              <Text variant="button" className="text-center">
                {closeLabel}
              </Text>
            </AlertDialog.Cancel>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}

// The way out stays in view under a question that has to scroll.
const WAY_OUT_HEIGHT = 92
