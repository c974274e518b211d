module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'resolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
    ban(
      'shipped-code-stands-alone',
      '^(mobile|server|contract)/(?!test/)',
      '^(dev|e2e|bench|scripts)/|^\\w+/test/'
    ),
    ban('app-meets-server-in-contract', '^mobile/(?!test/)', '^server/'),
    ban('server-meets-app-in-contract', '^server/src/', '^mobile/'),
    ban('contract-stands-alone', '^contract/', '^(mobile|server)/'),
    ban('only-entries-take-adapters', '^mobile/(app|components|db|lib)/', '^mobile/adapters/'),
    ban('db-is-lowest', '^mobile/db/', '^mobile/(?!db/)'),
    ban('lib-draws-nothing', '^mobile/lib/', '^mobile/(app|components)/'),
    ban(
      'rules-are-pure',
      '^mobile/lib/rules/',
      '^mobile/lib/(care|replies|routines|conversation|hooks)/'
    ),
    ban(
      'care-never-calls-upward',
      '^mobile/lib/(care|intents|ports)/',
      '^mobile/lib/(replies|routines|conversation|hooks)/'
    ),
    ban(
      'replies-never-speak',
      '^mobile/lib/(replies|routines)/',
      '^mobile/lib/(conversation|hooks)/'
    ),
    {
      name: 'logic-runs-in-node',
      severity: 'error',
      from: { path: '^mobile/(db/|lib/(?!hooks/))' },
      to: {
        path: 'node_modules/(@types/)?@?(react|expo|nativewind)',
        dependencyTypesNot: ['type-only'],
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^\\w+/(dist|public|\\.expo)/|\\.d\\.ts$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
}

function ban(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } }
}
