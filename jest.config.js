const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'react-redux|@reduxjs/toolkit|immer|react-error-boundary';

function createProject(platform) {
  return {
    // Projects with the same id use the same cache directory.
    id: 'vaiven',
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev/phone', '<rootDir>/dev/shared'],
    testMatch: ['**/__tests__/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': ['./test/setup/transformer.js', { platform }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
    testEnvironment: './test/setup/timeZoneEnvironment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['./test/setup/testHooks.ts'],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios'),
    createProject('android'),
    {
      ...createProject('ios'),
      displayName: 'config',
      testMatch: ['<rootDir>/test/config/*.test.ts'],
    },
    {
      ...createProject('ios'),
      displayName: 'flows',
      testMatch: ['<rootDir>/test/flows/*.test.{ts,tsx}'],
      globalSetup: './test/setup/createFlowTemplate.ts',
      globalTeardown: './test/setup/removeFlowTemplate.ts',
      setupFilesAfterEnv: ['./test/setup/testHooks.ts', './test/setup/flowHooks.ts'],
    },
  ],
};
