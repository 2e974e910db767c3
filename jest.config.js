const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/test/e2e/'];

const ESM_ONLY_PACKAGES = [
  'request-filtering-agent',
  'htmlparser2',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
  'entities',
  'encoding-sniffer',
  '@exodus',
  'p-queue',
  'p-timeout',
];

/** `*.test.ts` files run in plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns,
  transform,
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};

/** `*.test.tsx` files run under React Native's preset for each phone platform. */
const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/mock-native-modules.ts'],
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testPathIgnorePatterns,
  // The icon font goes through the preset's asset transformer.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@mdi/font|'),
  ),
}));

module.exports = { testTimeout: 240_000, maxWorkers: '100%', projects: [nodeProject, ...platformProjects] };
