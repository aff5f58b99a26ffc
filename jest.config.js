const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@iconify-icons',
  '@noble',
  '@rnmapbox',
  '@scure',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/build', '<rootDir>/dev/[^/]+/package.json'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': '@swc/jest' },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPlatformTests.js'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/device/**/*.test.ts'],
  };
}

module.exports = {
  // The default leaves one core free, which halves the speed of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/adapters/device/', '<rootDir>/tests/emulator/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...nodeOptions,
      displayName: 'emulator',
      resolver: '<rootDir>/tests/support/resolveFirestoreForBrowser.js',
      setupFiles: ['<rootDir>/tests/support/setUpEmulatorTests.ts'],
      testMatch: ['<rootDir>/tests/emulator/**/*.test.ts'],
    },
  ],
};
