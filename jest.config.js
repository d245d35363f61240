const { transform } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@inthepocket',
  '@?expo[^/]*',
  '@reduxjs',
  'd3-[^/]*',
  'immer',
  'internmap',
  'p-(limit|queue|timeout)',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

/** Screen tests and phone adapter tests run once for each phone platform. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPhoneTests.ts'],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,bench,plugins}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  // A worker retains each phone suite's modules, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
};
