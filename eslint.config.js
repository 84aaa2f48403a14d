const reactNativeConfig = require('@react-native/eslint-config/flat');

const typeScriptConfig = reactNativeConfig.find(config => config.plugins?.['@typescript-eslint']);

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const TEST_FILES = ['**/*.test.{js,ts,tsx}'];
const UI_LAYERS = ['**/screens/**', '**/navigation/**', '**/components/**', '**/hooks/**'];

/** Builds the import rule for `files`; `forbiddenPatterns` names the layers above them. */
function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    {
      group: ['**/dev/**', '**/tests/**', '**/services/device', '**/services/firebase'],
      message: 'Only entry points import service implementations; use the Services object.',
    },
    ...forbiddenPatterns.map(pattern => ({
      group: [pattern],
      message: 'Imports point one way: screens, components and hooks, store, services, domain.',
    })),
  ];
  const paths = ['date-fns', 'lodash-es', 'lucide-react-native'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Metro does no tree shaking; import the single module.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  { ...typeScriptConfig, files: ['**/*.mts'] },
  { files: ['tests/**'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'structuredClone', 'TextDecoder', 'window'].map(
          name => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'PluralRules', 'toSorted'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], ['**/screens/**']),
  restrictImports(['src/store/**'], [...UI_LAYERS, 'react-native']),
  restrictImports(['src/services/**'], [...UI_LAYERS, '**/store/**']),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, '**/store/**', '**/services/**', '**/i18n/**', 'react*', '@reduxjs/*'],
  ),
];
