import type { ReactNode } from 'react'
import { attempt } from './failure'
import { boxClass, Field, useDescription } from './field'
import type { MomentFieldProps } from './moment-field'
import { useTextStyle } from './text'

export function MomentField({
  mode,
  value,
  onChange,
  label,
  hint,
  error,
  ref,
}: MomentFieldProps): ReactNode {
  const { fontFamily, fontSize } = useTextStyle('body')
  const [id, description] = useDescription(hint, error)
  return (
    <Field id={id} label={label} hint={hint} error={error}>
      <input
        ref={ref}
        type={mode}
        // Without a limit the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...description}
        className={boxClass(error)}
        // The browser's control cannot wrap, so it grows only as far as the window allows.
        style={{ fontFamily, fontSize: `min(${fontSize}px, 9vw)` }}
        value={value}
        onChange={({ target }) => void attempt(() => onChange(target.value))}
      />
    </Field>
  )
}
