import type { Hearing } from './types'

export const deafBecause: Record<Hearing, string | null> = {
  starting: null,
  ready: null,
  'microphone-off': 'The microphone is off.',
  'no-microphone': "I can't find a microphone on this device.",
  'speech-off': 'Speech recognition is off.',
  'no-model': 'This phone needs its English speech pack, so that your voice can stay on it.',
  unsupported:
    "This device can't recognise speech without sending your voice away, so I don't listen.",
  'dictation-off': 'Please turn on Dictation in the phone’s Settings, under General and Keyboard.',
  'needs-touch': 'The browser lets me listen once you have tapped this page.',
  failed: 'Listening has stopped working. I will keep trying.',
}
