const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship only ES modules or TypeScript, beyond those that jest-expo transforms.
const untranspiledPackages = ['phosphor-react-native', '@sentry', 'fast-check', 'pure-rand'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the app when the cache is empty.
  testTimeout: 120_000,
};
