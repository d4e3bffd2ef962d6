const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

const ESM_PACKAGES = 'react-redux|@reduxjs/toolkit|immer|react-error-boundary';

// Each flow's server has its own connection pool, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 5;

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
  // A flow spends a third of its time waiting, so one more worker than cores keeps them all busy.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  // A worker's heap otherwise grows past 1 GB, which takes longer to free than Jest allows at exit.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      // Only components and native adapters differ by platform.
      testMatch: [
        '**/__tests__/*.test.tsx',
        '<rootDir>/{src/services/native,dev/phone}/__tests__/*.test.ts',
      ],
    },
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
