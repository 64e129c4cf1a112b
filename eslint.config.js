const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const forbidImports = (target, from) => ({ target, from });

/** Imports go one way: screens, components and hooks, services and device, domain. */
const LAYER_ZONES = [
  forbidImports(['./src', './domain', './functions', './index.ts'], ['./dev', './tests']),
  forbidImports('./domain', ['./src', './functions']),
  forbidImports('./functions', './src'),
  forbidImports('./src', './functions'),
  forbidImports(['./src/components', './src/hooks'], './src/screens'),
  forbidImports(
    ['./src/services', './src/store', './src/utils'],
    ['./src/screens', './src/components', './src/hooks'],
  ),
  forbidImports('./src/device', ['./src/screens', './src/services']),
];

/** Node and Chromium have these, so only a phone would show that they are missing. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'functions/lib', 'functions/data'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript already checks what these rules check, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import a subpath; the package root bundles the whole library.',
        })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
