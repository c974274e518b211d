import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form'
import type { FieldProps } from './field'

/** Binds a field to a form: `<TextField label="Name" {...useField(form.control, 'name')} />`. */
export function useField<V extends FieldValues, N extends FieldPath<V>, Out>(
  control: Control<V, unknown, Out>,
  name: N
): Omit<FieldProps<FieldPathValue<V, N>>, 'label' | 'hint'> & { ref: RefCallBack } {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name })
  return { value, onChange, ref, error: fieldState.error?.message }
}
