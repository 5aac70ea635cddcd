const { availableParallelism } = require('node:os');

// These packages ship only ES modules or Flow, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transformIgnorePatterns,
    // The preset's fetch and XMLHttpRequest are stubs, so the tests use these packages' Node builds.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeTests.ts'],
  };
}

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/src/device/**/*.test.{ts,tsx}',
  '<rootDir>/tests/acceptance/**/*.test.tsx',
];

module.exports = {
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  testTimeout: 120_000,
  // Each worker can run a Go server, and together they must stay within PostgreSQL's 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each React Native test file leaves memory behind, so a worker is restarted past this size. A
  // larger heap can take longer to free than the 500 ms that Jest allows a worker to exit.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,tests,bench}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
      transformIgnorePatterns,
    },
    createNativeProject('ios', [...BOTH_PLATFORM_TESTS, '<rootDir>/src/**/*.test.tsx']),
    createNativeProject('android', BOTH_PLATFORM_TESTS),
  ],
};
