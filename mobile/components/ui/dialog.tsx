import * as AlertDialog from '@rn-primitives/alert-dialog'
import type { ReactNode } from 'react'
import { Platform, ScrollView, useWindowDimensions } from 'react-native'
import { Button } from './button'
import { cn } from './cn'
import { useTopPrompt } from './prompt-stack'
import { Text } from './text'

type DialogProps = {
  open: boolean
  title: string
  detail: string
  /** The safe way out, which has the focus. */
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
  const { height } = useWindowDimensions()
  // A dialog traps touch and focus, so it stands aside for a dose or safety prompt.
  const covered = useTopPrompt() !== null && !overPrompts
  if (!open || covered) return null

  async function accept(): Promise<void> {
    await confirm?.onPress()
    onClose()
  }

  return (
    <AlertDialog.Root open onOpenChange={(isOpen) => isOpen || onClose()} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay
          className={cn(
            'inset-0 z-50 items-center justify-center bg-black/60 p-4',
            Platform.OS === 'web' ? 'fixed' : 'absolute'
          )}>
          <AlertDialog.Content className="w-full max-w-lg rounded-lg border border-border bg-popover">
            <ScrollView
              style={{ maxHeight: height * 0.85 }}
              contentContainerClassName="gap-4 p-5"
              keyboardShouldPersistTaps="handled">
              <AlertDialog.Title asChild>
                <Text variant="heading" aria-level={2}>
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
              <AlertDialog.Cancel className="min-h-16 items-center justify-center rounded-lg border-2 border-input bg-card px-5 py-2 active:opacity-70">
                <Text variant="strong" className="text-center">
                  {closeLabel}
                </Text>
              </AlertDialog.Cancel>
            </ScrollView>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
