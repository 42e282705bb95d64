const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_PACKAGES = ['react', 'react-*', '@reduxjs/*', 'expo', 'expo-*', '@expo/*'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB'];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'groupBy', 'fromAsync'];
const FILE_TRANSFER_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask'];

/** From the top layer to the bottom layer; a layer imports only from the layers after it. */
const LAYERS = ['app', 'bootstrap', 'screens', 'components', 'store', 'i18n', 'theme', 'lib'];

function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    { group: ['@dev/*', '@test/*'], message: 'src/ must work with dev/ and test/ deleted.' },
    { group: ['@/lib/adapters/*'], message: 'Only the entries import adapters.' },
    { group: ['../*'], message: 'Import from another directory with the @/ alias.' },
    { group: ['expo/fetch'], message: 'The app makes no network calls.' },
    { group: forbiddenPatterns, message: 'See "Layers" in docs/architecture.md.' },
  ];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function listUpperLayers(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer)).flatMap((name) => [`@/${name}`, `@/${name}/*`]);
}

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'ios', 'android', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These CommonJS packages document their default export, which repeats their named exports.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['dev/index.ts', 'test/setup-phone.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: 'Not in Hermes.' })),
        ...[...NETWORK_GLOBALS, ...FILE_TRANSFER_METHODS].map((property) => ({
          property,
          message: 'The app makes no network calls.',
        })),
      ],
    },
  },
  restrictImports('src/app/**', ['@/lib/storage/*']),
  restrictImports('src/bootstrap/**', ['@/app/*', '@/screens/*']),
  restrictImports('src/screens/**', [...listUpperLayers('screens'), '@/screens/*']),
  ...['components', 'store', 'i18n', 'theme', 'lib'].map((layer) =>
    restrictImports(`src/${layer}/**`, listUpperLayers(layer)),
  ),
  restrictImports('src/lib/domain/**', [
    ...listUpperLayers('lib'),
    ...UI_PACKAGES,
    '@/lib/storage/*',
    '@/lib/services/*',
    '@/lib/import-export/*',
  ]),
]);
