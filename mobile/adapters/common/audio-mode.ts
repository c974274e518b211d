import { setAudioModeAsync } from 'expo-audio'

/**
 * The one mode for speech, cues and the alarm. iOS resets each field that is left out, and without
 * recording it would take the microphone from the recogniser.
 */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: true,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  })
}
