const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from the layers after it.
const LAYERS = ['app', 'ui', 'hooks', 'providers', 'services', 'storage', 'models'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const toolingZones = [
  { target: ['./src', './index.ts'], from: ['./release', './dev', './tests', './e2e', './bench'] },
  { target: './release', from: ['./dev', './tests', './e2e', './bench'] },
  { target: './dev', from: ['./tests', './e2e', './bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this; it passes in Node and crashes on a phone.';
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/migrations/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, ...toolingZones] }] },
  },
  {
    files: ['{src,release,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'DecompressionStream', message: HERMES_MESSAGE },
        { name: 'WebAssembly', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/models/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo/|node:)',
              message: 'Models run in both the app and the release builder.',
            },
          ],
        },
      ],
    },
  },
]);
