const nodePreset = require('./jest.node-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/mobile/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

// Name prefixes of the packages that publish untranspiled code for React Native.
const transformedPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'i18n-js',
  'make-plural',
];

/** Runs each `*.test.tsx` and `*.native.test.ts` file under the platform's jest-expo preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    moduleNameMapper,
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/failOnConsoleOutput.ts',
      '<rootDir>/tests/support/mockNativeModules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker with a larger heap can take over 500 ms to exit, which Jest reports as a leak.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...nodePreset,
      displayName: 'node',
      testMatch: ['<rootDir>/{contract,mobile,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.native\\.test\\.ts$'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsoleOutput.ts'],
    },
    '<rootDir>/server',
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
