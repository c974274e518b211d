import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text, useRoomy } from '@/components/ui/text'
import { tones } from '@/components/ui/tones'
import { PromptVoice } from '@/components/voice/prompt-voice'
import { declareAllWell } from '@/lib/care/alerts/help'
import type { Standing } from '@/lib/care/alerts/standing'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { isAlarming } from '@/lib/rules/alerts/incident'
import { ALERT_NAMES } from '@/lib/rules/alerts/wording'
import { capitalise, formatMoment } from '@/lib/rules/format'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CoordinatorCall, EmergencyCall, OwnText } from './call-buttons'
import { Deliveries } from './deliveries'
import { PROGRESS_TONES } from './progress-tones'
import { SoundingAlarm } from './sounding-alarm'

type AlertProgressProps = { standing: Standing; onClose(): unknown }

export function AlertProgress({ standing, onClose }: AlertProgressProps): ReactNode {
  const care = useCare()
  const now = useNow()
  const { incident, progress, title, detail, alerts, coordinators } = standing
  // Large text would push the alarm's button and the calls out of sight.
  const roomy = useRoomy()
  const tone = PROGRESS_TONES[progress]
  const { color, icon } = tones[tone]
  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-center gap-2">
          <Icon as={icon} color={color} />
          <Text variant="label" color="muted-foreground">
            {capitalise(ALERT_NAMES[incident.kind])},{' '}
            {formatMoment(incident.happenedAt, now, care.region())}
          </Text>
        </View>
        <View role="status" aria-live="assertive" className="gap-2">
          <Text variant="title" color={color}>
            {title}
          </Text>
          {roomy && <Text>{detail}</Text>}
        </View>
      </View>
      {isAlarming(incident) && <SoundingAlarm />}
      <View className="gap-3">
        {coordinators.map((coordinator) => (
          <CoordinatorCall key={coordinator.id} coordinator={coordinator} />
        ))}
        {tone === 'danger' && coordinators.length > 0 && (
          <OwnText incident={incident} coordinators={coordinators} />
        )}
        {!roomy && <Text aria-live="polite">{detail}</Text>}
        <EmergencyCall />
      </View>
      <Deliveries alerts={alerts} coordinators={coordinators} seenBy={incident.seenBy} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="success"
          label="I'm OK now"
          className="grow"
          onPress={() => declareAllWell(care, incident.id)}
        />
        {!isAlarming(incident) && (
          <Button variant="outline" label="Close" className="grow" onPress={onClose} />
        )}
      </View>
      <PromptVoice />
    </>
  )
}
