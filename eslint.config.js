const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Directories of src/ from the top layer to the bottom one. A layer imports only those below it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'theme', 'i18n', 'lib'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} must not import a layer above it.`,
}));

const INTL_APIS_MISSING_FROM_HERMES = [
  'PluralRules',
  'DisplayNames',
  'supportedValuesOf',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];
const METHODS_MISSING_FROM_HERMES = ['formatToParts', 'formatRange', 'toSorted'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.base],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            {
              target: [...LAYERS.map((layer) => `./src/${layer}`), './src/App.tsx'],
              from: './src/services',
              message: 'Only an entry point imports src/services; use the Services object.',
            },
            {
              target: ['./src/screens', './src/components'],
              from: ['./src/stores', './src/lib/database'],
              message: 'Screens and components reach data through a hook.',
            },
          ],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', '.*[lL]abel', '.*[tT]itle', 'message', 'detail', 'placeholder'],
          },
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has no crypto.' }],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_FROM_HERMES.map((property) => ({ object: 'Intl', property })),
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property })),
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'src/lib is plain TypeScript, with no React, React Native or Expo import.',
            },
          ],
        },
      ],
    },
  },
]);
