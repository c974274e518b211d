const path = require('node:path')

const rootDir = path.join(__dirname, '../..')

module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
    return {
      ...preset,
      // One id gives both platforms one cache of compiled files.
      id: 'clementine-phones',
      rootDir,
      roots: [__dirname],
      testMatch: ['**/*.jest.ts'],
      setupFilesAfterEnv: [path.join(__dirname, 'setup.ts')],
      moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
      moduleNameMapper: {
        '\\.tflite$': '<rootDir>/assets/sounds/stop.wav',
        '^@/(.*)$': '<rootDir>/$1',
        'global\\.css$': path.join(__dirname, 'styles.ts'),
      },
      transform: {
        '\\.(png|ttf|wav|xml)$': 'jest-expo/src/preset/assetFileTransformer.js',
        '\\.(m?js|tsx?)$': [path.join(__dirname, 'transformer.js'), { platform }],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!@?(react-native|expo|rn-primitives)|lucide|standard-navigation|double-metaphone)',
      ],
    }
  }),
}
