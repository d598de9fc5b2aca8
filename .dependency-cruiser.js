function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: '__tests__' }, to: { path: to } };
}

// The areas of functions/src that other areas import. Each imports only those after it, so no cycle can form.
const IMPORTED_AREAS = [
  ...[
    'purge',
    'exports',
    'imports',
    'security',
    'sso',
    'workspaces',
    'derivedData',
    'apps',
    'messageActions',
    'meetings',
    'notes',
    'polls',
    'emoji',
    'links',
    'saved',
    'calls',
    'search',
    'media',
    'decisions',
    'tasks',
    'billing',
    'auth',
    'notifications',
    'threads',
    'slack',
  ],
  ...['messages', 'conversations'],
  ...['access', 'jobs', 'common', 'ports'],
];

function restrictAreaImports(areaPattern, allowedAreas) {
  return {
    name: 'no-cycles-between-areas',
    severity: 'error',
    from: { path: `^functions/src/(${areaPattern})/`, pathNot: '__tests__' },
    to: { path: '^functions/src/[^/]+/', pathNot: `^functions/src/($1|${allowedAreas.join('|')})/` },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports('areas-are-below-composition', '^functions/src/[^/]+/', '^functions/src/(?!settings)[^/]+$'),
    restrictAreaImports('[^/]+', IMPORTED_AREAS),
    ...IMPORTED_AREAS.map((area, index) => restrictAreaImports(area, IMPORTED_AREAS.slice(index))),
    forbidImports(
      'production-excludes-development',
      '^(src|domain|functions)/|^(App|index)\\.tsx?$',
      '^(dev|tests|bench|scripts)/',
    ),
    forbidImports('app-excludes-functions', '^src/', '^functions/|node_modules/firebase-(admin|functions)/'),
    forbidImports('functions-exclude-app', '^functions/', '^src/'),
    forbidImports('domain-is-pure', '^domain/', '^(src|functions)/|node_modules/(react|expo|@?firebase)'),
    {
      name: 'no-node-api',
      severity: 'error',
      from: { path: '^(domain|src)/', pathNot: '__tests__' },
      to: { dependencyTypes: ['core'] },
    },
    forbidImports('screens-are-below-navigation', '^src/(?!navigation/)', '^src/navigation/'),
    forbidImports('components-are-below-screens', '^src/(?!navigation/|screens/)', '^src/screens/'),
    forbidImports('hooks-are-below-components', '^src/(?!navigation/|screens/|components/)', '^src/components/'),
    forbidImports('services-are-below-hooks', '^src/(services|config|utils)/', '^src/(hooks|context)/'),
    {
      name: 'markdown-parser-is-lazy',
      severity: 'error',
      from: { path: '^src/', pathNot: '__tests__|/textParser\\.ts$' },
      to: {
        path: '/(textParser|parseMessageText|encodeMentions|proseReplacements|convertToPlainText|extractLinks|extractMentionIds|messagePreview)\\.ts$',
        dependencyTypesNot: ['type-only', 'dynamic-import'],
      },
    },
    forbidImports('firebase-is-behind-services', '^src/(?!services/|config/)', 'node_modules/@?firebase/'),
    {
      name: 'tree-shaken-packages-have-one-importer',
      severity: 'error',
      from: { path: '^(src|domain)/', pathNot: '__tests__|/(zod|firebaseExports|authPersistence)\\.ts$' },
      to: { path: 'node_modules/(zod|@?firebase)/', dependencyTypesNot: ['type-only'] },
    },
    forbidImports('firebase-sdk-is-behind-services', '^src/(?!services/|config/|utils/lazyComponents)', '/firebaseSdk'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    // Every layer loads lazyViews, which only re-exports.
    exclude: { path: '^(dist|functions/lib|\\.stack|(dev/)?(\\.expo|public))/|^src/lazyViews\\.ts$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
