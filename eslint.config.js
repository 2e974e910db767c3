const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'design-system',
  'hooks',
  'providers',
  'db',
  'services',
  'domain',
  'constants',
  'server',
];

/** The project directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components'],
  components: ['design-system', 'hooks', 'providers', 'services', 'domain', 'constants'],
  hooks: ['providers', 'db', 'services', 'domain', 'constants'],
  providers: ['design-system', 'db', 'services', 'domain', 'constants'],
  db: ['domain', 'constants'],
  services: ['db', 'domain', 'constants'],
  domain: ['constants'],
  constants: ['domain'],
  'design-system': [],
  server: ['domain', 'constants'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: [...SOURCE_DIRECTORIES, 'dev', 'test', 'scripts'].filter(
    (other) => other !== directory && !allowedDirectories.includes(other),
  ),
}));

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: "Import 'date-fns/<function>': Metro bundles all 250 functions of the index.",
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: [DATE_FNS_INDEX] }],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks toSorted.' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/**', 'constants/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: ['react', 'react-native*', 'expo*', '@expo/*', 'node:*'] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
