function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: '__tests__' }, to: { path: to } };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycles-between-areas',
      severity: 'error',
      scope: 'folder',
      from: { path: '^functions/src/[^/]+$' },
      to: { circular: true },
    },
    forbidImports('areas-are-below-composition', '^functions/src/[^/]+/', '^functions/src/(?!settings)[^/]+$'),
    forbidImports(
      'stores-are-below-features',
      '^functions/src/(messages|conversations)/',
      '^functions/src/(?!(messages|conversations|access|jobs|common|ports)/)[^/]+/',
    ),
    forbidImports(
      'foundations-are-below-stores',
      '^functions/src/(access|jobs|common|ports)/',
      '^functions/src/(?!(access|jobs|common|ports)/)[^/]+/',
    ),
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
        path: '/(textParser|parseMessageText|convertToPlainText|extractLinks|extractMentionIds|messagePreview)\\.ts$',
        dependencyTypesNot: ['type-only', 'dynamic-import'],
      },
    },
    forbidImports('firebase-is-behind-services', '^src/(?!services/|config/)', 'node_modules/@?firebase/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|functions/lib|\\.stack|(dev/)?(\\.expo|public))/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
