/** Packages that ship ES modules or untranspiled React Native code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@?firebase/',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'emoji-regex',
  'jose/',
  'mime/',
  'oauth4webapi',
  'openid-client',
  'node-diff3',
  'p-timeout',
  'quick-lru',
  'react-error-boundary',
  'standard-navigation',
  // refractor and its dependencies
  'refractor|hast|parse-entities|character-|decode-named|is-(alpha|decimal|hexadecimal)|property-information',
  '(comma|space)-separated-tokens',
  // web-push and its dependencies
  'web-push/|http_ece/|https-proxy-agent/|agent-base/|proxy-agent-negotiate/',
];

const sharedOptions = {
  moduleNameMapper: {
    // Jest's resolver misreads this package's `./*/*` export pattern.
    '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(domain|dev)/(.*)$': '<rootDir>/$1/$2',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(\\.stack|dist)/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createNodeProject(displayName, testMatch, setupFiles = []) {
  const transform = { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] };
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    setupFiles: ['<rootDir>/tests/support/mockCrypto.ts', ...setupFiles],
    transform,
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: [
      '<rootDir>/tests/support/mockStorage.ts',
      '<rootDir>/tests/support/mockNativeModules.ts',
      '<rootDir>/tests/support/mockFirebase.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
          // As with Metro's inline requires, a test evaluates only the views that it selects.
          overrides: [{ test: './src/lazyViews.ts', presets: [['babel-preset-expo', { lazyImports: true }]] }],
        },
      ],
    },
  };
}

// `*.test.ts` runs in Node. `*.test.tsx` runs under jest-expo's iOS and Android presets.
module.exports = {
  // A file's first render transforms the app, which takes a minute under CPU load with an empty cache.
  testTimeout: 180_000,
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/{src,domain,functions,dev,scripts}/**/*.test.ts'],
      ['<rootDir>/tests/support/mockStorage.ts'],
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createNodeProject('services', ['<rootDir>/tests/services/**/*.test.ts']),
    {
      ...createNodeProject('soak', ['<rootDir>/tests/soak/**/*.test.ts'], ['<rootDir>/tests/support/mockStorage.ts']),
      // A global is slow to look up in Jest's sandbox, and the Firestore SDK uses these in its innermost loops.
      sandboxInjectedGlobals: ['Math', 'Object'],
    },
  ],
};
