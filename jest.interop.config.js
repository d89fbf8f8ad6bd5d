const {transformIgnorePatterns} = require('./jest.config');

module.exports = {
  roots: ['<rootDir>/e2e/interop'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  transformIgnorePatterns,
};
