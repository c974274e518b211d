import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Waiting } from '@/components/ui/loaded'
import { hasStatus } from '@/lib/caregiver/session'
import { describeFailure } from '@/lib/caregiver/wording'
import { useCaregiverSession } from '@/lib/hooks/use-caregiver'
import type { ReactNode } from 'react'

type FetchedProps<T> = {
  query: { data: T | undefined; error: unknown; refetch(): unknown }
  /** The title of the notice when it could not be fetched. */
  failed: string
  /** What was fetched before will do, so a failed refresh is not worth a notice of its own. */
  keeps?: boolean
  children(data: T): ReactNode
}

/** Draws what the server last said. An open alert stays in view when the connection drops. */
export function Fetched<T>({ query, failed, keeps, children }: FetchedProps<T>): ReactNode {
  const { data, error } = query
  if (hasStatus(error, 403)) return <NotLinked />
  return (
    <>
      <Trouble title={failed} error={keeps && data !== undefined ? null : error}>
        <Button variant="outline" label="Try again" onPress={() => query.refetch()} />
      </Trouble>
      {data === undefined ? !error && <Waiting /> : children(data)}
    </>
  )
}

type TroubleProps = { title: string; error: unknown; children?: ReactNode }

export function Trouble({ title, error, children }: TroubleProps): ReactNode {
  if (!error) return null
  if (hasStatus(error, 403)) return <NotLinked />
  return (
    <Banner tone="danger" title={title} detail={describeFailure(error)}>
      {children}
    </Banner>
  )
}

export function NotLinked(): ReactNode {
  const session = useCaregiverSession()
  return (
    <Banner
      tone="warning"
      title="You are not linked to this person"
      detail="The link may have ended, or they may have saved another email for you.">
      <Button variant="outline" label="Sign in again" onPress={session.signOut} />
    </Banner>
  )
}
