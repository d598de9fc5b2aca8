const { readdirSync, readFileSync } = require('node:fs');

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
  'mediabunny/dist/modules/',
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

const SCRIPT_FILE_PATTERN = '\\.m?[jt]sx?$';
/** These packages need Expo's Babel preset, for Flow and the inlined platform. SWC compiles the rest many times faster. */
const BABEL_FILE_PATTERN = `/node_modules/(@?react-native|(jest-|@)?expo).*${SCRIPT_FILE_PATTERN}`;

function createSwcTransform(module = {}) {
  return ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } }, module }];
}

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
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    setupFiles: ['<rootDir>/tests/support/mockCrypto.ts', ...setupFiles],
    transform: { [SCRIPT_FILE_PATTERN]: createSwcTransform() },
    // A global is slow to look up in Jest's sandbox, and the Firestore SDKs use these in their innermost loops.
    sandboxInjectedGlobals: ['Math', 'Object'],
  };
}

/** The files that test a branch on `Platform`, and the one that renders every route. */
function listAndroidTestFiles() {
  return readdirSync(`${__dirname}/src`, { recursive: true })
    .filter((file) => file.endsWith('.test.tsx'))
    .filter(
      (file) =>
        file.endsWith('/screens.test.tsx') || /\bPlatform\b/.test(readFileSync(`${__dirname}/src/${file}`, 'utf8')),
    )
    .map((file) => `<rootDir>/src/${file}`);
}

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: [
      '<rootDir>/tests/support/mockStorage.ts',
      '<rootDir>/tests/support/mockNativeModules.ts',
      '<rootDir>/tests/support/mockFirebase.ts',
    ],
    // The first matching pattern applies.
    transform: {
      [BABEL_FILE_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
      // As with Metro's inline requires, a test evaluates only the views that it selects.
      '/src/lazyViews\\.ts$': createSwcTransform({ lazy: true }),
      [SCRIPT_FILE_PATTERN]: createSwcTransform(),
    },
  };
}

// `*.test.ts` runs in Node. `*.test.tsx` runs under jest-expo.
module.exports = {
  // A file's first render transforms the app, which takes a minute under CPU load with an empty cache.
  testTimeout: 180_000,
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/{src,domain,functions,dev,scripts}/**/*.test.ts'],
      ['<rootDir>/tests/support/mockStorage.ts'],
    ),
    createPhoneProject('ios', ['<rootDir>/src/**/*.test.tsx']),
    createPhoneProject('android', listAndroidTestFiles()),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createNodeProject('services', ['<rootDir>/tests/services/**/*.test.ts']),
    createNodeProject('soak', ['<rootDir>/tests/soak/**/*.test.ts'], ['<rootDir>/tests/support/mockStorage.ts']),
  ],
};
