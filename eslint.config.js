const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const JEST_FILES = ['**/__tests__/**', '__mocks__/**'];
const TOOL_FILES = ['e2e/**', 'bench/**', 'scripts/**', '**/*.config.js'];

const NO_SERVICES = { group: ['**/services', '**/services/*'], message: 'Use useServices().' };
const NO_DEV = { group: ['**/dev/*'], message: 'The app must work with dev/ deleted.' };
const NO_REACT = { group: ['react*', 'expo*', '@expo/*', '!exports'], message: 'Plain JS only.' };
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  { rules: { 'import/named': 'error', 'no-console': 'error', 'prefer-const': 'error' } },
  { ignores: ['dev/**', ...JEST_FILES, ...TOOL_FILES], rules: forbid(NO_SERVICES, NO_DEV) },
  { files: ['index.js'], rules: forbid(NO_DEV) },
  {
    files: ['{fields,exports,models,utils,locales}/*.js', 'exports/parts/*.js'],
    rules: forbid(NO_SERVICES, NO_DEV, NO_REACT),
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: TOOL_FILES, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
]);
