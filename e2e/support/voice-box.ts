import type { BrowserContext } from '@playwright/test'

/** Headless Chromium has no voices. This gives it one, which reports what it is asked to say. */
export async function installVoiceBox(
  context: BrowserContext,
  onSpeak: (text: string) => void
): Promise<void> {
  await context.exposeFunction('reportSpeech', onSpeak)
  await context.addInitScript(`{
    const voice = { voiceURI: 'test-voice', name: 'Test voice', lang: 'en-US', localService: true, default: true }
    const speaking = new Set()
    const fire = (utterance, type, details) => {
      const event = Object.assign(new Event(type), details)
      utterance['on' + type]?.(event)
      utterance.dispatchEvent(event)
    }
    window.SpeechSynthesisUtterance = class extends EventTarget {
      constructor(text) {
        super()
        this.text = text
      }
    }
    Object.assign(speechSynthesis, {
      getVoices: () => [voice],
      speak(utterance) {
        speaking.add(utterance)
        queueMicrotask(() => fire(utterance, 'start'))
        reportSpeech(utterance.text).then(() => speaking.delete(utterance) && fire(utterance, 'end'))
      },
      cancel() {
        const cut = [...speaking]
        speaking.clear()
        cut.forEach((utterance) => fire(utterance, 'error', { error: 'interrupted' }))
      },
    })
  }`)
}
