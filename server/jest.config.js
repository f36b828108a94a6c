const nodePreset = require('../jest.node-preset');

module.exports = {
  ...nodePreset,
  displayName: 'server',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
};
