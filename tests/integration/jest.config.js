const { setupFilesAfterEnv } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/integration'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!(@noble|lodash-es|uuid)/)'],
  setupFilesAfterEnv,
  testTimeout: 180_000,
};
