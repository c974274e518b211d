import { createTranscript } from '@/adapters/phone/transcript'
import { EventEmitter } from 'node:events'
import { readFileSync } from 'node:fs'
import { afterEach, describe, expect, test, vi } from 'vitest'

afterEach(() => void vi.useRealTimers())

async function phone(OS: string, Version: number, installedLocales: string[]) {
  vi.resetModules()
  const events = new EventEmitter()
  const system = {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-GB', 'en-US'], installedLocales }),
    androidTriggerOfflineModelDownload: vi.fn(),
    start: vi.fn(),
    abort: vi.fn(() => setTimeout(() => events.emit('end'), 50)),
    addListener: (name: string, listener: () => void) => (
      events.on(name, listener),
      { remove: () => events.off(name, listener) }
    ),
  }
  vi.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: system }))
  vi.doMock('react-native', () => ({ Platform: { OS, Version } }))
  vi.doMock('@/adapters/common/device', () => ({ device: { region: () => ({ locale: 'en-GB' }) } }))
  const { recogniser } = await import('@/adapters/phone/recogniser')
  vi.useFakeTimers()
  const onEnd = vi.fn()
  async function endRun(error: string) {
    events.emit('error', { error })
    events.emit('end')
    await vi.advanceTimersByTimeAsync(0)
  }
  return { recogniser, system, onEnd, endRun, open: () => recogniser.open({ onSound() {}, onEnd }) }
}

describe('the phone’s recogniser', () => {
  test('refuses an Android that could use the network, and offers a missing model', async () => {
    expect(await (await phone('android', 32, ['en-GB'])).recogniser.prepare()).toBe('unsupported')
    expect(await (await phone('android', 33, ['en-US'])).recogniser.prepare()).toBeNull()
    const { recogniser, system } = await phone('android', 34, ['de-DE'])
    expect(await recogniser.prepare()).toBe('no-model')
    await recogniser.downloadModel?.()
    expect(system.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-GB' })
  })

  test('gives up when iOS can recognise no English on the device', async () => {
    const { recogniser, system, open, endRun } = await phone('ios', 18, [])
    while ((await recogniser.prepare()) !== 'unsupported') {
      const recognition = open()
      await vi.advanceTimersByTimeAsync(10)
      await endRun('language-not-supported')
      recognition.close()
    }
    expect(system.start.mock.calls.map(([options]) => options.lang)).toEqual(['en-GB', 'en-US'])
  })

  test('restarts after silence and for new phrases, always on the device, and reports a fault', async () => {
    const { system, open, onEnd, endRun } = await phone('android', 34, ['en-GB'])
    const recognition = open()
    await vi.advanceTimersByTimeAsync(5000)
    await endRun('no-speech')
    recognition.favour([{ phrase: 'taken', meaning: 'taken' }])
    await vi.advanceTimersByTimeAsync(5000)
    const runs = system.start.mock.calls.map(([options]) => options)
    expect(runs.map((run) => run.requiresOnDeviceRecognition)).toEqual([true, true, true])
    expect(runs[2].contextualStrings).toEqual(
      expect.arrayContaining(['Hey Clementine', 'help', 'taken'])
    )
    await endRun('audio-capture')
    expect(onEnd.mock.calls).toEqual([['failed']])
  })

  test('is patched to stay on the device and to log no words', () => {
    const source = (path: string) =>
      readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8')
    const swift = source('ios/ExpoSpeechRecognizer.swift')
    expect(swift).toContain('recognizer?.supportsOnDeviceRecognition != true')
    expect(swift).not.toContain('if recognizer.supportsOnDeviceRecognition {')
    expect(
      source('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt')
    ).not.toMatch(/log\(.*\$\{?(resultsList|nonEmptyStrings|strings)/)
  })
})

describe('its transcript', () => {
  test('joins segments, and settles once the words stop changing', () => {
    const transcript = createTranscript()
    transcript.add('add the dentist on', true, 1000)
    transcript.add(' Friday', false, 3000)
    expect(transcript.speech(3100)).toMatchObject({
      text: 'add the dentist on Friday',
      settled: false,
    })
    expect(transcript.speech(3700)?.settled).toBe(true)
  })

  test.each([
    ['say taken or skip', 'Say taken or skip.', undefined],
    ['it is eight thirty say taken or skip', "it's 8:30 say taken or skip not taken", 'not taken'],
    ['your metformin is it taken', 'your met for men is it taken not yet', 'not yet'],
  ])('forgets %j even when it is rewritten as %j', (forgotten, result, text) => {
    const transcript = createTranscript()
    transcript.add(forgotten, false, 1000)
    transcript.forget()
    transcript.add(result, true, 2000)
    expect(transcript.speech(3000)?.text).toBe(text)
  })
})
