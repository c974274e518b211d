const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { createTransformer } = require('babel-jest').default
const { transformSync } = require('esbuild')

// Babel, as in Metro, for the app and for React Native's Flow. The quicker esbuild does the rest.
exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    plugins: [metroRequires],
  })
  return {
    // The two platforms share every file that does not have the platform's name compiled in.
    getCacheKey: (source, file) =>
      hash([SETUP, file, source, source.includes('EXPO_OS') && platform]),
    process(source, file, options) {
      if (!file.includes('node_modules') || FLOW.test(file) || source.includes('@flow'))
        return babel.process(source, file, options)
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        jsxImportSource: 'react-native-css-interop',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      })
    },
  }
}

const FLOW = /node_modules\/@?react-native\//
const SETUP = hash(
  ['./transformer.js', '../../babel.config.js', '../../../package-lock.json'].map((file) =>
    readFileSync(require.resolve(file), 'utf8')
  )
)

function hash(parts) {
  return createHash('sha1').update(parts.join('\0')).digest('hex')
}

// Metro provides require.context and import(), and Jest does not.
function metroRequires({ template }) {
  const folder = template.expression(
    `require('expo-router/build/testing-library/require-context-ponyfill').default(__dirname + '/' + NAME)`
  )
  const later = template.expression('Promise.resolve().then(() => WRAP(require(NAME)))')
  return {
    visitor: {
      CallExpression(call, state) {
        const [NAME] = call.node.arguments
        const callee = call.get('callee')
        if (callee.matchesPattern('require.context')) call.replaceWith(folder({ NAME }))
        else if (callee.isImport())
          call.replaceWith(later({ NAME, WRAP: state.addHelper('interopRequireWildcard') }))
      },
    },
  }
}
