const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services'];
const BASE_DIRECTORIES = ['utils', 'constants', 'types'];
const PHONE_DIRECTORIES = [...LAYERS, ...BASE_DIRECTORIES];
const PHONE_FILES = ['index.ts', ...PHONE_DIRECTORIES.map((name) => `${name}/**`)];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks'];

const importZones = [
  ...PHONE_DIRECTORIES.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
  { target: ['index.ts', ...PHONE_DIRECTORIES], from: [...TOOLING_DIRECTORIES, 'api'] },
  { target: 'api', from: [...PHONE_DIRECTORIES, ...TOOLING_DIRECTORIES] },
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const hermesSyntaxRestrictions = [
  { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
  {
    selector: 'NewExpression[callee.name="RegExp"] > Literal:nth-child(2)[value=/v/]',
    message: MISSING_IN_HERMES,
  },
];
const themeSyntaxRestrictions = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a theme color.' },
  { selector: 'Property[key.name="fontFamily"] > Literal', message: 'Use a theme font.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_IN_HERMES },
        { name: 'Buffer', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: 'Inject the implementation through Services.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES },
      ],
      'no-restricted-syntax': ['error', ...hermesSyntaxRestrictions],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'App lock cannot cover native windows. Use showDialog() or Overlay.',
        },
        { name: 'date-fns', message: 'Metro does not tree-shake. Import date-fns/<function>.' },
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Use Icon.' },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': ['error', ...hermesSyntaxRestrictions, ...themeSyntaxRestrictions],
    },
  },
  {
    files: ['tests/**/*.{ts,tsx}', 'benchmarks/**/*.{ts,tsx}'],
    // jest.mock() factories are hoisted above imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
