const { transformIgnorePatterns } = require('../../jest.config');

/** Tests against a real nginx, with Node's `fetch` and real timers. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/webdav'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 180_000,
  transformIgnorePatterns,
};
