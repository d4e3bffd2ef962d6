const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'react-redux|@reduxjs/toolkit|immer|react-error-boundary';

const nativeProject = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['./test/setup/testHooks.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/roads', '<rootDir>/dist'],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...nativeProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/__tests__/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...createPlatformProject('ios'),
      displayName: 'flows',
      testMatch: ['<rootDir>/test/flows/*.test.{ts,tsx}'],
      globalSetup: './test/setup/createFlowTemplate.ts',
      globalTeardown: './test/setup/removeFlowTemplate.ts',
      setupFilesAfterEnv: ['./test/setup/testHooks.ts', './test/setup/flowHooks.ts'],
    },
  ],
};
