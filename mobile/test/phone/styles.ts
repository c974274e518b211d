import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { Platform } from 'react-native'
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn'
import 'react-native-css-interop/dist/runtime/components'
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles'

// What NativeWind's Metro plugin makes of global.css.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css', '--no-autoprefixer'],
  {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  }
)
injectData(cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }))
