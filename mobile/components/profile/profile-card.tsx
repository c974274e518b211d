import { Card } from '@/components/ui/card'
import { attempt } from '@/components/ui/failure'
import { saveProfile } from '@/lib/care/setup'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { profileFields, profileForm, type ProfileFields as Fields } from '@/lib/rules/profile-form'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { ProfileFields, useProfileForm } from './profile-fields'

export function ProfileCard(): ReactNode {
  const care = useCare()
  const profile = useProfile()
  const { control, getValues, trigger } = useProfileForm()

  // Each field is saved by itself, so that a slip in one does not hold back the others.
  async function save(name: keyof Fields): Promise<void> {
    const { data } = profileForm(care.now().getFullYear()).safeParse({
      ...profileFields(profile),
      [name]: getValues(name),
    })
    if (!data) return
    await saveProfile(care, { [name]: data[name] })
    await trigger(name)
  }

  return (
    <Card title="About you" icon={User}>
      <ProfileFields
        control={control}
        onEdit={(name) => void attempt(() => save(name))}
        onLeave={trigger}
      />
    </Card>
  )
}
