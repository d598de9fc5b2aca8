import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['tests/**', '**/__tests__/**', '*.config.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this, and browser tests cannot notice.';
const HERMES_RESTRICTED_PROPERTIES = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
  { property: 'toSorted', message: HERMES_MESSAGE },
];
const BACKEND_MESSAGE = 'Call the backend from a hook of the area in src/hooks.';
/** The exports that take a callable's name or a query, and those that build a query. */
const BACKEND_IMPORT_PATTERN =
  '^(use(Callable|Request|RecordPages|(Paged)?LiveQuery)|callFunction\\w*|create\\w+Source)$';

export default defineConfig(
  globalIgnores(['dist', 'functions/lib', '.stack', '**/.expo', '**/public']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/panel/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      // These options replace those above, so they repeat the Hermes list.
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTED_PROPERTIES,
        { property: 'firebase', message: BACKEND_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^react-i18next$', message: 'Import useTranslation from @/context/TranslationContext.' },
            { regex: '/(hooks|services)/', importNamePattern: BACKEND_IMPORT_PATTERN, message: BACKEND_MESSAGE },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
);
