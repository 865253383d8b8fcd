const { projects } = require('./jest.config');

/** Tests that start the real API server. */
module.exports = {
  ...projects[0],
  displayName: 'integration',
  testMatch: ['<rootDir>/test/integration/*.integration.ts'],
  testTimeout: 600_000,
};
