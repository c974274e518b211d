import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

const message = 'A phone may lack this, although Node and browsers have it.'
const NOT_ON_PHONES = {
  globals: 'Buffer crypto indexedDB Iterator localStorage location Temporal Worker',
  methods: 'formatRange isSubsetOf isSupersetOf symmetricDifference throwIfAborted toSorted',
  statics: {
    Array: 'fromAsync',
    Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
    Map: 'groupBy',
    navigator: 'clipboard language locks mediaDevices onLine storage userAgent',
    Object: 'groupBy',
    Promise: 'try',
  },
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/test-results',
    'mobile/public/engines',
    'dev/public',
    '{mobile,dev}/{ios,android}',
  ]),
  expo,
  {
    rules: {
      // tsc and dependency-cruiser check imports, and these would parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'contract/src/**/*.ts'],
    ignores: ['**/*.web.*', 'mobile/{adapters/browser,plugins,test}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_ON_PHONES.globals.split(' ').map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.methods.split(' ').map((property) => ({ property, message })),
        ...Object.entries(NOT_ON_PHONES.statics).flatMap(([object, properties]) =>
          properties.split(' ').map((property) => ({ object, property, message }))
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
        {
          // An iterator helper, such as map.values().filter().
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
          message,
        },
      ],
    },
  }
)
