import {
  withDangerousMod,
  withPlugins,
  withRunOnce,
  type ConfigPlugin,
  type ModPlatform,
} from 'expo/config-plugins'

/** Refuses a phone build that could send no alert. The web app needs no address: it has its origin. */
const withReleaseBuild: ConfigPlugin = (config) => {
  // Xcode and Gradle bundle with this command, perhaps in another shell than the prebuild's.
  if (process.argv.includes('export:embed')) requireServerUrl()
  return withPlugins(config, [
    [checkAtPrebuild, 'ios'],
    [checkAtPrebuild, 'android'],
    withoutDevClient,
  ])
}

export default withReleaseBuild

const checkAtPrebuild: ConfigPlugin<ModPlatform> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      requireServerUrl()
      return mod
    },
  ])

// Expo applies this plugin wherever the package can be found, and the dev workspace installs it.
const withoutDevClient: ConfigPlugin = (config) =>
  withRunOnce(config, { name: 'expo-dev-client', plugin: (unchanged) => unchanged })

function requireServerUrl(): void {
  const url = process.env.EXPO_PUBLIC_SERVER_URL ?? ''
  if (/^https:\/\/[^\s?#]+$/.test(url) && URL.canParse(url)) return
  throw new Error(
    `A phone build cannot send alerts without its server. Set EXPO_PUBLIC_SERVER_URL in mobile/.env to an https address, such as https://care.example.org. It is ${url ? `"${url}"` : 'not set'}.`
  )
}
