const nodePreset = require('../jest.node-preset');

module.exports = {
  ...nodePreset,
  displayName: 'server',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  // These two publish only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!p-limit|yocto-queue)'],
  setupFilesAfterEnv: ['<rootDir>/../tests/support/failOnConsoleOutput.ts'],
  globalSetup: '<rootDir>/src/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/src/__tests__/support/globalTeardown.ts',
};
