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

/** These need neither Flow nor Expo's Babel plugins, so SWC compiles them, many times faster. */
const SWC_PACKAGES = [
  '@iconify-icons',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'react-native-(gesture-handler|reanimated|screens|svg)',
];
const SWC_OPTIONS = { jsc: { transform: { react: { runtime: 'automatic' } } } };

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/build', '<rootDir>/dev/[^/]+/package.json'],
  // Reading a global of Jest's sandbox is slow, and React reads these for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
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
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.+\\.[jt]sx?$`]: ['@swc/jest', SWC_OPTIONS],
    },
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
