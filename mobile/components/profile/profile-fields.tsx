import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import {
  profileFields,
  profileForm,
  type ProfileDetails,
  type ProfileFields as Fields,
} from '@/lib/rules/profile-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { use, type ReactNode } from 'react'
import { useForm, type Control, type UseFormReturn } from 'react-hook-form'

export function useProfileForm(): UseFormReturn<Fields, unknown, ProfileDetails> {
  const resolver = zodResolver(profileForm(useCare().now().getFullYear()))
  return useForm({ resolver, defaultValues: profileFields(use(ProfileContext)) })
}

type ProfileFieldsProps = {
  control: Control<Fields, unknown, ProfileDetails>
  onEdit?(name: keyof Fields): unknown
  onLeave?(name: keyof Fields): unknown
}

export function ProfileFields(props: ProfileFieldsProps): ReactNode {
  return (Object.keys(FIELDS) as (keyof Fields)[]).map((name) => (
    <ProfileField key={name} name={name} {...props} />
  ))
}

const FIELDS = {
  name: { label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' },
  preferredName: {
    label: 'What shall I call you?',
    hint: 'Optional. Otherwise, your first name.',
    autoCapitalize: 'words',
  },
  birthYear: { label: 'Year of birth', hint: 'Optional.', inputMode: 'numeric' },
  town: { label: 'Your town', hint: 'Optional, for the weather.', autoCapitalize: 'words' },
} as const

function ProfileField({
  name,
  control,
  onEdit,
  onLeave,
}: ProfileFieldsProps & { name: keyof Fields }): ReactNode {
  const field = useField(control, name)
  return (
    <TextField
      {...FIELDS[name]}
      {...field}
      onBlur={() => onLeave?.(name)}
      onChange={(text) => {
        field.onChange(text)
        onEdit?.(name)
      }}
    />
  )
}
