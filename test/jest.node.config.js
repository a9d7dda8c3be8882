export default {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/app/', '<rootDir>/test/e2e/'],
  transform: {},
  testTimeout: 60_000,
};
