const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.resolver.assetExts.push('wasm', 'tflite')
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
