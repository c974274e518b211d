import { CheckInStep } from '@/components/check-ins/check-in-step'
import { CoordinatorStep } from '@/components/coordinators/coordinator-step'
import { MedicinesStep } from '@/components/medicines/medicines-step'
import { PermissionsStep } from '@/components/onboarding/permissions-step'
import { ProfileStep } from '@/components/onboarding/profile-step'
import { Welcome } from '@/components/onboarding/welcome'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { useSetting } from '@/lib/hooks/use-runtime'
import { use, type ReactNode } from 'react'

export default function SetupScreen(): ReactNode {
  const saved = useSetting('setupStep')
  // The later steps write to the profile that the first one makes.
  const Step = STEPS[use(ProfileContext) ? saved : Math.min(saved, 1)]
  return <Step />
}

const STEPS = [Welcome, ProfileStep, PermissionsStep, MedicinesStep, CoordinatorStep, CheckInStep]
