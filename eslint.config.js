const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A directory of src/ imports only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services', 'lib', 'design-system'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports point down: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
}));

const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './e2e'],
  message: 'Production code imports nothing from dev/ or e2e/.',
};

// Jest and the browser have these, so no test would notice a Hermes version that does not.
const unportableApis = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'It is not available in every version of Hermes.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'android', 'ios', 'src/lib/api/generated']),
  expoConfig,
  prettierConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['e2e/flows/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          name: 'Date',
          message: 'A flow runs on its own clock. Use control.getClock or advanceClock.',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': ['error', ...unportableApis],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
    },
  },
]);
