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

export function ProfileFields({
  control,
}: {
  control: Control<Fields, unknown, ProfileDetails>
}): ReactNode {
  return (
    <>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...useField(control, 'name')}
      />
      <TextField
        label="What shall I call you?"
        hint="Optional. Otherwise, your first name."
        autoCapitalize="words"
        {...useField(control, 'preferredName')}
      />
      <TextField
        label="Year of birth"
        hint="Optional."
        inputMode="numeric"
        {...useField(control, 'birthYear')}
      />
      <TextField
        label="Your town"
        hint="Optional, for the weather."
        autoCapitalize="words"
        {...useField(control, 'town')}
      />
    </>
  )
}
