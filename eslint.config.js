const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point down this list. */
const LAYERS = ['App.tsx', 'layouts', 'components', 'hooks', 'contexts', 'services'].map(
  (layer) => `./src/${layer}`,
);

const zones = [
  ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1) })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
  {
    target: [...LAYERS.slice(0, -1), './src/services/!(device)/**/*'],
    from: './src/services/device/expo',
    message: 'Only index.ts hands in the real device.',
  },
  {
    target: './src/services/calc',
    from: '.',
    except: ['./src/services/calc'],
    message: 'The calculation module imports nothing.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/build', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],

          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [{ name: 'react', message: 'Services are free of React.' }] },
      ],
    },
  },
  {
    files: ['*.js', '{test,bench,scripts,plugins,dev}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
