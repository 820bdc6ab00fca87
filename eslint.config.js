const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['common'],
  ['ui', 'database', 'i18n', 'services'],
  ['domain'],
];

const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '!expo-status-bar',
  '@react-native-community/datetimepicker',
  'react-native-google-mobile-ads',
  'react-native-image-picker',
  'react-native-vision-camera',
];
const IMPURE_LIBRARIES = [
  'react',
  'react-*',
  '@react-*',
  'expo',
  'expo-*',
  'i18next',
  '@nozbe/*',
  'node:*',
];

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'groupBy', 'formatRange'];
const DATE_METHODS_UNRELIABLE_IN_HERMES = [
  'formatToParts',
  'toLocaleDateString',
  'toLocaleTimeString',
];

const PHYSICAL_STYLE_KEY = '/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toSourcePaths = (directories) => directories.map((directory) => `src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));
const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
}));
const importZones = [
  ...layerZones,
  ...featureZones,
  { target: 'src/ui', from: toSourcePaths(['database', 'services']) },
  { target: toSourcePaths([...LAYERS.flat(), 'App.tsx']), from: 'src/adapters' },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'server'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // tsc checks these, and each one parses every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks this, and allows a type to share the name of a value.
      '@typescript-eslint/no-redeclare': 'off',
      // An inline `require` defers a screen or data table until its first use.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...DATE_METHODS_UNRELIABLE_IN_HERMES.map((property) => ({
          property,
          message: 'Use formatDate, which corrects the output of Hermes.',
        })),
        ...METHODS_MISSING_IN_HERMES.map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Only src/adapters imports device libraries.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.object.name='StyleSheet'] Property[key.name=${PHYSICAL_STYLE_KEY}]`,
          message: 'Use start and end, so that right-to-left layouts mirror.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]{2}/]',
          message: 'Translate user-visible text with t().',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: IMPURE_LIBRARIES, message: 'src/domain is pure TypeScript.' }] },
      ],
    },
  },
]);
