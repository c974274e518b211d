import { useColors, type ColorName } from '@/lib/hooks/use-colors'
import { useSetting } from '@/lib/hooks/use-runtime'
import type { ComponentPropsWithRef, ReactNode } from 'react'
import { PixelRatio, Text as PlainText, useWindowDimensions, type TextStyle } from 'react-native'

export type TextVariant = keyof typeof TYPE

export type TextProps = ComponentPropsWithRef<typeof PlainText> & {
  variant?: TextVariant
  color?: ColorName
}

/** Size and colour come from `variant` and `color`, never from classes, so that text scales. */
export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactNode {
  const level = HEADING_LEVELS[variant]
  return (
    <PlainText
      {...(level && !props.role && { role: 'heading', 'aria-level': level })}
      allowFontScaling={false}
      style={[
        useTextStyle(variant),
        { color: useColors()[color], flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  )
}

export function useTextStyle(variant: TextVariant): TextStyle {
  const [fontFamily, size, doubled, leading] = TYPE[variant]
  const fontSize = Math.round(size + (doubled - size) * (useTextScale() - 1))
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) }
}

/** From 1 to 2: the larger of the app's text size and the system's. */
export function useTextScale(): number {
  return Math.min(2, Math.max(useSetting('textScale'), PixelRatio.getFontScale()))
}

/** False when the text is so large for the window that decoration must give way to words. */
export function useRoomy(): boolean {
  return useWindowDimensions().width / useTextScale() >= 280
}

// Font, size, size at 200% and leading. Large text grows less, so its words still fit a phone.
const TYPE = {
  countdown: ['Fraunces_600SemiBold', 72, 88, 1.15],
  display: ['Fraunces_600SemiBold', 40, 46, 1.2],
  title: ['Fraunces_600SemiBold', 32, 40, 1.2],
  heading: ['Fraunces_600SemiBold', 24, 37, 1.25],
  large: ['Geist_600SemiBold', 22, 40, 1.3],
  strong: ['Geist_600SemiBold', 20, 40, 1.3],
  body: ['Geist_400Regular', 20, 40, 1.4],
  small: ['Geist_400Regular', 18, 36, 1.35],
  label: ['Geist_600SemiBold', 18, 36, 1.3],
  button: ['Geist_600SemiBold', 20, 32, 1.3],
  'small-button': ['Geist_600SemiBold', 18, 30, 1.3],
  caption: ['Geist_400Regular', 18, 28, 1.3],
  bar: ['Geist_600SemiBold', 18, 24, 1.25],
} as const

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 }
