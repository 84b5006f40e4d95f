const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const globals = require('globals');

const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer and the layers that it may import, besides itself. */
const ALLOWED_IMPORTS = {
  route: ['feature'],
  native: ['shared', 'services', 'store', 'i18n', 'domain'],
  feature: ['shared', 'services', 'store', 'i18n', 'domain'],
  shared: ['services', 'store', 'i18n', 'domain'],
  services: ['store', 'i18n', 'domain'],
  store: ['services', 'i18n', 'domain'],
  i18n: ['domain'],
};

const RESTRICTED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
  { name: 'date-fns', message: 'Import each function by subpath.' },
  { name: '@expo/vector-icons', message: 'Import Ionicons by subpath.' },
  { name: '@expo-google-fonts/nunito', message: 'Import each weight by subpath.' },
  { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
];

// Node has these, so tests would pass while the phone throws.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'route', pattern: 'app' },
        { type: 'feature', pattern: 'src/features/*' },
        ...['native', 'shared', 'services', 'store', 'i18n', 'domain'].map((type) => ({
          type,
          pattern: `src/${type}`,
        })),
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(ALLOWED_IMPORTS).map(([type, allowedTypes]) => ({
            from: { element: { type } },
            allow: { to: { element: { types: { anyOf: allowedTypes } } } },
          })),
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['**/dev/**', '**/test/**'] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['react*', 'expo*', '**/dev/**', '**/test/**'] },
      ],
    },
  },
  { files: ['src/shared/components/AppText.tsx'], rules: { 'no-restricted-imports': 'off' } },
]);
