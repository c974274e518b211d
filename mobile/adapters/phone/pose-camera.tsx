import type { PoseCameraProps } from '@/lib/ports/pose'
import { mirror } from '@/lib/rules/pose/mirror'
import { createTracker, track } from '@/lib/rules/pose/tracker'
import type { PoseModel } from '@/lib/rules/pose/types'
import finderAsset from '@/public/engines/pose/finder.tflite'
import landmarksAsset from '@/public/engines/pose/landmarks.tflite'
import { Asset } from 'expo-asset'
import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite'
import { Camera, CommonResolutions, useFrameOutput, type Frame } from 'react-native-vision-camera'
import { scheduleOnRN } from 'react-native-worklets'

export function PoseCamera({
  aspect,
  onSighting,
  onFailure,
  children,
}: PoseCameraProps): ReactNode {
  const [models, setModels] = useState<Models>()
  // Frames follow gravity even when the screen's rotation is locked, and the preview does not.
  const [turn, setTurn] = useState(0)
  const sideways = Math.abs(turn) === 90
  useEffect(() => void loadModels().then(setModels, onFailure), [onFailure])
  const frames = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: useMemo(() => models && createFrameWorklet(models, onSighting), [models, onSighting]),
    // Frames that come while a model runs are meant to be dropped, and each would log a warning.
    onFrameDropped: () => undefined,
  })
  return (
    <View
      aria-hidden
      style={{
        aspectRatio: sideways ? 1 / aspect : aspect,
        alignItems: 'center',
        justifyContent: 'center',
      }}>
      <Camera
        isActive
        device="front"
        mirrorMode="on"
        orientationSource="device"
        outputs={[frames]}
        constraints={[{ fps: 15 }]}
        style={StyleSheet.absoluteFill}
        onUIRotationChanged={setTurn}
        onError={onFailure}
      />
      <View
        style={{
          width: `${sideways ? aspect * 100 : 100}%`,
          aspectRatio: aspect,
          transform: [{ rotate: `${turn}deg` }],
        }}>
        {children}
      </View>
    </View>
  )
}

type Models = Record<PoseModel, TfliteModel>

async function loadModels(): Promise<Models> {
  // The library cannot read a bundled asset in an Android release, so it is given a file.
  const assets = await Asset.loadAsync([finderAsset, landmarksAsset])
  const [finder, landmarks] = await Promise.all(
    assets.map(({ localUri }) => loadTensorflowModel({ url: localUri! }, []))
  )
  return { finder, landmarks }
}

function createFrameWorklet(
  models: Models,
  onSighting: PoseCameraProps['onSighting']
): (frame: Frame) => void {
  // The camera's thread gets one copy of this, and keeps it from frame to frame.
  const tracker = createTracker()
  return (frame) => {
    'worklet'
    try {
      let step = track(tracker, {
        // A frame's own timestamp is in seconds on iOS and in nanoseconds on Android.
        t: performance.now(),
        pixels: new Uint8Array(frame.getPixelBuffer()),
        order: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
        width: frame.width,
        height: frame.height,
        bytesPerRow: frame.bytesPerRow,
      })
      while (step.model) {
        const outputs = models[step.model].runSync([step.input.buffer])
        step = step.resume(outputs.map((output) => new Float32Array(output)))
      }
      scheduleOnRN(onSighting, frame.isMirrored ? mirror(step.sighting) : step.sighting)
    } finally {
      frame.dispose()
    }
  }
}
