const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

const JEST_FILES = ['{src,dev}/**/*.test.js', 'test/**/*.js'];
const NODE_TEST_FILES = ['test/e2e/**/*.js', 'test/native/**/*.js'];

/** Each zone forbids files in `target` to import files in `from`. */
const IMPORT_ZONES = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Release code must not import development code.',
  },
  {
    target: ['./src/features', './src/components', './src/navigation', './src/store'],
    from: ['./src/services', './specs'],
    message: "Get the adapter from useServices() or from the thunk's extra argument.",
  },
  {
    // Hooks and routes.js belong to the UI layer.
    target: [
      './src/features/*/!(routes|use[A-Z]*).js',
      './src/features/*/!(screens|components)/!(use[A-Z]*).js',
      './src/{api,services,store,utils}/**',
    ],
    from: ['./src/features/*/{screens,components}/**', './src/components/**'],
    message: 'Slices, thunks and rule modules must not import screens or components.',
  },
];

module.exports = [
  { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'server/', 'vendor/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: { parser: hermesParser, globals: { performance: 'readonly' } },
    plugins: { import: importPlugin },
    settings: {
      'import/ignore': ['node_modules'],
      // Unlike the default resolver, this one reads the `exports` maps of packages.
      'import/resolver': { typescript: { extensions: ['.js', '.ios.js', '.json', '.ts', '.tsx'] } },
    },
    rules: {
      // These two rules call an API that ESLint 9 removed.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { commonjs: true, ignore: ['^@env$'] }],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', 'document', 'navigator', 'window'],
      'no-restricted-imports': ['error', 'react-dom', 'react-native-web'],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**/*.js', ...JEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    // Browser code, and Node code that passes functions to page.evaluate().
    files: ['dev/{preview,scenarios,screenshots}/**/*.js', '{bench/playback,test/e2e}/**/*.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.audioWorklet } },
  },
  {
    files: JEST_FILES,
    ignores: NODE_TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
];
