const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const ADAPTER_IMPLEMENTATIONS = ['adapters/device', 'adapters/firebase', 'modules'];
const FOUNDATION = ['lib', 'packages'];
const APP_STATE = [...FOUNDATION, 'adapters', 'stores', 'locales'];
const APP_UI = [...APP_STATE, 'services', 'components', 'theme'];

/** Each directory, with the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'lib'],
  features: [...APP_UI, 'contexts'],
  contexts: APP_UI,
  components: ['theme'],
  theme: [],
  locales: FOUNDATION,
  services: APP_STATE,
  stores: [...FOUNDATION, 'adapters'],
  adapters: [...FOUNDATION, 'modules', 'theme'],
  modules: [],
  lib: ['packages'],
  packages: [],
  functions: ['packages'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: '.',
  except: [directory, ...allowedDirectories, 'node_modules', 'assets'].map((name) => `./${name}`),
  message: `${directory}/ may import only: ${allowedDirectories.join(', ') || 'libraries'}.`,
}));

const entryPointZones = [
  {
    target: ['./app', './features', './contexts', './services', './stores', './registerApp.tsx'],
    from: ADAPTER_IMPLEMENTATIONS.map((directory) => `./${directory}`),
    message: 'Only an entry point imports an adapter implementation.',
  },
  {
    target: ['./index.ts', './registerApp.tsx'],
    from: './dev',
    message: 'The release must work with dev/ deleted.',
  },
];

const MISSING_ON_HERMES = [
  { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it: use unicode-segmenter.' },
  { object: 'crypto', property: 'getRandomValues', message: 'Hermes lacks it: use RandomSource.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/build', 'screenshots', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { typed: typescriptEslint.plugin },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      'typed/explicit-function-return-type': ['error', { allowExpressions: true }],
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/no-non-null-assertion': 'error',
      'typed/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'bench/**', 'dev/**', 'functions/**', 'scripts/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    // TypeScript reports these, and each parses every imported library.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  prettierConfig,
]);
