import { ListGroup, ListRow } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import Constants from 'expo-constants'
import type { ReactNode } from 'react'

export function Credits(): ReactNode {
  return (
    <>
      <Text variant="strong">Version {Constants.expoConfig?.version}</Text>
      <ListGroup title="With thanks to">
        {Object.entries(CREDITS).map(([title, detail]) => (
          <ListRow key={title} title={title} detail={detail} />
        ))}
      </ListGroup>
    </>
  )
}

const CREDITS = {
  'Speech in the browser':
    'Moonshine, by Moonshine AI, and Silero VAD, by the Silero Team, run by ONNX Runtime. All under the MIT licence.',
  'Seeing a fall':
    'BlazePose and LiteRT, by Google, under the Apache 2.0 licence. Tuned on GMDCSA24, by Alam, Sufian, Dutta, Leo and Hameed, under the MIT licence.',
  'Understanding requests':
    'Trained on CLINC150 (Larson and others, CC BY 3.0), HWU64 (Liu and others, CC BY 4.0) and SLURP (Bastianelli and others, CC BY 4.0).',
  'Hearing numbers':
    'Tuned on the Free Spoken Digit Dataset (Jakobovski and contributors, CC BY-SA 4.0) and on recordings by Picovoice (Apache 2.0).',
  'Medicine names':
    'Codes come from RxNorm, courtesy of the U.S. National Library of Medicine (NLM). NLM is not responsible for Clementine, and does not endorse or recommend it.',
  Lettering:
    'Fraunces, by the Fraunces Project Authors, and Geist, by the Geist Project Authors, under the SIL Open Font License 1.1.',
}
