import { permission, phone, type Emitter } from './phone'

const microphone = permission('microphone')

export const ExpoSpeech = {
  getVoices: async () => [{ identifier: 'en-us-x-local', name: 'Ava', language: 'en-US' }],
  async speak(this: Emitter, id: string, text: string) {
    phone.spoken.push(text)
    setTimeout(() => this.emit('Exponent.speakingDone', { id }), 50)
  },
  stop: async () => undefined,
}

export const ExpoSpeechRecognition = {
  getMicrophonePermissionsAsync: microphone.get,
  requestMicrophonePermissionsAsync: microphone.request,
  getPermissionsAsync: microphone.get,
  requestPermissionsAsync: microphone.request,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
  start(this: Emitter, options: { requiresOnDeviceRecognition?: boolean }) {
    if (!options.requiresOnDeviceRecognition) throw new Error('The voice would leave the phone')
    phone.microphone = this
  },
  stop() {},
  abort() {
    const running = phone.microphone
    phone.microphone = null
    setTimeout(() => {
      running?.emit('error', { error: 'aborted' })
      running?.emit('end')
    })
  },
}

export const ExpoAudio = {
  setAudioModeAsync: async () => undefined,
  preload: async () => undefined,
  AudioPlayer: class {
    loop = false
    playing = false
    constructor() {
      phone.players.push(this)
    }
    play() {
      this.playing = true
    }
    pause() {
      this.playing = false
    }
    async seekTo() {}
    remove() {}
    setActiveForLockScreen() {}
    clearLockScreenControls() {}
  },
  AudioRecorder: class {},
}
