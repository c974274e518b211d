import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

/** Firebase would register every phone with Google at launch, and only a caregiver's needs it. */
const withPushOnRequest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'firebase_messaging_auto_init_enabled',
      'false'
    )
    return mod
  })

export default withPushOnRequest
