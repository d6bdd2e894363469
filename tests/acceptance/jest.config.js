const unitConfig = require('../../jest.config');

module.exports = {
  ...unitConfig,
  roots: ['<rootDir>/tests/acceptance'],
  globalSetup: '<rootDir>/tests/support/acceptanceGlobalSetup.js',
  globalTeardown: '<rootDir>/tests/support/acceptanceGlobalTeardown.js',
  testTimeout: 120_000,
};
